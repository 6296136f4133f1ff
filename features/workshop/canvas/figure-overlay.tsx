import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Line, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colorTokens, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { ScreenPoint } from '@/domain/figure/projection';
import { useEditorState } from '@/features/workshop/workshop-context';

import type { FigureMarks } from './use-figure-marks';

const JOINT_DIAMETER = 16;
const TWIN_BADGE_DIAMETER = 26;
const LINE_WIDTH = 2;

interface MarksProps {
  marks: SharedValue<FigureMarks>;
}

/** Lies above the renderer and only draws. The parts list serves screen readers. */
export function FigureOverlay({ marks }: MarksProps): ReactElement {
  const ringStyle = useAnimatedStyle(() => {
    const { selectionRing } = marks.get();
    const diameter = 2 * Math.round(selectionRing?.radius ?? 0);
    return { ...getCenteredStyle(selectionRing, diameter), width: diameter, height: diameter };
  });
  const jointStyle = useAnimatedStyle(() =>
    getCenteredStyle(marks.get().jointPoint, JOINT_DIAMETER),
  );
  const twinStyle = useAnimatedStyle(() =>
    getCenteredStyle(marks.get().twinPoint, TWIN_BADGE_DIAMETER),
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View testID="selection-ring" style={[styles.mark, styles.ring, ringStyle]} />
      <Animated.View testID="joint-dot" style={[styles.mark, styles.joint, jointStyle]} />
      <Animated.View style={[styles.mark, styles.twinBadge, twinStyle]}>
        <Icon name="link" size={16} color="textOnDark" />
      </Animated.View>
    </View>
  );
}

/** Lies behind the stage, so that the figure and the plinth cover it. */
export function SymmetryLine({ marks }: MarksProps): ReactElement {
  const top = useEditorState((state) => state.layout.figureArea.top);
  const screenHeight = useEditorState((state) => state.layout.height);
  const style = useAnimatedStyle(() => {
    const point = marks.get().symmetryPoint;
    return {
      height: Math.max((point?.y ?? 0) - top, 0),
      transform: [{ translateX: (point?.x ?? 0) - LINE_WIDTH / 2 }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.overlay, styles.line, { top }, style]}>
      <Svg width={LINE_WIDTH} height={screenHeight} style={styles.dashes}>
        <Line
          x1={LINE_WIDTH / 2}
          x2={LINE_WIDTH / 2}
          y2={screenHeight}
          stroke={colorTokens.textDisabled}
          strokeWidth={LINE_WIDTH}
          strokeDasharray="6 6"
        />
      </Svg>
    </Animated.View>
  );
}

/** Centres a mark on `point`, or hides it when there is none. */
function getCenteredStyle(
  point: ScreenPoint | null | undefined,
  diameter: number,
): Pick<ViewStyle, 'opacity' | 'transform'> {
  'worklet';
  const { x, y } = point ?? { x: 0, y: 0 };
  return {
    opacity: point ? 1 : 0,
    transform: [{ translateX: x - diameter / 2 }, { translateY: y - diameter / 2 }],
  };
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
  mark: { position: 'absolute', left: 0, top: 0, borderRadius: radii.pill },
  ring: { borderWidth: 2, borderStyle: 'dashed', borderColor: colorTokens.gold },
  joint: {
    width: JOINT_DIAMETER,
    height: JOINT_DIAMETER,
    borderWidth: 3,
    borderColor: colorTokens.card,
    backgroundColor: colorTokens.gold,
    boxShadow: shadows.goldGlow,
  },
  twinBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TWIN_BADGE_DIAMETER,
    height: TWIN_BADGE_DIAMETER,
    backgroundColor: colorTokens.text,
  },
  line: { position: 'absolute', left: 0, width: LINE_WIDTH },
  dashes: { flexShrink: 0 },
});
