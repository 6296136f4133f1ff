import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { HeadingFocusProvider } from '@/components/ui/heading-focus';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

interface WorkshopSheetProps {
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Takes over the panel. It is not modal, so the figure and the toolbar stay usable. */
export function WorkshopSheet({ onClose, children }: WorkshopSheetProps): ReactElement {
  useBackButton(onClose, useIsScreenVisible());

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
