import { useAssets } from 'expo-asset';
import { useMemo } from 'react';

import type { CollectibleObject } from '@/domain/content';

/** Maps each object id to the `file://` URI of its model. */
export type ModelUris = ReadonlyMap<string, string>;

/**
 * Returns null until the models are extracted. An Android release build copies a bundled model to
 * the same cache file for every load, so parts of one object would overwrite it while it is being
 * parsed. A load from a URI gets a temporary file of its own.
 */
export function useModelUris(objects: readonly CollectibleObject[]): ModelUris | null {
  const [assets, error] = useAssets(objects.map(({ model }) => model));
  const modelUris = useMemo(
    () => assets && new Map(objects.map(({ id }, index) => [id, assets[index].localUri!])),
    [objects, assets],
  );
  if (error) {
    throw error;
  }
  return modelUris ?? null;
}
