import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';
import { useBackButton } from '@/hooks/use-back-button';

import { HeadingFocusProvider } from './heading-focus';
import { useOpenSheetRegistration } from './sheet-host';
import { hideActionToast } from './toast';

interface ModalLayerProps {
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window while it is mounted, and moves the screen reader to its first heading.
 * `children` render in a portal, outside the contexts of the calling screen.
 */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactElement {
  // The portal host has no keys, so a layer would inherit the scroll offset of the one it replaces.
  const contentKey = useId();
  useOpenSheetRegistration();
  useEffect(hideActionToast, []);

  useBackButton(onClose);

  return (
    <Portal>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durationsMs.normal)}
        exiting={FadeOut.duration(durationsMs.fast)}
        style={StyleSheet.absoluteFill}
      >
        <HeadingFocusProvider key={contentKey}>{children}</HeadingFocusProvider>
      </Animated.View>
    </Portal>
  );
}
