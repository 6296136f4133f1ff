import type { Size } from '@/domain/size';

export const MAX_ZOOM_SCALE = 4;

/** `x` and `y` are the offset of the photo's centre from the centre of the viewport. */
export type PhotoZoom = {
  scale: number;
  x: number;
  y: number;
};

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

/** Scales by `factor`, within the limits, and keeps the point at `focus` in its position. */
export function scaleZoom(
  zoom: PhotoZoom,
  factor: number,
  focus: { x: number; y: number },
): PhotoZoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * appliedFactor,
    y: focus.y + (zoom.y - focus.y) * appliedFactor,
  };
}

/** Keeps the photo's edges outside the viewport, and centres it on an axis where it fits. */
export function clampZoom({ scale, x, y }: PhotoZoom, photo: Size, viewport: Size): PhotoZoom {
  'worklet';
  const maxX = Math.max(photo.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(photo.height * scale - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
