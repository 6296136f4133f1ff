import type { AnimationObject } from 'lottie-react-native';
import { useEffect, useState } from 'react';

import type { AssetId } from '@/domain/content';

import { useDependencies } from '@/context/dependencies-context';

/**
 * Reads a `.lot` asset: Lottie JSON that Metro ships as a file instead of compiling it into the
 * bundle. Returns null while it loads, and after a failed read, because animations are decorative.
 */
export function useAnimationAsset(assetId: AssetId): AnimationObject | null {
  const { assetReader, logError } = useDependencies();
  const [animation, setAnimation] = useState<AnimationObject | null>(null);

  useEffect(() => {
    assetReader.readText(assetId).then(
      (json) => setAnimation(JSON.parse(json)),
      (error: unknown) => logError('animation.read', error),
    );
  }, [assetReader, assetId, logError]);

  return animation;
}
