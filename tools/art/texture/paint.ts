import { Color, MathUtils, type Vector2 } from 'three';

/** `point` is in centimetres from the centre of the tile, with Y running down the image. */
export type TexturePainter = (point: Vector2) => Color;

type ColorLayer = [hexColor: number, opacity: number];

/** Composites `layers` in order over `baseHexColor`. Opacities are clamped to [0, 1]. */
export function blendLayers(baseHexColor: number, ...layers: ColorLayer[]): Color {
  return layers.reduce(
    (color, [hexColor, opacity]) => color.lerp(new Color(hexColor), MathUtils.clamp(opacity, 0, 1)),
    new Color(baseHexColor),
  );
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function getRamp(value: number, start: number, end: number): number {
  return MathUtils.smoothstep((value - start) / (end - start), 0, 1);
}

/** 1 at `center`, falling smoothly to 0 at a distance of `halfWidth`. */
export function getPulse(value: number, center: number, halfWidth: number): number {
  return getRamp(Math.abs(value - center), halfWidth, 0);
}
