import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { STABLE_TRACKING_MS } from '@/domain/tracking/marker-tracks';

// A circle of radius 48.5 that starts at the top and runs clockwise.
const RING_PATH = 'M 50 1.5 a 48.5 48.5 0 0 1 0 97 a 48.5 48.5 0 0 1 0 -97';
const RING_LENGTH = 2 * Math.PI * 48.5;
const STROKE_WIDTH = 3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface StabilityRingProps {
  isComplete: boolean;
}

/** Fills over STABLE_TRACKING_MS from its mount, unless it is mounted complete. */
export function StabilityRing({ isComplete }: StabilityRingProps): ReactElement {
  const progress = useSharedValue(isComplete ? 1 : 0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: STABLE_TRACKING_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Path
        d={RING_PATH}
        fill="none"
        stroke={colorTokens.textOnDark}
        strokeOpacity={0.35}
        strokeWidth={STROKE_WIDTH}
      />
      <AnimatedPath
        d={RING_PATH}
        fill="none"
        stroke={colorTokens.goldLight}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={RING_LENGTH}
        animatedProps={fillProps}
      />
    </Svg>
  );
}
