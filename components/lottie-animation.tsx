import LottieView, { type AnimationObject } from 'lottie-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const STILL_FRAME_PROGRESS = 0.5;

interface LottieAnimationProps {
  source: AnimationObject;
  isLooping?: boolean;
  /** False shows the middle frame, as reduced motion does. */
  isPlaying?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A decorative animation that fills the box given by `style`. */
export function LottieAnimation({
  source,
  isLooping = false,
  isPlaying = true,
  style,
}: LottieAnimationProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={[styles.container, style]}>
      {isPlaying && !isMotionReduced ? (
        <LottieView key="playing" source={source} autoPlay loop={isLooping} style={styles.fill} />
      ) : (
        <LottieView
          key="still"
          source={source}
          progress={STILL_FRAME_PROGRESS}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  fill: { width: '100%', height: '100%' },
});
