import { Color, Vector3 } from 'three';

import { getRamp } from '../texture/paint';

const WIDTH_PX = 128;
const HEIGHT_PX = 64;

const LAMPS = [
  { direction: new Vector3(-0.55, 0.6, 0.58).normalize(), intensity: 7 },
  { direction: new Vector3(0.85, 0.35, 0.1).normalize(), intensity: 3 },
  { direction: new Vector3(-0.1, 0.55, -0.8).normalize(), intensity: 4 },
];

/** A gallery with a wooden floor, pale walls and three ceiling lamps. */
function getRadiance(direction: Vector3): Color {
  const lampLight = LAMPS.reduce(
    (sum, lamp) => sum + lamp.intensity * getRamp(direction.angleTo(lamp.direction), 0.42, 0.2),
    0,
  );
  return new Color(0.26, 0.21, 0.16)
    .lerp(new Color(0.6, 0.58, 0.55), getRamp(direction.y, -0.3, 0))
    .lerp(new Color(1, 0.98, 0.95), getRamp(direction.y, 0.4, 0.9))
    .addScalar(lampLight);
}

function encodeRgbe({ r, g, b }: Color): number[] {
  const exponent = Math.floor(Math.log2(Math.max(r, g, b))) + 1;
  return [...[r, g, b].map((value) => Math.floor(value * 2 ** (8 - exponent))), exponent + 128];
}

/** Each channel is one literal run, which the format limits to 128 bytes. */
function encodeScanline(row: number): Buffer {
  const pixels = Array.from({ length: WIDTH_PX }, (_, column) => {
    const polarAngle = (Math.PI * (row + 0.5)) / HEIGHT_PX;
    const azimuth = 1.5 * Math.PI - (2 * Math.PI * (column + 0.5)) / WIDTH_PX;
    return encodeRgbe(getRadiance(new Vector3().setFromSphericalCoords(1, polarAngle, azimuth)));
  });
  const runs = [0, 1, 2, 3].flatMap((channel) => [
    WIDTH_PX,
    ...pixels.map((pixel) => pixel[channel]),
  ]);
  return Buffer.from([2, 2, 0, WIDTH_PX, ...runs]);
}

/** An equirectangular Radiance file, which Viro needs to light metals. */
export function encodeEnvironment(): Buffer {
  const header = `#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n-Y ${HEIGHT_PX} +X ${WIDTH_PX}\n`;
  const scanlines = Array.from({ length: HEIGHT_PX }, (_, row) => encodeScanline(row));
  return Buffer.concat([Buffer.from(header), ...scanlines]);
}
