import { createProfile, revolveDisc, revolveWall } from '../mesh/lathe';
import { sampleCells, sampleNoise } from '../texture/noise';
import { blendLayers, getPulse } from '../texture/paint';
import type { SampleObject } from './sample-object';

const SEGMENT_COUNT = 36;
const BASE = createProfile([
  [0, 0.6],
  [1.2, 0.5],
  [2.2, 0.12],
  [2.6, 0],
]);
const WALL = createProfile(
  [
    [2.6, 0],
    [3.4, 0, 0.7],
    [3.4, 8],
    [3.4, 10.6, 1.9],
    [1.4, 13.9, 1.8],
    [1.3, 16.4, 0.15],
    [1.8, 16.55, 0.3],
    [1.8, 18, 0.4],
    [1, 18, 0.3],
    [0.95, 16],
  ],
  4,
);
const NECK_FLOOR = createProfile([
  [0.95, 16],
  [0, 15.8],
]);

export const bottle: SampleObject = {
  sizeCm: 18,
  createPatches: () => [
    revolveDisc(BASE, SEGMENT_COUNT),
    revolveWall(WALL, SEGMENT_COUNT, 1),
    revolveDisc(NECK_FLOOR, SEGMENT_COUNT),
  ],
  paintTexture(point) {
    const streak = sampleNoise(point, {
      seed: 23,
      frequency: 6,
      verticalFrequency: 1,
      octaveCount: 3,
    });
    const bubble = sampleCells(point, { seed: 24, frequency: 18 });
    return blendLayers(
      0x179468,
      [0x0a6247, 0.4 + 0.45 * streak],
      [
        0x7fd9b0,
        bubble.value < 0.3 ? 0.3 * getPulse(bubble.distance, 0.3 * bubble.value, 0.05) : 0,
      ],
    );
  },
};
