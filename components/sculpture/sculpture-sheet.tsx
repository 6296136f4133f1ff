import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalSheet } from '@/components/ui/modal-sheet';
import { spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';

import { SculptureBackdrop } from './sculpture-backdrop';

const MIN_PHOTO_HEIGHT_RATIO = 0.45;

interface SculptureSheetProps {
  sculpture: Sculpture;
  /** Called on Android's back button and VoiceOver's escape gesture. */
  onBack: () => void;
  /** True scrolls to the end of `children` whenever their height changes. */
  followsEnd?: boolean;
  children: ReactNode;
}

/** A sheet below the sculpture's photo that neither a swipe nor a tap beside it closes. */
export function SculptureSheet({
  sculpture,
  onBack,
  followsEnd = false,
  children,
}: SculptureSheetProps): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const [contentHeight, setContentHeight] = useState(frame.height);
  const photoHeight = Math.max(
    frame.height - insets.bottom - contentHeight - spacing.lg,
    frame.height * MIN_PHOTO_HEIGHT_RATIO,
  );

  return (
    <ModalSheet
      isDismissible={false}
      onClose={onBack}
      scrollViewRef={scrollViewRef}
      backdrop={<SculptureBackdrop sculpture={sculpture} photoHeight={photoHeight} />}
    >
      <View
        onLayout={({ nativeEvent }) => {
          setContentHeight(nativeEvent.layout.height);
          if (followsEnd) {
            scrollViewRef.current?.scrollToEnd();
          }
        }}
        style={styles.content}
      >
        {children}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
