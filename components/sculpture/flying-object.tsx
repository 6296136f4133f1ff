import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { durationsMs } from '@/constants/motion';
import type { AssetId } from '@/domain/content';
import type { PhotoCircle } from '@/domain/photo-layout';
import type { Size } from '@/domain/size';

/** Of the window's long side, which also sizes the object in the camera image. */
const FOUND_OBJECT_SIZE_RATIO = 0.3;

/** The size at which Hunt's reward leaves a found object in the centre of the screen. */
export function getFoundObjectSize({ width, height }: Size): number {
  return Math.max(width, height) * FOUND_OBJECT_SIZE_RATIO;
}

interface FlyingObjectProps {
  image: AssetId;
  /** Relative to the parent, whose top left corner is that of the screen. */
  target: PhotoCircle;
}

/** Moves `image` from the centre of the screen onto `target`, where it fades into the photo. */
export function FlyingObject({ image, target }: FlyingObjectProps): ReactElement {
  const frame = useSafeAreaFrame();
  const offsetX = frame.width / 2 - target.x;
  const offsetY = frame.height / 2 - target.y;
  const size = getFoundObjectSize(frame);
  const targetScale = (2 * target.radius) / size;
  const remainingRatio = useSharedValue(1);
  const opacity = useSharedValue(1);

  useEffect(() => {
    remainingRatio.set(
      withTiming(0, { duration: durationsMs.slow, easing: Easing.inOut(Easing.cubic) }),
    );
    opacity.set(withDelay(durationsMs.reward, withTiming(0, { duration: durationsMs.slow })));
  }, [remainingRatio, opacity]);

  const flightStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: offsetX * remainingRatio.get() },
      { translateY: offsetY * remainingRatio.get() },
      { scale: targetScale + (1 - targetScale) * remainingRatio.get() },
    ],
  }));
  const bounds = { left: target.x - size / 2, top: target.y - size / 2, width: size, height: size };

  return (
    <Animated.View testID="flying-object" style={[styles.object, bounds, flightStyle]}>
      <Image source={image} style={styles.image} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  object: { position: 'absolute' },
  image: { flex: 1 },
});
