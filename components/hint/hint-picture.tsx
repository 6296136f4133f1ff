import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ImageStyle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SculpturePhoto } from '@/components/sculpture/sculpture-photo';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { CollectibleObject } from '@/domain/content';
import { useHint } from '@/hooks/use-hint';

interface HintPictureProps {
  object: CollectibleObject;
  isWholeSculptureShown: boolean;
  /** Gives the picture its size and corners. */
  style?: StyleProp<ViewStyle>;
  /** Controls that lie over the top of a close-up, and over the plinth in a whole photo. */
  children?: ReactNode;
}

/** The close-up of `object` in its sculpture. Without one, the whole photo and the silhouette. */
export function HintPicture({
  object,
  isWholeSculptureShown,
  style,
  children,
}: HintPictureProps): ReactElement {
  const { t } = useTranslation();
  const { sculpture } = useHint(object);
  const isPhotoShown = isWholeSculptureShown || object.closeUp === null;

  return (
    <View style={[styles.picture, isPhotoShown && styles.controlsAtBottom, style]}>
      {object.closeUp !== null && (
        <View
          accessible
          role="img"
          aria-label={t('home.closeUp')}
          aria-hidden={isWholeSculptureShown}
          style={StyleSheet.absoluteFill}
        >
          <Image source={object.closeUp} style={styles.image} />
        </View>
      )}
      {isPhotoShown && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.normal)}
          style={StyleSheet.absoluteFill}
        >
          <SculpturePhoto sculpture={sculpture} />
        </Animated.View>
      )}
      {object.closeUp === null && (
        <View style={styles.silhouetteTile}>
          <Image source={object.silhouette} tintColor={colorTokens.text} style={styles.image} />
        </View>
      )}
      {children}
    </View>
  );
}

interface HintThumbnailProps {
  object: CollectibleObject;
  style?: StyleProp<ImageStyle>;
}

/** A decorative crop of the hint's picture. */
export function HintThumbnail({ object, style }: HintThumbnailProps): ReactElement {
  const { sculpture } = useHint(object);
  return <Image source={object.closeUp ?? sculpture.photo} style={style} />;
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  controlsAtBottom: { justifyContent: 'flex-end' },
  image: { flex: 1 },
  silhouetteTile: {
    position: 'absolute',
    left: spacing.md,
    top: spacing.md,
    width: sizes.tile,
    height: sizes.tile,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colorTokens.card,
  },
});
