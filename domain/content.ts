import type { Language, Localized } from './language';

export const OBJECT_COUNT = 12;
export const OBJECT_KINDS = ['everyday', 'natural', 'geometric'] as const;
export const FINISHES = ['matte', 'glossy', 'metal'] as const;

export type ObjectKind = (typeof OBJECT_KINDS)[number];
export type Finish = (typeof FINISHES)[number];

/** The value of an asset import: the file's id in Metro's asset registry. */
export type AssetId = number;

// `Asset` is a path relative to content/generated in content.json, and an `AssetId` in the app.

/** `date`, `room`, `altText` and `photoCredit` are empty strings when the editor omits them. */
export interface Sculpture<Asset = AssetId> extends Localized<
  'title' | 'date' | 'room' | 'altText'
> {
  id: string;
  year: number | null;
  photo: Asset;
  photoCredit: string;
  /** Null when the plaque carries only its code. */
  markerImage: Asset | null;
  markerWidthM: number;
  plaqueCode: string;
  factIds: string[];
  quizId: string | null;
  hiddenObjectId: string | null;
}

export interface CollectibleObject<Asset = AssetId> extends Localized<'name' | 'hint' | 'clue'> {
  id: string;
  kind: ObjectKind;
  /** A GLB with one mesh, centred on its bounding box, whose longest side is `sizeM`. */
  model: Asset;
  sizeM: number;
  texture: Asset;
  finish: Finish;
  /** A square, transparent colour rendering of `model`. */
  image: Asset;
  /** The outline of `image` in black, to be tinted by the view. */
  silhouette: Asset;
  sculptureId: string;
  defaultOrder: number;
}

export interface Fact extends Localized<'text'> {
  id: string;
}

export interface Quiz extends Localized<'question' | 'explanation'> {
  id: string;
  answers: Record<Language, string>[];
  correctIndex: number;
}

export interface Surface<Asset = AssetId> extends Localized<'name'> {
  id: string;
  texture: Asset;
  finish: Finish;
  /** A square, transparent rendering of a sphere with this surface. */
  swatch: Asset;
}

export type Museum = Localized<'name' | 'about' | 'imprint' | 'accessibility'>;

export interface ContentPackage<Asset = AssetId> {
  sculptures: Sculpture<Asset>[];
  /** Sorted by `defaultOrder`. */
  objects: CollectibleObject<Asset>[];
  facts: Fact[];
  quizzes: Quiz[];
  surfaces: Surface<Asset>[];
  museum: Museum;
}

/** For ids from saved data, which a content update may have removed. */
export function findById<Entity extends { id: string }>(
  entities: readonly Entity[],
  id: string | null,
): Entity | undefined {
  return entities.find((entity) => entity.id === id);
}

/** For ids that must exist, such as the references inside a checked content package. */
export function getById<Entity extends { id: string }>(
  entities: readonly Entity[],
  id: string,
): Entity {
  const entity = findById(entities, id);
  if (!entity) {
    throw new Error(`id "${id}" matches none of ${entities.length} entities`);
  }
  return entity;
}
