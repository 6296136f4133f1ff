import { Animated, Easing } from 'react-native';

/**
 * Calls `onProgress` in each frame with an eased value that ends at 1, for motion that JavaScript
 * draws. Returns a function that stops the tween.
 */
export function startTween(
  durationMs: number,
  onProgress: (progress: number) => void,
  easing: (progress: number) => number = Easing.inOut(Easing.quad),
): () => void {
  const progress = new Animated.Value(0);
  progress.addListener(({ value }) => onProgress(value));
  const animation = Animated.timing(progress, {
    toValue: 1,
    duration: durationMs,
    easing,
    useNativeDriver: false,
    isInteraction: false,
  });
  animation.start();
  return () => animation.stop();
}
