import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { HeadingFocusProvider } from '@/components/ui/heading-focus';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

interface WorkshopSheetProps {
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Takes over the panel. It is not modal, so the figure and the toolbar stay usable. */
export function WorkshopSheet({ onClose, children }: WorkshopSheetProps): ReactElement {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.normal)}
      onAccessibilityEscape={onClose}
      style={styles.sheet}
    >
      <HeadingFocusProvider>{children}</HeadingFocusProvider>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
});
