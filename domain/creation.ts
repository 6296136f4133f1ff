import type { QuaternionTuple, Vector3Tuple } from 'three';

export const MAX_CREATION_COUNT = 50;
export const MAX_PART_COUNT = 40;

/** Timestamps are milliseconds since the Unix epoch. */
export interface Creation {
  id: string;
  title: string | null;
  artistName: string | null;
  status: 'draft' | 'finished';
  /** The date that the visitor sees. */
  createdAt: number;
  /** The last change of any field. */
  updatedAt: number;
  /** The last change of the parts, or the signing. It orders the Studio. */
  builtAt: number;
  /** Counts from 1 among the copies that share a title. Null for an original. */
  copyNumber: number | null;
  /** The camera's angle about the Y axis from which the figure is shown. 0 looks from +Z. */
  frontAzimuthRad: number;
  /** A file name without a directory: iOS changes the document directory between installs. */
  thumbnailPath: string | null;
}

/** Transforms are in figure space: metres, Y up, origin at the centre of the plinth's top face. */
export interface Part {
  id: string;
  creationId: string;
  objectId: string;
  /** Null selects the object's own texture. */
  surfaceId: string | null;
  /** The part that this part is joined to. */
  parentPartId: string | null;
  /** The other part of a mirrored pair, which names this part in turn. */
  twinPartId: string | null;
  position: Vector3Tuple;
  rotation: QuaternionTuple;
  /** Multiplies the object's default size. */
  scale: number;
  order: number;
}

/** Returns an unjoined part of default size at the origin, with `fields` applied. */
export function createPart(
  fields: Pick<Part, 'id' | 'creationId' | 'objectId'> & Partial<Part>,
): Part {
  return {
    surfaceId: null,
    parentPartId: null,
    twinPartId: null,
    position: [0, 0, 0],
    rotation: [0, 0, 0, 1],
    scale: 1,
    order: 0,
    ...fields,
  };
}
