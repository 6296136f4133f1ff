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

/** The size at which Hunt's reward leaves a found object in the centre of the screen. */
export const FOUND_OBJECT_SIZE = 240;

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
  const targetScale = (2 * target.radius) / FOUND_OBJECT_SIZE;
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
  const position = {
    left: target.x - FOUND_OBJECT_SIZE / 2,
    top: target.y - FOUND_OBJECT_SIZE / 2,
  };

  return (
    <Animated.View testID="flying-object" style={[styles.object, position, flightStyle]}>
      <Image source={image} style={styles.image} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  object: { position: 'absolute', width: FOUND_OBJECT_SIZE, height: FOUND_OBJECT_SIZE },
  image: { flex: 1 },
});
