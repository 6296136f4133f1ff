import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssetId } from '@/domain/content';

interface ExtendedPhotoProps {
  source: AssetId;
  label: string;
}

/** Shows a photo uncropped, and stretches its edges sideways so that its wall fills the parent. */
export function ExtendedPhoto({ source, label }: ExtendedPhotoProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {(['left', 'right'] as const).map((edge) => (
        <View key={edge} style={styles.half}>
          <Image
            source={source}
            contentFit="fill"
            style={[styles.stretched, { transformOrigin: edge }]}
          />
        </View>
      ))}
      <Image
        source={source}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1, overflow: 'hidden' },
  // Only the outer 1% of the photo remains inside the clipped half.
  stretched: { flex: 1, transform: [{ scaleX: 100 }] },
});
