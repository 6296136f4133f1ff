import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

const CORNERS_PATH =
  'M 3 22 V 13 Q 3 3 13 3 H 22 M 78 3 H 87 Q 97 3 97 13 V 22 ' +
  'M 97 78 V 87 Q 97 97 87 97 H 78 M 22 97 H 13 Q 3 97 3 87 V 78';

/** Four corners that show where to hold the plaque. The dark outline shows against white walls. */
export function Viewfinder(): ReactElement {
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(durationsMs.slow)} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={colorTokens.text} strokeOpacity={0.25} strokeWidth={3} />
        <Path d={CORNERS_PATH} stroke={colorTokens.textOnDark} strokeWidth={1.8} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: 220, marginVertical: spacing.lg },
});
