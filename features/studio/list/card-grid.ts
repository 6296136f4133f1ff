import { spacing } from '@/constants/layout';

export const GRID_GAP = spacing.md;

const MIN_CARD_WIDTHS = { vertical: 230, horizontal: 300, largeText: 340 };

interface CardGridOptions {
  gridWidth: number;
  hasLargeText: boolean;
  isLandscapePhone: boolean;
}

interface CardGrid {
  columnCount: number;
  cardWidth: number;
  /** True puts the thumbnail beside the text, where a vertical card would not fit the screen. */
  isHorizontal: boolean;
}

export function getCardGrid({
  gridWidth,
  hasLargeText,
  isLandscapePhone,
}: CardGridOptions): CardGrid {
  const isHorizontal = hasLargeText || isLandscapePhone;
  const regularShape = isHorizontal ? 'horizontal' : 'vertical';
  const minCardWidth = MIN_CARD_WIDTHS[hasLargeText ? 'largeText' : regularShape];
  const columnCount = Math.max(isHorizontal ? 1 : 2, Math.floor(gridWidth / minCardWidth));
  const cardWidth = (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount;
  return { columnCount, cardWidth, isHorizontal };
}
