import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import type { ObjectStatus } from '@/domain/progress';

interface ObjectTileProps {
  object: CollectibleObject;
  status: ObjectStatus;
  size?: number;
}

/** A decorative picture of `object`: a silhouette while locked, and in gold while uncollected. */
export function ObjectTile({ object, status, size = 52 }: ObjectTileProps): ReactElement {
  return (
    <View
      style={[styles.tile, status === 'found' && styles.foundTile, { width: size, height: size }]}
    >
      {status === 'locked' ? (
        <Image source={object.silhouette} tintColor={colorTokens.silhouette} style={styles.image} />
      ) : (
        <Image source={object.image} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colorTokens.tile,
    borderRadius: radii.small,
    backgroundColor: colorTokens.tile,
  },
  foundTile: { borderColor: colorTokens.gold, backgroundColor: colorTokens.goldBackground },
  image: { flex: 1 },
});
