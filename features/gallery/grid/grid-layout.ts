import { MAX_FONT_SCALE, textStyles } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { OBJECT_COUNT } from '@/domain/content';

/** The width that three labels need at font scale 1. Every phone has it until the text grows. */
const MIN_THREE_COLUMN_WIDTH = 245;
const GAP_TO_GRID_WIDTH_RATIO = 0.025;
const LABEL_LINE_COUNT = 2;
const PREVIEW_TO_SLOT_WIDTH_RATIO = 0.74;

export const SLOT_PADDING = { top: spacing.md, bottom: spacing.xs } as const;

/** Points. A slot holds a square preview above a label of two lines. */
export interface GridLayout {
  columnCount: number;
  gap: number;
  slotWidth: number;
  slotHeight: number;
  previewSize: number;
  height: number;
}

export function getGridLayout(width: number, fontScale: number): GridLayout {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnCount = width >= MIN_THREE_COLUMN_WIDTH * textScale ? 3 : 2;
  const rowCount = OBJECT_COUNT / columnCount;
  const gap = Math.round(width * GAP_TO_GRID_WIDTH_RATIO);
  const slotWidth = (width - gap * (columnCount - 1)) / columnCount;
  const previewSize = Math.round(slotWidth * PREVIEW_TO_SLOT_WIDTH_RATIO);
  const labelHeight = LABEL_LINE_COUNT * textStyles.captionStrong.lineHeight * textScale;
  const slotHeight = SLOT_PADDING.top + previewSize + labelHeight + SLOT_PADDING.bottom;
  const height = rowCount * (slotHeight + gap) - gap;
  return { columnCount, gap, slotWidth, slotHeight, previewSize, height };
}

export function getSlotPosition(layout: GridLayout, index: number): { left: number; top: number } {
  return {
    left: (index % layout.columnCount) * (layout.slotWidth + layout.gap),
    top: Math.floor(index / layout.columnCount) * (layout.slotHeight + layout.gap),
  };
}

export function getPreviewCenter(
  layout: GridLayout,
  index: number,
): { centerX: number; centerY: number } {
  const { left, top } = getSlotPosition(layout, index);
  return {
    centerX: left + layout.slotWidth / 2,
    centerY: top + SLOT_PADDING.top + layout.previewSize / 2,
  };
}
