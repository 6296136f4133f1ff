import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens, shadows } from '@/constants/colors';
import { contentColumn, radii, spacing } from '@/constants/layout';
import { durationsMs, sheetSpring } from '@/constants/motion';

import { useOpenSheetRegistration } from './sheet-host';

const ACTIVATION_OFFSET_Y: [number, number] = [-10, 10];

interface ModalSheetProps {
  /** Called on Android's back button, VoiceOver's escape gesture, a swipe and a backdrop tap. */
  onClose: () => void;
  /** False disables the swipe and the backdrop tap. */
  isDismissible?: boolean;
  /** Replaces the dimming scrim. Null leaves the screen behind the sheet undimmed. */
  backdrop?: ReactNode;
  scrollViewRef?: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It takes the height of `children` and scrolls
 * when they overflow. `children` render in a portal, outside the contexts of the calling screen.
 */
export function ModalSheet({
  onClose,
  isDismissible = true,
  backdrop = <View style={styles.scrim} />,
  scrollViewRef,
  children,
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const topInset = insets.top + spacing.sm;
  useOpenSheetRegistration();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durationsMs.normal)}
        exiting={FadeOut.duration(durationsMs.fast)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={isDismissible ? onClose : undefined}
          style={StyleSheet.absoluteFill}
        >
          {backdrop}
        </Pressable>
        <BottomSheet
          // The library's defaults merge the whole sheet into one English-labelled element.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          // Leaves sideways drags to the content.
          activeOffsetY={ACTIVATION_OFFSET_Y}
          animationConfigs={sheetSpring}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={isDismissible}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          topInset={topInset}
          maxDynamicContentSize={frame.height - topInset}
          onClose={isDismissible ? onClose : undefined}
        >
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colorTokens.scrim },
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
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
