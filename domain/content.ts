import type { Language, Localized } from './language';

export const OBJECT_COUNT = 12;
export const OBJECT_KINDS = ['everyday', 'natural', 'geometric'] as const;
export const FINISHES = ['matte', 'glossy', 'metal'] as const;

export type ObjectKind = (typeof OBJECT_KINDS)[number];
export type Finish = (typeof FINISHES)[number];

/** The value of an asset import: the file's id in Metro's asset registry. */
export type AssetId = number;

// `Asset` is a path relative to content/generated in content.json, and an `AssetId` in the app.

/** Every text but `title` is an empty string when the editor omits it. */
export interface Sculpture<Asset = AssetId> extends Localized<
  'title' | 'date' | 'room' | 'altText' | 'material'
> {
  id: string;
  /** Off display, it has no room, marker or hidden object. A visitor who has seen it keeps it. */
  isOnDisplay: boolean;
  year: number | null;
  roomId: string | null;
  dimensions: string;
  /** The ids of the objects that it is built from. */
  shapeIds: string[];
  photo: Asset;
  /** Width divided by height. */
  photoAspectRatio: number;
  photoCredit: string;
  /** Null when the plaque carries only its code. */
  markerImage: Asset | null;
  markerWidthM: number;
  plaqueCode: string;
  factIds: string[];
  quizId: string | null;
  hiddenObjectId: string | null;
}

/** A circle on a photo: `x` and `radius` are fractions of its width, `y` of its height. */
export interface PhotoRegion {
  x: number;
  y: number;
  radius: number;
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
  /** Where the object is in its sculpture's photo. */
  photoRegion: PhotoRegion | null;
  /** The square around `photoRegion`, cut from the full-size photo. Null when that is null. */
  closeUp: Asset | null;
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

/** A room's rectangle, in fractions of the picture of its floor. */
export interface RoomPlan<Asset = AssetId> {
  /** The same value for all rooms of one floor. */
  image: Asset;
  /** The width of `image` divided by its height. */
  aspectRatio: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** `label` is what the signs say, such as "Room 2". `name` is its theme, or an empty string. */
export interface Room<Asset = AssetId> extends Localized<'label' | 'name'> {
  id: string;
  plan: RoomPlan<Asset> | null;
}

/** The artist's texts, `appName` and `applicationId` are empty when the editor omits them. */
export interface Museum<Asset = AssetId> extends Localized<
  'name' | 'about' | 'imprint' | 'accessibility' | 'artistName' | 'artistAbout'
> {
  artistPhoto: Asset | null;
  /** May be transparent, and has any aspect ratio. */
  logo: Asset | null;
  /** app.config.ts reads this and `applicationId`. */
  appName: string;
  applicationId: string;
}

export interface ContentPackage<Asset = AssetId> {
  sculptures: Sculpture<Asset>[];
  /** Sorted by `defaultOrder`. */
  objects: CollectibleObject<Asset>[];
  facts: Fact[];
  quizzes: Quiz[];
  surfaces: Surface<Asset>[];
  /** In the order of the album. Each holds at least one sculpture. */
  rooms: Room<Asset>[];
  museum: Museum<Asset>;
}

/** The sculptures that a visitor can find today. */
export function getDisplayedSculptures({ sculptures }: ContentPackage): Sculpture[] {
  return sculptures.filter(({ isOnDisplay }) => isOnDisplay);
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
