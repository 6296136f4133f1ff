import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation } from '@/domain/creation';
import { useDateFormat } from '@/hooks/use-date-format';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';
import { useThumbnailRefresh } from '@/hooks/use-thumbnail-refresh';

import { CreationMenuSheet } from './actions/creation-menu-sheet';
import { useCreationActions } from './actions/use-creation-actions';
import { getCardGrid, GRID_GAP } from './list/card-grid';
import { CreationCard } from './list/creation-card';
import { EmptyStudio } from './list/empty-studio';
import { StudioHeader } from './list/studio-header';

const INITIAL_ROW_COUNT = 3;
// In screen heights. Each mounted card holds a decoded thumbnail.
const RENDER_WINDOW_SIZE = 5;

export function StudioScreen(): ReactElement {
  const insets = useTabScreenInsets();
  const { contentWidth, sidePadding, isTablet } = useScreenLayout();
  const { columnCount, cardWidth, isHorizontal } = getCardGrid({
    gridWidth: contentWidth,
    hasLargeText: useHasLargeText(),
    isLandscapePhone: useIsLandscape() && !isTablet,
  });
  const dateFormat = useDateFormat('short');
  const creations = useCreationsStore((state) => state.creations);
  // Rows instead of `numColumns`, which can change only by remounting the list on rotation.
  const rows = Array.from({ length: Math.ceil(creations.length / columnCount) }, (_, rowIndex) =>
    creations.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const listRef = useRef<FlatList<Creation[]>>(null);
  const [menuCreation, setMenuCreation] = useState<Creation | null>(null);
  const { requestNewFigure, requestDuplicate, requestDelete, actionSheets } = useCreationActions({
    onDuplicated: () => listRef.current?.scrollToOffset({ offset: 0 }),
  });
  useThumbnailRefresh();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FlatList
        ref={listRef}
        data={rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[styles.content, sidePadding, { paddingBottom: insets.bottom }]}
        ListHeaderComponent={
          <StudioHeader creationCount={creations.length} onNewFigure={requestNewFigure} />
        }
        ListEmptyComponent={EmptyStudio}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((creation) => (
              <CreationCard
                key={creation.id}
                creation={creation}
                width={cardWidth}
                isHorizontal={isHorizontal}
                dateFormat={dateFormat}
                onOpenMenu={setMenuCreation}
              />
            ))}
          </View>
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
  content: { flexGrow: 1, gap: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
});
