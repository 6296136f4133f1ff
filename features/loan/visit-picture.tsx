import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';

import { Illustration } from '@/components/illustration';
import { ARCH_ASPECT_RATIO, ArchPicture } from '@/components/loan/arch-picture';
import { useContent } from '@/context/dependencies-context';
import { useCreationsStore, useProgressStore } from '@/context/stores-context';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useThumbnailRefresh } from '@/hooks/use-thumbnail-refresh';

/** The arch's largest share of the width, which leaves room for the objects at its sides. */
const MAX_ARCH_WIDTH_RATIO = 0.72;

const OBJECT_POSITIONS: ImageStyle[] = [
  { left: '-18%', top: '16%', transform: [{ rotate: '-14deg' }] },
  { right: '-18%', top: '28%', transform: [{ rotate: '10deg' }] },
  { left: '-19%', top: '60%', transform: [{ rotate: '-8deg' }] },
  { right: '-17%', top: '70%', transform: [{ rotate: '14deg' }] },
];

/** The visitor's latest figure, or else a find, among their finds: it identifies their visit. */
export function VisitPicture(): ReactElement {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const latestCreation = useCreationsStore((state) => state.creations.at(0));
  const [area, handleLayout] = useLayoutSize();
  const width = area
    ? Math.min(area.width * MAX_ARCH_WIDTH_RATIO, area.height * ARCH_ASPECT_RATIO)
    : 0;
  const foundObjects = objects.filter(({ id }) => objectStates[id].status !== 'locked');
  const centerObject = latestCreation ? undefined : foundObjects.at(-1);
  const sideObjects = foundObjects.filter((object) => object !== centerObject);

  useThumbnailRefresh();

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[styles.arch, { width }]}>
        <ArchPicture creation={latestCreation} />
        {centerObject && (
          <Image source={centerObject.image} contentFit="contain" style={styles.centerObject} />
        )}
        {!latestCreation && !centerObject && (
          <Illustration name="welcome" style={StyleSheet.absoluteFill} />
        )}
        {sideObjects.slice(0, OBJECT_POSITIONS.length).map(({ id, image }, index) => (
          <Image
            key={id}
            source={image}
            contentFit="contain"
            style={[styles.object, OBJECT_POSITIONS[index]]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that its size cannot change the measured area.
  arch: { position: 'absolute', aspectRatio: ARCH_ASPECT_RATIO },
  centerObject: { position: 'absolute', left: '20%', top: '10%', width: '60%', height: '90%' },
  object: { position: 'absolute', width: '30%', aspectRatio: 1 },
});
