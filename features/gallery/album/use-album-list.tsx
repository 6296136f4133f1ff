import { useCallback, useMemo, type ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { getAlbumSections } from '@/domain/album';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { getAlbumRows, type AlbumRow } from './album-rows';
import { RoomHeading } from './room-heading';
import { TILE_GAP, TileRow } from './tile-row';

const MIN_WIDE_WIDTH = 560;
// A room of twelve sculptures takes three narrow or two wide lines.
const COLUMN_COUNTS = { narrow: 5, wide: 8 };

interface AlbumList {
  rows: AlbumRow[];
  renderRow: (info: ListRenderItemInfo<AlbumRow>) => ReactElement;
}

/** The album as the data and the renderer of a `FlatList`. */
export function useAlbumList(): AlbumList {
  const content = useContent();
  const seenSculptures = useProgressStore((state) => state.seenSculptures);
  const { contentWidth } = useScreenLayout();
  const columnCount = contentWidth < MIN_WIDE_WIDTH ? COLUMN_COUNTS.narrow : COLUMN_COUNTS.wide;
  // One point is left over, so that rounding never wraps the last tile of a line.
  const tileSize = (contentWidth - 1 - TILE_GAP * (columnCount - 1)) / columnCount;

  const rows = useMemo(
    () => getAlbumRows(getAlbumSections(content, seenSculptures), columnCount),
    [content, seenSculptures, columnCount],
  );
  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<AlbumRow>) =>
      row.type === 'heading' ? (
        <RoomHeading section={row.section} />
      ) : (
        <TileRow cover={row.cover} tiles={row.tiles} tileSize={tileSize} />
      ),
    [tileSize],
  );

  return { rows, renderRow };
}
