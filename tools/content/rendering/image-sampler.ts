import sharp from 'sharp';
import { Color } from 'three';

const LINEAR_BY_SRGB_BYTE = Float32Array.from(
  { length: 256 },
  (_, byte) => new Color().setScalar(byte / 255).convertSRGBToLinear().r,
);

/** Writes the linear colour at (`u`, `v`) to `target`. `v` is 0 at the top, as in glTF. */
export type ImageSampler = (u: number, v: number, target: Color) => Color;

function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Samples bilinearly and repeats the image in both directions. */
export async function createImageSampler(image: Buffer | string): Promise<ImageSampler> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const lowerColor = new Color();
  const rightColor = new Color();

  function readPixel(x: number, y: number, target: Color): Color {
    const pixel = wrapIndex(y, height) * width + wrapIndex(x, width);
    target.r = LINEAR_BY_SRGB_BYTE[data[pixel * 3]];
    target.g = LINEAR_BY_SRGB_BYTE[data[pixel * 3 + 1]];
    target.b = LINEAR_BY_SRGB_BYTE[data[pixel * 3 + 2]];
    return target;
  }

  return (u, v, target) => {
    const x = u * width - 0.5;
    const y = v * height - 0.5;
    const left = Math.floor(x);
    const top = Math.floor(y);
    readPixel(left, top, target).lerp(readPixel(left + 1, top, rightColor), x - left);
    readPixel(left, top + 1, lowerColor).lerp(readPixel(left + 1, top + 1, rightColor), x - left);
    return target.lerp(lowerColor, y - top);
  };
}
