import sharp, { type Sharp } from 'sharp';
import { Vector2, type Color } from 'three';

import { TILE_SIZE_CM } from '../mesh/patch';
import type { TexturePainter } from './paint';

const TEXTURE_SIZE_PX = 512;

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
