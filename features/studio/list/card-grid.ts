import { spacing } from '@/constants/layout';

export const GRID_GAP = spacing.md;

const MIN_WIDE_CARD_WIDTH = 170;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

interface CardGrid {
  columnCount: number;
  cardWidth: number;
}

/** Two columns on a phone, more in a wider window, and fewer with large text. */
export function getCardGrid(gridWidth: number, fontScale: number): CardGrid {
  const minColumnCount = fontScale < SINGLE_COLUMN_FONT_SCALE ? 2 : 1;
  const fittingColumnCount = Math.floor(gridWidth / (MIN_WIDE_CARD_WIDTH * fontScale));
  const columnCount = Math.max(minColumnCount, fittingColumnCount);
  return { columnCount, cardWidth: (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount };
}
