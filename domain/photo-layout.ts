import type { PhotoRegion } from './content';
import type { Size } from './size';

/** The fraction of a photo's width or height that may be cropped so that it fills its container. */
const MAX_CROP_RATIO = 0.1;
/** The fraction of a vertical crop that is taken from the top. The rest is taken from the plinth. */
const TOP_CROP_RATIO = 0.2;
/** The space around a photo that does not fill its container, as a fraction of the shorter side. */
const MARGIN_RATIO = 0.03;
/** A region is larger than its object, so a leader line ends this far from the centre. */
const LINE_END_TO_RADIUS_RATIO = 0.5;

interface Rectangle extends Size {
  left: number;
  top: number;
}

export interface PhotoRectangle extends Rectangle {
  /** False when the photo leaves part of its container uncovered. */
  isFullBleed: boolean;
}

export interface PhotoCircle {
  x: number;
  y: number;
  radius: number;
}

export interface LeaderLine {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** The space that other views take at the top and bottom edges of the container. */
export interface PhotoInsets {
  top: number;
  bottom: number;
}

/** The largest size with `aspectRatio` that fits into `container`. */
export function getContainedSize(container: Size, aspectRatio: number): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * A photo of about the container's shape fills it. Any other is shown uncropped between `insets`,
 * because a museum's photo may have no spare background. So is one whose `region` would be hidden.
 */
export function getPhotoRectangle(
  container: Size,
  aspectRatio: number,
  insets: PhotoInsets,
  region: PhotoRegion | null = null,
): PhotoRectangle {
  // Half of the status bar lies over the photo's own background, and no cutout over the sculpture.
  const top = insets.top / 2;
  const height = container.height - top;
  const coverWidth = Math.max(container.width, height * aspectRatio);
  const coverHeight = coverWidth / aspectRatio;
  const cover = {
    left: (container.width - coverWidth) / 2,
    top: top - (coverHeight - height) * TOP_CROP_RATIO,
    width: coverWidth,
    height: coverHeight,
    isFullBleed: true,
  };
  const cropRatio = 1 - (container.width * height) / (coverWidth * coverHeight);
  const isRegionHidden =
    region !== null && getRegionCircle(cover, region).y > container.height - insets.bottom;

  return cropRatio > MAX_CROP_RATIO || isRegionHidden
    ? getFramedRectangle(container, aspectRatio, insets)
    : cover;
}

function getFramedRectangle(
  container: Size,
  aspectRatio: number,
  insets: PhotoInsets,
): PhotoRectangle {
  const margin = MARGIN_RATIO * Math.min(container.width, container.height);
  const freeHeight = container.height - insets.top - insets.bottom;
  const size = getContainedSize(
    { width: container.width - 2 * margin, height: Math.max(freeHeight - 2 * margin, 0) },
    aspectRatio,
  );
  return {
    left: (container.width - size.width) / 2,
    top: insets.top + (freeHeight - size.height) / 2,
    ...size,
    isFullBleed: false,
  };
}

/** Converts `region` to the coordinates of the container of `photo`. */
export function getRegionCircle(photo: PhotoRectangle, region: PhotoRegion): PhotoCircle {
  return {
    x: photo.left + region.x * photo.width,
    y: photo.top + region.y * photo.height,
    radius: region.radius * photo.width,
  };
}

/**
 * A line from the pill-shaped `label` into `circle`, vertical wherever the two allow it. Otherwise
 * it starts at the label's left end, so that it crosses the background and not the sculpture.
 */
export function getLeaderLine(label: Rectangle, circle: PhotoCircle): LeaderLine {
  const capRadius = label.height / 2;
  const minX = label.left + capRadius;
  const maxX = label.left + label.width - capRadius;
  const x1 = circle.x >= minX && circle.x <= maxX ? circle.x : minX;
  const y1 = label.top + capRadius;
  const angleRad = Math.atan2(y1 - circle.y, x1 - circle.x);
  const endDistance = circle.radius * LINE_END_TO_RADIUS_RATIO;
  return {
    x1,
    y1,
    x2: circle.x + endDistance * Math.cos(angleRad),
    y2: circle.y + endDistance * Math.sin(angleRad),
  };
}
