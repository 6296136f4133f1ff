import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';

const IMAGE_TO_TILE_RATIO = 5 / 6;

interface ObjectButtonProps extends Omit<TouchableProps, 'children' | 'feedback' | 'style'> {
  objectId: string;
  size?: number;
  /** Glows, as the object that a guide suggests. */
  isSuggested?: boolean;
}

export function ObjectButton({
  objectId,
  size = sizes.tile,
  isSuggested = false,
  ...touchableProps
}: ObjectButtonProps): ReactElement {
  const object = findById(useContent().objects, objectId);
  const isChecked = touchableProps['aria-checked'];
  const isMarked = isChecked || isSuggested;
  const imageSize = size * IMAGE_TO_TILE_RATIO;

  return (
    <Touchable
      feedback="tile"
      style={[
        styles.tile,
        { width: size, height: size },
        isMarked && styles.marked,
        isSuggested && styles.glow,
      ]}
      {...touchableProps}
    >
      {object ? (
        <Image
          source={object.image}
          contentFit="contain"
          style={{ width: imageSize, height: imageSize }}
        />
      ) : (
        <Icon name="ellipse" size={imageSize} color="silhouette" />
      )}
      {isMarked && (
        <View testID={isSuggested ? 'suggestion-badge' : undefined} style={styles.badge}>
          <Icon name={isSuggested ? 'add' : 'checkmark'} size={14} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colorTokens.tile,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.tile,
  },
  marked: { borderColor: colorTokens.gold, backgroundColor: colorTokens.goldBackground },
  glow: { boxShadow: shadows.goldGlow },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.gold,
  },
});
