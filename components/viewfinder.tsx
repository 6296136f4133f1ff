import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';

/** Four corners of a square of side 100. */
export const CORNERS_PATH =
  'M 2 16 V 9 Q 2 2 9 2 H 16 M 84 2 H 91 Q 98 2 98 9 V 16 ' +
  'M 98 84 V 91 Q 98 98 91 98 H 84 M 16 98 H 9 Q 2 98 2 91 V 84';

/** A marker that fills 25% of the camera's frame spans this fraction of the window's long side. */
const MARKER_SIZE_RATIO = 0.44;

/**
 * Shows how large the marker has to be, so it overflows a smaller parent instead of shrinking. The
 * dark outline shows against white walls.
 */
export function Viewfinder(): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const side = Math.min(Math.max(width, height) * MARKER_SIZE_RATIO, width, height);

  return (
    <Animated.View
      aria-hidden
      testID="viewfinder"
      entering={FadeIn.duration(durationsMs.slow)}
      style={{ width: side, height: side }}
    >
      <Svg width={side} height={side} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={colorTokens.text} strokeOpacity={0.25} strokeWidth={2.2} />
        <Path d={CORNERS_PATH} stroke={colorTokens.textOnDark} strokeWidth={1.3} />
      </Svg>
    </Animated.View>
  );
}
