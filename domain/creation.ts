import type { QuaternionTuple, Vector3Tuple } from 'three';

export const MAX_CREATION_COUNT = 50;
export const MAX_PART_COUNT = 40;

/** Timestamps are milliseconds since the Unix epoch. */
export interface Creation {
  id: string;
  title: string | null;
  artistName: string | null;
  status: 'draft' | 'finished';
  createdAt: number;
  updatedAt: number;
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
  position: Vector3Tuple;
  rotation: QuaternionTuple;
  /** Multiplies the object's default size. */
  scale: number;
  order: number;
}
