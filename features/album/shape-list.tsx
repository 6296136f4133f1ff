import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ObjectTile } from '@/components/object-tile';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/layout';
import { useProgressStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLocalizeField } from '@/locales/use-language';

const MIN_COLUMN_COUNT = 6;
const MAX_TILE_SIZE = 56;
const TILE_GAP = 6;

interface ShapeListProps {
  title: string;
  objects: readonly CollectibleObject[];
}

/** Shows and names each of `objects` that the visitor has found. The others are silhouettes. */
export function ShapeList({ title, objects }: ShapeListProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const objectStates = useProgressStore((state) => state.objectStates);
  const [listSize, handleLayout] = useLayoutSize();
  const columnWidth = ((listSize?.width ?? Infinity) + TILE_GAP) / MIN_COLUMN_COUNT;
  const tileSize = Math.min(Math.floor(columnWidth - TILE_GAP), MAX_TILE_SIZE);

  return (
    <View onLayout={handleLayout} style={styles.list}>
      <AppText role="heading" variant="overline" color="overline">
        {title}
      </AppText>
      <View style={styles.tiles}>
        {objects.map((object) => {
          const isLocked = objectStates[object.id].status === 'locked';
          const label = isLocked ? t('album.hiddenShape') : localizeField(object, 'name');
          return (
            <View key={object.id} accessible role="img" aria-label={label}>
              <ObjectTile
                object={object}
                status={isLocked ? 'locked' : 'collected'}
                size={tileSize}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
