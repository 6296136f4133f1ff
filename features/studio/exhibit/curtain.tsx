import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { curtainColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

const { light, shade } = curtainColors;
const FOLD_COLORS = [shade, light, shade, light, shade, light, shade, light, shade] as const;
const OPENING = {
  duration: durationsMs.reward,
  easing: Easing.inOut(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface CurtainProps {
  isOpen: boolean;
}

/** Covers its parent until `isOpen`, then parts in the middle. With reduced motion it fades. */
export function Curtain({ isOpen }: CurtainProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.curtain]}>
      <CurtainHalf side="left" isOpen={isOpen} />
      <CurtainHalf side="right" isOpen={isOpen} />
    </View>
  );
}

function CurtainHalf({ side, isOpen }: CurtainProps & { side: 'left' | 'right' }): ReactElement {
  const isMotionReduced = useReducedMotion();
  // The delay lets the screen transition finish first.
  const coverage = useDerivedValue<number>(() =>
    isOpen ? withDelay(durationsMs.slow, withTiming(0, OPENING), ReduceMotion.Never) : 1,
  );
  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced ? { opacity: coverage.get() } : { transform: [{ scaleX: coverage.get() }] },
  );

  return (
    <Animated.View style={[styles.half, { transformOrigin: side }, animatedStyle]}>
      <LinearGradient
        colors={FOLD_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Extends behind the rounded corners of the panel below.
  curtain: { bottom: -radii.large, flexDirection: 'row', pointerEvents: 'none' },
  half: { flex: 1 },
});
