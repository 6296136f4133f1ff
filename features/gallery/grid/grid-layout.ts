import { MathUtils } from 'three';

import { MAX_FONT_SCALE, textStyles } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { OBJECT_COUNT } from '@/domain/content';

/** The divisors of `OBJECT_COUNT` above the minimum of two, so that the last row is full. */
const COLUMN_COUNTS = [6, 4, 3];
/** The width that a label needs at font scale 1. Every phone has three until the text grows. */
const MIN_COLUMN_WIDTH = 82;
const GAP_TO_GRID_WIDTH_RATIO = 0.025;
const LABEL_LINE_COUNT = 2;
const PREVIEW_TO_SLOT_WIDTH_RATIO = 0.6;
/** Fits a word of about 13 letters into a slot. */
const FONT_SIZE_TO_SLOT_WIDTH_RATIO = 0.112;
const NAME_FONT_SIZE_RANGE = [11, 15] as const;

export const SLOT_PADDING = { top: spacing.sm, bottom: spacing.xs } as const;

const GRID_LIMITS = {
  portrait: { maxColumnCount: 3, maxPreviewSize: 160 },
  landscapeTablet: { maxColumnCount: 4, maxPreviewSize: 120 },
  landscapePhone: { maxColumnCount: 6, maxPreviewSize: 120 },
};

/** Points. A slot holds a square preview above a label of two lines. */
export interface GridLayout {
  columnCount: number;
  gap: number;
  slotWidth: number;
  slotHeight: number;
  previewSize: number;
  /** Before the system's font scale is applied. */
  nameFontSize: number;
  height: number;
}

export function getGridLayout(
  width: number,
  fontScale: number,
  screenShape: keyof typeof GRID_LIMITS,
): GridLayout {
  const { maxColumnCount, maxPreviewSize } = GRID_LIMITS[screenShape];
  const textScale = MathUtils.clamp(fontScale, 1, MAX_FONT_SCALE);
  const columnCount =
    COLUMN_COUNTS.find(
      (count) => count <= maxColumnCount && width / count >= MIN_COLUMN_WIDTH * textScale,
    ) ?? 2;
  const rowCount = OBJECT_COUNT / columnCount;
  const gap = Math.min(Math.round(width * GAP_TO_GRID_WIDTH_RATIO), spacing.md);
  const slotWidth = (width - gap * (columnCount - 1)) / columnCount;
  const previewSize = Math.min(Math.round(slotWidth * PREVIEW_TO_SLOT_WIDTH_RATIO), maxPreviewSize);
  const nameFontSize = MathUtils.clamp(
    (slotWidth * FONT_SIZE_TO_SLOT_WIDTH_RATIO) / textScale,
    ...NAME_FONT_SIZE_RANGE,
  );
  const labelHeight = LABEL_LINE_COUNT * textStyles.captionStrong.lineHeight * textScale;
  const slotHeight = SLOT_PADDING.top + previewSize + labelHeight + SLOT_PADDING.bottom;
  const height = rowCount * (slotHeight + gap) - gap;
  return { columnCount, gap, slotWidth, slotHeight, previewSize, nameFontSize, height };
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
