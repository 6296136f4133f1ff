import { spacing } from '@/constants/layout';

export const GRID_GUTTER = spacing.lg;
export const GRID_GAP = spacing.md;

const TABLET_CARD_WIDTH = 220;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

interface CardGrid {
  columnCount: number;
  cardWidth: number;
}

/** Two columns on a phone, more on a tablet, and fewer with large text. */
export function getCardGrid(screenWidth: number, fontScale: number): CardGrid {
  const gridWidth = screenWidth - 2 * GRID_GUTTER;
  const minColumnCount = fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  const fittingColumnCount = Math.floor(gridWidth / (TABLET_CARD_WIDTH * fontScale));
  const columnCount = Math.max(minColumnCount, fittingColumnCount);
  return { columnCount, cardWidth: (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount };
}
