import type { ViewStyle } from 'react-native';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

import { EXHIBIT_ELEVATION_RAD } from '@/rendering/three/scene/exhibit-framing';

const HEADING_HEIGHT = 64;
const PORTRAIT_LABEL_HEIGHT = 190;
const MAX_ARCH_ASPECT_RATIO = 0.82;
/** Sizes are given for a window whose shorter side has this many points. */
const REFERENCE_SIDE = 390;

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
  const textScale = Math.min(Math.min(width, height) / REFERENCE_SIDE, 1.6);
  const safeWidth = width - insets.left - insets.right;
  const safeBottom = height - insets.bottom;
  const columnWidth = isLandscape ? safeWidth / 2 : safeWidth;
  const archCenterX = insets.left + columnWidth / 2;
  const textCenterX = isLandscape ? archCenterX + columnWidth : archCenterX;

  const headingBottom = insets.top + HEADING_HEIGHT * textScale;
  const archTop = isLandscape ? insets.top + height * 0.08 : headingBottom + 12 * textScale;
  const archWidth = Math.min(columnWidth * 0.8, height * MAX_ARCH_ASPECT_RATIO);
  const plinthWidth = archWidth * 0.86;
  const topFaceDepth = (plinthWidth / 2) * Math.sin(EXHIBIT_ELEVATION_RAD);
  const plinthTop = isLandscape
    ? height * 0.86
    : safeBottom - PORTRAIT_LABEL_HEIGHT * textScale - topFaceDepth;

  return {
    textScale,
    heading: createCenteredRect(textCenterX, columnWidth * 0.86, insets.top, headingBottom),
    arch: createCenteredRect(archCenterX, archWidth, archTop, height),
    plinth: createCenteredRect(archCenterX, plinthWidth, plinthTop, height),
    figure: createCenteredRect(archCenterX, archWidth * 0.9, archTop + archWidth * 0.14, plinthTop),
    label: isLandscape
      ? createCenteredRect(textCenterX, columnWidth * 0.86, headingBottom, safeBottom)
      : createCenteredRect(textCenterX, plinthWidth * 0.9, plinthTop + topFaceDepth, safeBottom),
  };
}

export function getPositionStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
