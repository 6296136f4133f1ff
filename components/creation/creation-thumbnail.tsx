import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/backdrop';
import { radii } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useThumbnailsStore } from '@/context/stores-context';
import type { Creation } from '@/domain/creation';
import { THUMBNAIL_SIZE } from '@/rendering/three/draw-thumbnail';

import { ThumbnailPlaceholder } from './thumbnail-placeholder';

interface CreationThumbnailProps {
  creation: Creation;
  style?: StyleProp<ViewStyle>;
}

export function CreationThumbnail({
  creation: { thumbnailPath },
  style,
}: CreationThumbnailProps): ReactElement {
  const uri = useThumbnailsStore((state) => thumbnailPath && state.thumbnailUris[thumbnailPath]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Backdrop variant="stage" />
      {uri ? (
        <Image
          testID="creation-thumbnail"
          source={{ uri }}
          // A copy in the disk cache would outlive the deletion of the creation.
          cachePolicy="memory"
          transition={durationsMs.normal}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        // Delayed, so that it does not flash while the existing files are listed.
        <Animated.View entering={FadeIn.delay(durationsMs.normal)} style={StyleSheet.absoluteFill}>
          <ThumbnailPlaceholder />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
