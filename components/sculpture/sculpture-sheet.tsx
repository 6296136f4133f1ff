import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { Sculpture } from '@/domain/content';

import { SculptureBackdrop } from './sculpture-backdrop';

interface SculptureSheetProps {
  sculpture: Sculpture;
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onBack: () => void;
  /** True scrolls to the end of `children` whenever their height changes. */
  scrollsToEnd?: boolean;
  children: ReactNode;
}

/** A sheet below the sculpture's photo that neither a swipe nor a tap beside it closes. */
export function SculptureSheet({
  sculpture,
  onBack,
  scrollsToEnd = false,
  children,
}: SculptureSheetProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isRising, setIsRising] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsRising(false), durationsMs.slow);
    return () => clearTimeout(timeoutId);
  }, []);

  const handleContentLayout = (): void => {
    if (scrollsToEnd) {
      scrollViewRef.current?.scrollToEnd();
    }
  };

  return (
    <ModalSheet
      isDismissible={false}
      onClose={onBack}
      scrollViewRef={scrollViewRef}
      backdrop={<SculptureBackdrop sculpture={sculpture} />}
    >
      <StatusBar style="light" />
      <View onLayout={handleContentLayout} style={styles.content}>
        {children}
      </View>
      {/* Absorbs the second tap of a double tap, which would otherwise answer the Quiz. */}
      {isRising && (
        <View collapsable={false} testID="touch-blocker" style={StyleSheet.absoluteFill} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
