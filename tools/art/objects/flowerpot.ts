import { createProfile, revolveDisc, revolveWall } from '../mesh/lathe';
import { sampleCells, sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

const SEGMENT_COUNT = 48;
const BASE = createProfile([
  [0, 0.25],
  [3.9, 0.25],
  [4.2, 0],
  [4.6, 0],
]);
const OUTER_WALL = createProfile([
  [4.6, 0],
  [4.85, 0, 0.2],
  [5.5, 3.6],
  [6.15, 7.2],
  [6.8, 10.8, 0.08],
  [7.3, 10.8, 0.2],
  [7.55, 14, 0.3],
  [6.7, 14, 0.25],
  [6.65, 13.6],
]);
const INNER_WALL = createProfile([
  [6.65, 13.6],
  [6.25, 11.45],
  [5.88, 9.4],
  [5.52, 7.45],
  [5.18, 5.6],
  [4.86, 3.85],
  [4.56, 2.2],
  [4.3, 0.9],
]);
const FLOOR = createProfile([
  [4.3, 0.9],
  [4.1, 0.8],
  [0, 0.8],
]);

// Texture rows, in centimetres. The inner wall alternates between the two INNER_ROWS, which
// enclose a shaded band.
const DISC_CENTER_ROW = -4.5;
const COLLAR_ROW = 2.4;
const RIM_ROW = 6;
const INNER_ROWS = [7.3, 9.6];

export const flowerpot: SampleObject = {
  sizeCm: 15,
  createPatches() {
    const wall = revolveWall([...OUTER_WALL, ...INNER_WALL.slice(1)], SEGMENT_COUNT, 2);
    wall.slice(OUTER_WALL.length).forEach((row, index) => {
      row.forEach(({ texturePoint }) => texturePoint.setY(INNER_ROWS[(index + 1) % 2]));
    });
    const discs = [BASE, FLOOR].map((profile) => revolveDisc(profile, SEGMENT_COUNT));
    discs
      .flat(2)
      .forEach(({ texturePoint }) => texturePoint.setY(texturePoint.y + DISC_CENTER_ROW));
    return [wall, ...discs];
  },
  paintTexture(point) {
    const cloud = sampleNoise(point, {
      seed: 20,
      frequency: 3,
      verticalFrequency: 5,
      octaveCount: 6,
    });
    const groove = sampleNoise(point, {
      seed: 21,
      frequency: 2,
      verticalFrequency: 50,
      octaveCount: 2,
    });
    const grit = sampleCells(point, { seed: 22, frequency: 60 });
    const collarShadow =
      getRamp(point.y, COLLAR_ROW - 1.5, COLLAR_ROW) *
      getRamp(point.y, COLLAR_ROW + 0.5, COLLAR_ROW + 0.2);
    return blendLayers(
      0xe67a44,
      [0xbd5429, 0.3 - 0.4 * cloud + 0.2 * groove],
      [0xf0b995, 0.3 * getRamp(cloud, 0.1, 1.2)],
      [0xf3d0b0, grit.value < 0.12 ? 0.3 * getRamp(grit.distance, 0.22, 0.05) : 0],
      [0xf09a66, 0.5 * getPulse(point.y, RIM_ROW, 0.8)],
      [0x6e2a12, 0.7 * collarShadow],
      [0x7c3216, 0.68 * getRamp(point.y, RIM_ROW + 0.3, INNER_ROWS[0])],
    );
  },
};
