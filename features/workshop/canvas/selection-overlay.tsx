import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import type { ScreenPoint } from '@/domain/figure/projection';
import { HANDLE_KINDS, type HandleKind } from '@/domain/figure/selection-handles';
import { useWorkshopStore } from '@/features/workshop/workshop-context';

import { useSelectionMarks, type SelectionMarks } from './use-selection-marks';

const HANDLE_DIAMETER = sizes.iconButton;
const DOT_DIAMETER = 14;
const HANDLE_ICONS: Record<HandleKind, IconName> = {
  move: 'move',
  rotate: 'sync',
  tilt: 'cube-outline',
};

/** Draws only: `GestureLayer` hit-tests the handles, and the parts list serves screen readers. */
export function SelectionOverlay(): ReactElement | null {
  const partId = useWorkshopStore((state) => state.selectedPartId);
  return partId === null ? null : <PartMarks partId={partId} />;
}

interface PartMarksProps {
  partId: string;
}

function PartMarks({ partId }: PartMarksProps): ReactElement {
  const marks = useSelectionMarks(partId);

  const ringStyle = useAnimatedStyle(() => {
    const { ring } = marks.get();
    const diameter = 2 * Math.round(ring?.radius ?? 0);
    return { ...getCenteredStyle(ring, diameter), width: diameter, height: diameter };
  });
  const dotStyle = useAnimatedStyle(() => getCenteredStyle(marks.get().contactPoint, DOT_DIAMETER));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View testID="selection-ring" style={[styles.mark, styles.ring, ringStyle]} />
      <Animated.View testID="contact-dot" style={[styles.mark, styles.dot, dotStyle]} />
      {HANDLE_KINDS.map((kind) => (
        <Handle key={kind} kind={kind} marks={marks} />
      ))}
    </View>
  );
}

interface HandleProps {
  kind: HandleKind;
  marks: SharedValue<SelectionMarks>;
}

function Handle({ kind, marks }: HandleProps): ReactElement {
  const style = useAnimatedStyle(() =>
    getCenteredStyle(marks.get().handles?.[kind], HANDLE_DIAMETER),
  );

  return (
    <Animated.View testID={`${kind}-handle`} style={[styles.mark, styles.handle, style]}>
      <Icon name={HANDLE_ICONS[kind]} />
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
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderWidth: 2,
    borderColor: colorTokens.card,
    backgroundColor: colorTokens.gold,
    boxShadow: shadows.goldGlow,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.floating,
  },
});
