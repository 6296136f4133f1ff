import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';

const IMAGE_SIZE = 50;

interface ObjectTileProps extends Omit<TouchableProps, 'children' | 'feedback' | 'style'> {
  objectId: string;
}

export function ObjectTile({ objectId, ...touchableProps }: ObjectTileProps): ReactElement {
  const object = findById(useContent().objects, objectId);
  const isChecked = touchableProps['aria-checked'];

  return (
    <Touchable
      feedback="tile"
      style={[styles.tile, isChecked && styles.checked, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      {object ? (
        <Image source={object.image} contentFit="contain" style={styles.image} />
      ) : (
        <Icon name="ellipse" size={IMAGE_SIZE} color="silhouette" />
      )}
      {isChecked && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={12} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderWidth: 2,
    borderColor: colorTokens.tile,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.tile,
  },
  checked: { borderColor: colorTokens.gold, backgroundColor: colorTokens.goldBackground },
  disabled: { opacity: 0.4 },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  checkmark: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.gold,
  },
});
