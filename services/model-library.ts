import type { BufferGeometry } from 'three';

import type { Finish } from '@/domain/content';

import type { TextureImage } from './asset-reader';

export interface SurfaceAppearance {
  image: TextureImage;
  finish: Finish;
}

/** The loaded models and images of the content package. It holds nothing of a GL context. */
export interface ModelLibrary {
  /** Returns a neutral shape for an `objectId` that the content package no longer holds. */
  getGeometry: (objectId: string) => BufferGeometry;
  /** A null `surfaceId` selects the object's own surface. Returns undefined for a removed id. */
  findAppearance: (objectId: string, surfaceId: string | null) => SurfaceAppearance | undefined;
  matcapImages: Record<Finish, TextureImage>;
}

/** Loads the library once. A call after a rejection tries again. */
export type ModelLibraryLoader = () => Promise<ModelLibrary>;
