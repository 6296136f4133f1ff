import type { ImageSize } from '../markers/gray-image';

/** All lengths in this directory are in PDF points unless named otherwise. */
export const POINTS_PER_MM = 72 / 25.4;

export const PAGE_WIDTH = 210 * POINTS_PER_MM;

/** The part of an A4 page that plaques may fill. Crop marks and the scale bar lie outside it. */
export const PLAQUE_AREA = {
  top: 14 * POINTS_PER_MM,
  width: 190 * POINTS_PER_MM,
  height: 254 * POINTS_PER_MM,
};

/** Holds the titles, the code and the instruction. */
export const CAPTION_HEIGHT = 64 * POINTS_PER_MM;

const MIN_CAPTION_WIDTH = 130 * POINTS_PER_MM;
// Matches a plaque with a marker of the default width.
const CODE_ONLY_CAPTION_WIDTH = 150 * POINTS_PER_MM;
const PADDING = 10 * POINTS_PER_MM;
const MIN_PADDING = 5 * POINTS_PER_MM;

export interface Size {
  width: number;
  height: number;
}

export interface PlaqueSize extends Size {
  padding: number;
}

/** Rounded down to a millimetre. */
export function getMaxMarkerWidthCm({ widthPx, heightPx }: ImageSize): number {
  const maxWidthMm = Math.round((PLAQUE_AREA.width - 2 * MIN_PADDING) / POINTS_PER_MM);
  const maxHeightMm = Math.round((PLAQUE_AREA.height - CAPTION_HEIGHT - PADDING) / POINTS_PER_MM);
  return Math.floor(Math.min(maxWidthMm, (maxHeightMm * widthPx) / heightPx)) / 10;
}

export function getPlaqueSize(marker: Size | null): PlaqueSize {
  const contentWidth = marker ? Math.max(marker.width, MIN_CAPTION_WIDTH) : CODE_ONLY_CAPTION_WIDTH;
  const padding = Math.min(PADDING, (PLAQUE_AREA.width - contentWidth) / 2);
  return {
    width: contentWidth + 2 * padding,
    height: CAPTION_HEIGHT + (marker ? padding + marker.height : 0),
    padding,
  };
}
