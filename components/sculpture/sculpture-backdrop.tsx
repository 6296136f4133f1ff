import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import type { Sculpture } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

const BLUR_RADIUS = 12;

interface SculptureBackdropProps {
  sculpture: Sculpture;
  /** The photo ends this many points below the top of the screen. */
  photoHeight: number;
  /** A blurred photo is decoration, and hidden from screen readers. */
  isBlurred?: boolean;
}

/** The sculpture's photo on a dark wall. Fills its parent. */
export function SculptureBackdrop({
  sculpture,
  photoHeight,
  isBlurred = false,
}: SculptureBackdropProps): ReactElement {
  const localizeField = useLocalizeField();
  const insets = useSafeAreaInsets();

  return (
    <View aria-hidden={isBlurred} style={StyleSheet.absoluteFill}>
      <Backdrop variant="presentation" />
      <Image
        accessible
        role="img"
        accessibilityLabel={
          localizeField(sculpture, 'altText') || localizeField(sculpture, 'title')
        }
        source={sculpture.photo}
        contentFit="contain"
        contentPosition="bottom"
        blurRadius={isBlurred ? BLUR_RADIUS : 0}
        style={{ marginTop: insets.top, height: photoHeight - insets.top }}
      />
    </View>
  );
}
