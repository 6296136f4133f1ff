import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { SculpturePhoto } from '@/components/sculpture/sculpture-photo';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject, Sculpture } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { getContainedSize } from '@/domain/photo-layout';
import type { Size } from '@/domain/size';

import { ObjectOverlay } from './object-overlay';

const RADIUS_RATIO = 0.22;

interface TypedObjectProps {
  sculpture: Sculpture;
  object: CollectibleObject;
  onPress: () => void;
}

/** Stands in for the camera after a typed code: the photo, with the object floating before it. */
export function TypedObject({ sculpture, object, onPress }: TypedObjectProps): ReactElement {
  const circle = useSharedValue<ProjectedSphere | null>(null);
  const [photoSize, setPhotoSize] = useState<Size | null>(null);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        const radius = Math.min(layout.width, layout.height) * RADIUS_RATIO;
        const margin = radius + spacing.xl;
        circle.set({ x: layout.width - margin, y: layout.height - margin, radius });
        setPhotoSize(getContainedSize(layout, sculpture.photoAspectRatio));
      }}
      style={styles.area}
    >
      <View style={[styles.frame, photoSize]}>
        <SculpturePhoto sculpture={sculpture} />
      </View>
      <ObjectOverlay isTappable circle={circle} image={object.image} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: radii.large, overflow: 'hidden' },
});
