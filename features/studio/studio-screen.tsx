import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { TabScreenHeader } from '@/components/tab-screen-header';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { useCreationsStore } from '@/context/stores-context';
import { MAX_CREATION_COUNT, type Creation } from '@/domain/creation';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { CreationMenuSheet } from './actions/creation-menu-sheet';
import { useCreationActions } from './actions/use-creation-actions';
import { getCardGrid, GRID_GAP, GRID_GUTTER } from './list/card-grid';
import { CreationCard } from './list/creation-card';
import { EmptyStudio } from './list/empty-studio';
import { useThumbnailRefresh } from './list/use-thumbnail-refresh';
import { useDateFormat } from './use-date-format';

const INITIAL_ROW_COUNT = 3;
// In screen heights. Each mounted card holds a decoded thumbnail.
const RENDER_WINDOW_SIZE = 5;

export function StudioScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useTabScreenInsets();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const { columnCount, cardWidth } = getCardGrid(width, fontScale);
  const dateFormat = useDateFormat('short');
  const creations = useCreationsStore((state) => state.creations);
  const listRef = useRef<FlatList<Creation>>(null);
  const [menuCreation, setMenuCreation] = useState<Creation | null>(null);
  const { requestNewFigure, requestDuplicate, requestDelete, actionSheets } = useCreationActions({
    onDuplicated: () => listRef.current?.scrollToOffset({ offset: 0 }),
  });
  useThumbnailRefresh();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        ref={listRef}
        data={creations}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        columnWrapperStyle={columnCount > 1 && styles.row}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        ListHeaderComponent={
          <TabScreenHeader
            title={t('common.studio')}
            subtitle={t('studio.creationCount', {
              creationCount: creations.length,
              maxCount: MAX_CREATION_COUNT,
            })}
            accessory={
              creations.length > 0 && (
                <Button
                  size="medium"
                  icon="add"
                  label={t('studio.newFigure')}
                  onPress={requestNewFigure}
                />
              )
            }
          />
        }
        ListEmptyComponent={EmptyStudio}
        renderItem={({ item }) => (
          <CreationCard
            creation={item}
            width={cardWidth}
            dateFormat={dateFormat}
            onOpenMenu={setMenuCreation}
          />
        )}
      />
      {menuCreation && (
        <CreationMenuSheet
          creation={menuCreation}
          onDuplicate={() => requestDuplicate(menuCreation)}
          onDelete={() => requestDelete(menuCreation)}
          onClose={() => setMenuCreation(null)}
        />
      )}
      {actionSheets}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
  content: { flexGrow: 1, gap: GRID_GAP, paddingHorizontal: GRID_GUTTER },
  row: { gap: GRID_GAP },
});
