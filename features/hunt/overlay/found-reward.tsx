import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import sparkleBurst from '@/assets/lottie/collect_burst.json';
import { LottieAnimation } from '@/components/lottie-animation';
import { getFoundObjectSize } from '@/components/sculpture/flying-object';
import { colorTokens } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import type { CollectibleObject } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';

const START_SCALE = 0.5;
const START_TILT_DEGREES = -14;

interface FoundRewardProps {
  object: CollectibleObject;
  /** Where the jump starts. Null starts it at the centre. */
  origin: ProjectedSphere | null;
}

/** The object jumps forward among sparkles. Fills the window. */
export function FoundReward({ object, origin }: FoundRewardProps): ReactElement {
  const frame = useSafeAreaFrame();
  const size = getFoundObjectSize(frame);
  const burstSize = 2 * size;
  const offsetX = origin ? origin.x - frame.width / 2 : 0;
  const offsetY = origin ? origin.y - frame.height / 2 : 0;
  const remainingRatio = useSharedValue(1);

  useEffect(() => {
    remainingRatio.set(
      withTiming(0, { duration: durationsMs.slow, easing: Easing.out(Easing.back(1.8)) }),
    );
  }, [remainingRatio]);

  const jumpStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * remainingRatio.get() },
      { translateY: offsetY * remainingRatio.get() },
      { scale: 1 - (1 - START_SCALE) * remainingRatio.get() },
      { rotate: `${START_TILT_DEGREES * remainingRatio.get()}deg` },
    ],
  }));

  return (
    <View aria-hidden testID="found-reward" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <LottieAnimation
        source={sparkleBurst}
        style={[styles.burst, { width: burstSize, height: burstSize }]}
      />
      <Animated.View style={jumpStyle}>
        <Image source={object.image} contentFit="contain" style={{ width: size, height: size }} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colorTokens.scrim },
  burst: { position: 'absolute' },
});
