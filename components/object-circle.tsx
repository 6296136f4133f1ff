import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { durationsMs, STAGGER_MS } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';

/** Fractions of `size`. */
const OBJECT_RATIO = 0.18;
const RADIUS_RATIO = 0.39;

/** The collection's objects, which appear clockwise. Covers a square parent whose side is `size`. */
export function ObjectCircle({ size }: { size: number }): ReactElement {
  const { objects } = useContent();
  const imageStyle = { width: size * OBJECT_RATIO, height: size * OBJECT_RATIO };
  const centerOffset = (size * (1 - OBJECT_RATIO)) / 2;

  return (
    <View style={StyleSheet.absoluteFill}>
      {objects.map((object, index) => {
        const angleRad = (2 * Math.PI * index) / objects.length;
        const position = {
          left: centerOffset + size * RADIUS_RATIO * Math.sin(angleRad),
          top: centerOffset - size * RADIUS_RATIO * Math.cos(angleRad),
        };
        return (
          <Animated.View
            key={object.id}
            entering={ZoomIn.delay(durationsMs.normal + index * STAGGER_MS)}
            style={[styles.object, position]}
          >
            <Image source={object.image} style={imageStyle} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  object: { position: 'absolute' },
});
