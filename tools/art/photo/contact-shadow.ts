import {
  CanvasTexture,
  Float32BufferAttribute,
  SRGBColorSpace,
  type BufferGeometry,
  type Vector3,
} from 'three';

import { getVertices } from './vertices';

const TEXTURE_SIZE_PX = 256;
// Lengths are shares of the figure's size. The closer a part is, the sharper its shadow.
const LAYERS = [
  { maxHeight: 0.06, blur: 0.02, opacity: 0.38 },
  { maxHeight: 0.012, blur: 0.007, opacity: 0.6 },
];

/** Paints the figure's shadow as seen from above, and maps `plinthGeometry` to that texture. */
export function projectContactShadow(
  plinthGeometry: BufferGeometry,
  figurePoints: Vector3[],
  figureSize: number,
): CanvasTexture<OffscreenCanvas> {
  const plinthPoints = getVertices(plinthGeometry);
  const sideLength = 2 * Math.max(...plinthPoints.flatMap(({ x, z }) => [x, z]));
  const uvs = plinthPoints.flatMap(({ x, z }) => [0.5 + x / sideLength, 0.5 - z / sideLength]);
  plinthGeometry.setAttribute('uv', new Float32BufferAttribute(uvs, 2));

  const canvas = new OffscreenCanvas(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  context.translate(TEXTURE_SIZE_PX / 2, TEXTURE_SIZE_PX / 2);

  const pixelsPerCm = TEXTURE_SIZE_PX / sideLength;
  for (const { maxHeight, blur, opacity } of LAYERS) {
    const blurPx = blur * figureSize * pixelsPerCm;
    context.filter = `blur(${blurPx}px)`;
    context.fillStyle = `rgb(20 14 8 / ${opacity})`;
    context.beginPath();
    for (const { x, z } of figurePoints.filter(({ y }) => y < maxHeight * figureSize)) {
      context.rect(x * pixelsPerCm - blurPx / 2, z * pixelsPerCm - blurPx / 2, blurPx, blurPx);
    }
    context.fill();
  }

  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  return texture;
}
