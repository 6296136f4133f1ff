import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

/** Four corners of a square of side 100. */
export const CORNERS_PATH =
  'M 2 16 V 9 Q 2 2 9 2 H 16 M 84 2 H 91 Q 98 2 98 9 V 16 ' +
  'M 98 84 V 91 Q 98 98 91 98 H 84 M 16 98 H 9 Q 2 98 2 91 V 84';

/** A marker that fills a quarter of the camera's frame spans this share of the window's long side. */
const MARKER_SIZE_RATIO = 0.44;

/** Shows how large the marker has to be. The dark outline shows against white walls. */
export function Viewfinder(): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const maxHeight = Math.max(width, height) * MARKER_SIZE_RATIO;

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durationsMs.slow)}
      style={[styles.frame, { maxHeight }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        fill="none"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={CORNERS_PATH} stroke={colorTokens.text} strokeOpacity={0.25} strokeWidth={2.2} />
        <Path d={CORNERS_PATH} stroke={colorTokens.textOnDark} strokeWidth={1.3} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginVertical: spacing.sm },
});
