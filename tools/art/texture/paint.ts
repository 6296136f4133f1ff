import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { Color, MathUtils, Vector2 } from 'three';

import { TILE_SIZE_CM } from '../mesh/patch';

const TEXTURE_SIZE_PX = 512;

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

/** Calls `getColor` for each pixel of a square image, with coordinates from -1 to 1. */
export function rasterizeImage(sizePx: number, getColor: (point: Vector2) => Color): Sharp {
  const pixels = Buffer.alloc(sizePx * sizePx * 3);
  for (let index = 0; index < sizePx * sizePx; index += 1) {
    const point = new Vector2(index % sizePx, Math.floor(index / sizePx));
    point
      .addScalar(0.5)
      .divideScalar(sizePx / 2)
      .subScalar(1);
    pixels.writeUIntBE(getColor(point).getHex(), index * 3, 3);
  }
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } });
}

export function encodeTexture(paintTexture: TexturePainter): Promise<Buffer> {
  return rasterizeImage(TEXTURE_SIZE_PX, (point) =>
    paintTexture(point.multiplyScalar(TILE_SIZE_CM / 2)),
  )
    .jpeg({ quality: 84, trellisQuantisation: true })
    .toBuffer();
}
