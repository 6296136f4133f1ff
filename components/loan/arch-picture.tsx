import { Image } from 'expo-image';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { postcardColors } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { useThumbnailsStore } from '@/context/stores-context';
import type { Creation } from '@/domain/creation';

export const ARCH_ASPECT_RATIO = 3 / 4;
const ARCH_PATH = 'M0 150a150 150 0 0 1 300 0V376q0 24-24 24H24q-24 0-24-24Z';

interface ArchPictureProps {
  /** Without one, the arch is empty. */
  creation?: Creation;
}

/**
 * The thumbnail of `creation` in the postcard's arch. Fills a parent of ARCH_ASPECT_RATIO. The
 * caller runs `useThumbnailRefresh`.
 */
export function ArchPicture({ creation }: ArchPictureProps): ReactElement {
  const gradientId = useId();
  const fileName = creation?.thumbnailPath;
  const uri = useThumbnailsStore((state) => fileName && state.thumbnailUris[fileName]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 400">
        <Defs>
          <RadialGradient id={gradientId} r="60%">
            <Stop offset={0} stopColor={postcardColors.archCenter} />
            <Stop offset={1} stopColor={postcardColors.archEdge} />
          </RadialGradient>
        </Defs>
        <Path d={ARCH_PATH} fill={`url(#${gradientId})`} />
      </Svg>
      {creation && !uri && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon name="easel-outline" size={28} color="textOnDark" />
        </View>
      )}
      {uri && (
        <Image
          testID="arch-thumbnail"
          source={{ uri }}
          // A copy in the disk cache would outlive the visitor.
          cachePolicy="memory"
          contentFit="contain"
          contentPosition="bottom"
          transition={durationsMs.normal}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
