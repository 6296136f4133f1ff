import type { ViewStyle } from 'react-native';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

import { EXHIBIT_ELEVATION_RAD } from '@/rendering/three/scene/exhibit-framing';

const HEADING_HEIGHT = 64;
const PORTRAIT_LABEL_HEIGHT = 190;
const HEADING_GAP = 12;
/** Sizes are given for a window whose shorter side has this many points. */
const REFERENCE_SIDE = 390;
const MAX_TEXT_SCALE = 1.6;

const COLUMN_WIDTH_RATIOS = { arch: 0.8, text: 0.86 };
const ARCH_WIDTH_RATIOS = { plinth: 0.86, label: 0.774, figure: 0.9, figureTopMargin: 0.14 };
const WINDOW_HEIGHT_RATIOS = {
  maxArchWidth: 0.82,
  landscapeArchTop: 0.08,
  landscapePlinthTop: 0.86,
};

/** Rectangles are in window points. */
export interface PostcardLayout {
  /** Multiplies font sizes. */
  textScale: number;
  heading: Rect;
  /** Extends to the bottom of the window. */
  arch: Rect;
  /** The top edge of `plinth` passes through the centre of its top face. */
  plinth: Rect;
  /** The figure stands on the centre of the bottom edge of `figure`. */
  figure: Rect;
  /** On the plinth in portrait, and beside the arch in landscape. */
  label: Rect;
}

function createCenteredRect(centerX: number, width: number, top: number, bottom: number): Rect {
  return { x: centerX - width / 2, y: top, width, height: bottom - top };
}

export function getPostcardLayout({ width, height }: Rect, insets: EdgeInsets): PostcardLayout {
  const isLandscape = width > height;
  const textScale = Math.min(Math.min(width, height) / REFERENCE_SIDE, MAX_TEXT_SCALE);
  const safeWidth = width - insets.left - insets.right;
  const safeBottom = height - insets.bottom;
  const columnWidth = isLandscape ? safeWidth / 2 : safeWidth;
  const archCenterX = insets.left + columnWidth / 2;
  const textCenterX = isLandscape ? archCenterX + columnWidth : archCenterX;

  const headingBottom = insets.top + HEADING_HEIGHT * textScale;
  const archTop = isLandscape
    ? insets.top + height * WINDOW_HEIGHT_RATIOS.landscapeArchTop
    : headingBottom + HEADING_GAP * textScale;
  const archWidth = Math.min(
    columnWidth * COLUMN_WIDTH_RATIOS.arch,
    height * WINDOW_HEIGHT_RATIOS.maxArchWidth,
  );
  const plinthWidth = archWidth * ARCH_WIDTH_RATIOS.plinth;
  const topFaceDepth = (plinthWidth / 2) * Math.sin(EXHIBIT_ELEVATION_RAD);
  const plinthTop = isLandscape
    ? height * WINDOW_HEIGHT_RATIOS.landscapePlinthTop
    : safeBottom - PORTRAIT_LABEL_HEIGHT * textScale - topFaceDepth;
  const figureTop = archTop + archWidth * ARCH_WIDTH_RATIOS.figureTopMargin;
  const textWidth = columnWidth * COLUMN_WIDTH_RATIOS.text;
  const labelWidth = isLandscape ? textWidth : archWidth * ARCH_WIDTH_RATIOS.label;
  const labelTop = isLandscape ? headingBottom : plinthTop + topFaceDepth;

  return {
    textScale,
    heading: createCenteredRect(textCenterX, textWidth, insets.top, headingBottom),
    arch: createCenteredRect(archCenterX, archWidth, archTop, height),
    plinth: createCenteredRect(archCenterX, plinthWidth, plinthTop, height),
    figure: createCenteredRect(
      archCenterX,
      archWidth * ARCH_WIDTH_RATIOS.figure,
      figureTop,
      plinthTop,
    ),
    label: createCenteredRect(textCenterX, labelWidth, labelTop, safeBottom),
  };
}

export function getPositionStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
