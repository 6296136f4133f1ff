import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import emptyStudioImage from '@/assets/images/empty_studio.webp';
import emptyWorkshopImage from '@/assets/images/empty_workshop.webp';
import welcomeImage from '@/assets/images/welcome.webp';
import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';

import { CollectionPicture } from './collection-picture';

const ILLUSTRATIONS = {
  welcome: { image: welcomeImage, icon: 'sparkles' },
  emptyStudio: { image: emptyStudioImage, icon: 'easel-outline' },
  emptyWorkshop: { image: emptyWorkshopImage, icon: 'search' },
} as const;

/** The objects that dominate the images, and that a visitor therefore expects to find. */
const PICTURED_OBJECT_IDS = ['flowerpot', 'pebble', 'plate', 'spoon', 'crescent', 'scallop_shell'];

interface IllustrationProps {
  name: keyof typeof ILLUSTRATIONS;
  /** Describes the image to screen readers. */
  description?: string;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
}

/** A rendered image, or the museum's own objects when its collection lacks a pictured one. */
export function Illustration({ name, description, style }: IllustrationProps): ReactElement {
  const { objects } = useContent();
  const { image, icon } = ILLUSTRATIONS[name];

  return (
    <View style={style}>
      {PICTURED_OBJECT_IDS.every((id) => findById(objects, id)) ? (
        <Image
          source={image}
          accessible={description !== undefined}
          accessibilityLabel={description}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CollectionPicture icon={icon} />
      )}
    </View>
  );
}
