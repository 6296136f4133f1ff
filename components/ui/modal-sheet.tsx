import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { sheetSpring } from '@/constants/motion';

import { useGuardedPress } from './double-tap-guard';
import { ModalLayer } from './modal-layer';

const ACTIVATION_OFFSET_Y: [number, number] = [-10, 10];
const CLOSED_INDEX = -1;
const OPEN_CHECK_INTERVAL_MS = 500;

interface ModalSheetProps {
  /** Called on Android's back button, VoiceOver's escape gesture, a swipe and a backdrop tap. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It takes the height of `children` and scrolls
 * when they overflow.
 */
export function ModalSheet({ onClose, children }: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const marginHorizontal = Math.max(
    (frame.width - sizes.maxDialogWidth) / 2,
    insets.left,
    insets.right,
  );
  const backdropPressHandlers = useGuardedPress(onClose);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  // On Android, a sheet that mounts while JavaScript is busy can stay off screen:
  // gorhom/react-native-bottom-sheet#2721.
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (animatedIndex.get() > CLOSED_INDEX) {
        clearInterval(intervalId);
      } else {
        sheetRef.current?.snapToIndex(0);
      }
    }, OPEN_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [animatedIndex]);

  return (
    <ModalLayer onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Pressable
        accessible={false}
        focusable={false}
        style={StyleSheet.absoluteFill}
        {...backdropPressHandlers}
      />
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        // The library's defaults merge the whole sheet into one English-labelled element.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        // Leaves sideways drags to the content.
        activeOffsetY={ACTIVATION_OFFSET_Y}
        animationConfigs={sheetSpring}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal }}
        enablePanDownToClose
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colorTokens.scrim },
  background: {
    backgroundColor: colorTokens.card,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.border,
  },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
