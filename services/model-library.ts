import type { BufferGeometry, Material } from 'three';

/** The loaded geometries and materials of the content package, shared by every canvas. */
export interface ModelLibrary {
  /** Returns a neutral shape for an `objectId` that the content package no longer holds. */
  getGeometry(objectId: string): BufferGeometry;
  /** Returns a neutral material for an id that the content package no longer holds. */
  getMaterial(objectId: string, surfaceId: string | null): Material;
}

/** Loads the library once. A call after a rejection tries again. */
export type ModelLibraryLoader = () => Promise<ModelLibrary>;
