import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { spacing } from '@/constants/layout';
import { durationsMs, STAGGER_MS } from '@/constants/motion';
import type { CollectibleObject } from '@/domain/content';
import type { ObjectStatus } from '@/domain/progress';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { ObjectTile } from './object-tile';
import { SpokenText } from './spoken-text';

const MAX_LARGE_TILE_COUNT = 3;
const TILE_SIZES = { large: 80, regular: 68, small: 40 };

interface ObjectsNoticeProps {
  objects: readonly CollectibleObject[];
  status: ObjectStatus;
  title: string;
  message: string;
  /** Buttons, most important first. */
  children: ReactNode;
}

/** A notice whose picture is the visitor's own objects, which appear one after another. */
export function ObjectsNotice({
  objects,
  status,
  title,
  message,
  children,
}: ObjectsNoticeProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isSmallPortrait = useIsShortScreen() && !isLandscape;
  const manyTileSize = isSmallPortrait ? TILE_SIZES.small : TILE_SIZES.regular;
  const tileSize = objects.length > MAX_LARGE_TILE_COUNT ? manyTileSize : TILE_SIZES.large;
  const align = isLandscape ? 'left' : 'center';

  return (
    <View style={[styles.notice, isLandscape && styles.landscapeNotice]}>
      <View aria-hidden style={[styles.objects, isLandscape && styles.landscapePane]}>
        {objects.map((object, index) => (
          <Animated.View
            key={object.id}
            entering={ZoomIn.delay(durationsMs.normal + index * STAGGER_MS)}
          >
            <ObjectTile object={object} status={status} size={tileSize} />
          </Animated.View>
        ))}
      </View>
      <View style={[styles.body, isLandscape && styles.landscapePane]}>
        <SpokenText role="heading" variant="title" align={align}>
          {title}
        </SpokenText>
        <SpokenText variant="callout" color="textSecondary" align={align} style={styles.message}>
          {message}
        </SpokenText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xl, paddingTop: spacing.sm },
  landscapeNotice: { flexDirection: 'row', alignItems: 'center' },
  landscapePane: { flex: 1 },
  objects: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    // Four regular or six small tiles.
    maxWidth: 300,
  },
  body: { gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
