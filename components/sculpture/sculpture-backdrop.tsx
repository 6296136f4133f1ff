import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExtendedPhoto } from '@/components/extended-photo';
import { colorTokens, photoWallFade } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

const BLUR_RADIUS = 16;

interface SculptureBackdropProps {
  sculpture: Sculpture;
  /** True lowers the photo, so that a header does not cover the sculpture's top. */
  isBelowHeader?: boolean;
}

/** The whole photo at the top of a dark wall. Fills its parent. */
export function SculptureBackdrop({
  sculpture,
  isBelowHeader = false,
}: SculptureBackdropProps): ReactElement {
  const localizeField = useLocalizeField();
  const insets = useSafeAreaInsets();
  const marginTop = isBelowHeader ? insets.top + spacing.xl : insets.top / 2;
  const description = localizeField(sculpture, 'altText') || localizeField(sculpture, 'title');

  return (
    <View style={[StyleSheet.absoluteFill, styles.wall]}>
      <View style={[styles.photoFrame, { marginTop }]}>
        <ExtendedPhoto source={sculpture.photo} label={description} />
        <LinearGradient colors={photoWallFade} style={[styles.fade, styles.topFade]} />
        <LinearGradient colors={photoWallFade} style={[styles.fade, styles.bottomFade]} />
      </View>
    </View>
  );
}

/** The photo as a dim, unfocused background. Fills its parent. */
export function BlurredSculptureBackdrop({
  sculpture,
}: Pick<SculptureBackdropProps, 'sculpture'>): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wall]}>
      <Image source={sculpture.photo} blurRadius={BLUR_RADIUS} style={StyleSheet.absoluteFill} />
      <View style={styles.scrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { overflow: 'hidden', backgroundColor: photoWallFade[0] },
  photoFrame: { width: '100%', aspectRatio: 4 / 5 },
  fade: { position: 'absolute', left: 0, right: 0, height: '14%' },
  topFade: { top: -1 },
  bottomFade: { bottom: -1, transform: [{ scaleY: -1 }] },
  scrim: { flex: 1, backgroundColor: colorTokens.scrim },
});
