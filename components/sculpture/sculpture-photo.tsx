import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { AssetId, PhotoRegion, Sculpture } from '@/domain/content';
import { getPhotoRectangle, type PhotoInsets, type PhotoRectangle } from '@/domain/photo-layout';
import type { Size } from '@/domain/size';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLocalizeField } from '@/locales/use-language';

const BLUR_RADIUS = 24;
/** The background colour, in eased steps from opaque to transparent. */
const SHADE_COLORS = [
  colorTokens.text,
  colorTokens.text,
  `${colorTokens.text}80`,
  `${colorTokens.text}26`,
  `${colorTokens.text}00`,
] as const;
const NO_INSETS = { top: 0, bottom: 0 };

interface SculpturePhotoProps {
  sculpture: Sculpture;
  insets?: PhotoInsets;
  /** Is never cropped away. */
  region?: PhotoRegion | null;
  /** Draws above the photo, unclipped, once its position is known. */
  renderOverlay?: (photo: PhotoRectangle, container: Size) => ReactNode;
}

/** The whole sculpture, whatever the shape of its photo. Fills its parent. */
export function SculpturePhoto({
  sculpture,
  insets = NO_INSETS,
  region,
  renderOverlay,
}: SculpturePhotoProps): ReactElement {
  const localizeField = useLocalizeField();
  const [container, handleLayout] = useLayoutSize();
  const photo =
    container && getPhotoRectangle(container, sculpture.photoAspectRatio, insets, region);

  return (
    <View testID="sculpture-photo" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <View
        accessible
        role="img"
        aria-label={localizeField(sculpture, 'altText') || localizeField(sculpture, 'title')}
        style={styles.background}
      >
        {photo && !photo.isFullBleed && <BlurredPhoto source={sculpture.photo} />}
        {photo && <PositionedPhoto source={sculpture.photo} rectangle={photo} />}
        {photo?.isFullBleed && <StatusBarShade height={insets.top} />}
      </View>
      {photo && renderOverlay?.(photo, container)}
    </View>
  );
}

interface PositionedPhotoProps {
  source: AssetId;
  rectangle: PhotoRectangle;
}

function PositionedPhoto({ source, rectangle }: PositionedPhotoProps): ReactElement {
  const { isFullBleed, ...frame } = rectangle;

  return (
    <View style={[styles.photo, frame, !isFullBleed && styles.framedPhoto]}>
      <Image source={source} style={[styles.image, !isFullBleed && styles.framedImage]} />
    </View>
  );
}

/** Keeps a light status bar of `height` legible on any photo, and hides the photo's top edge. */
export function StatusBarShade({ height }: { height: number }): ReactElement {
  return <LinearGradient colors={SHADE_COLORS} style={[styles.shade, { height: 2 * height }]} />;
}

/** A photo as a dim, unfocused background. Fills its parent. */
export function BlurredPhoto({ source }: Pick<PositionedPhotoProps, 'source'>): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Image source={source} blurRadius={BLUR_RADIUS} style={styles.blurredImage} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  photo: { position: 'absolute' },
  framedPhoto: { borderRadius: radii.small, boxShadow: shadows.floating },
  image: { flex: 1 },
  framedImage: { borderRadius: radii.small },
  // The enlargement clips the edges, which a blur makes translucent.
  blurredImage: { flex: 1, transform: [{ scale: 1.3 }] },
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrim: { backgroundColor: colorTokens.scrim },
});
