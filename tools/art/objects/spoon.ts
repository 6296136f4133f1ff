import { MathUtils, Vector2, Vector3 } from 'three';

import { sampleRange, type PatchVertex } from '../mesh/patch';
import { createTubeRow } from '../mesh/tube';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

const HALF_LENGTH = 9;
const BOWL = { centerY: 5.7, halfWidth: 2.3, halfLength: 3.3, depth: 1.05 };
const HANDLE_END_LENGTH = 1.5;

/** 0 at the centre of the bowl and 1 on its rim. */
function getBowlRadius(x: number, y: number): number {
  return Math.hypot(x / BOWL.halfWidth, (y - BOWL.centerY) / BOWL.halfLength);
}

function getHalfWidth(y: number): number {
  const bowl = BOWL.halfWidth * Math.sqrt(Math.max(0, 1 - getBowlRadius(0, y) ** 2));
  const endFraction = Math.max(0, 1 - (y + HALF_LENGTH) / HANDLE_END_LENGTH);
  const taper = MathUtils.lerp(0.36, 1.08, getRamp(y, 1.5, -HALF_LENGTH));
  const handle =
    taper * Math.sqrt(1 - endFraction ** 2) * getRamp(y, 6, 4) + 0.4 * getPulse(y, 3, 1.6);
  // A 4-norm is a maximum that rounds the corner between bowl and handle.
  return (bowl ** 4 + handle ** 4) ** 0.25;
}

function createRow(y: number): PatchVertex[] {
  const radius = getHalfWidth(y);
  const row = createTubeRow(
    {
      center: new Vector3(0, y, 0.35 * getPulse(y, 0, 3.4) - 0.5 * getPulse(y, -7.5, 7.5)),
      direction: new Vector2(0, 1),
      radius,
      depthRadius: Math.min(0.6 * radius, MathUtils.lerp(0.28, 0.14, getRamp(y, 1.5, 3.5))),
    },
    20,
  );
  for (const { position } of row) {
    position.z -= BOWL.depth * Math.max(0, 1 - getBowlRadius(position.x, y) ** 2);
  }
  return row;
}

export const spoon: SampleObject = {
  sizeCm: 18,
  createPatches() {
    const neckY = BOWL.centerY - BOWL.halfLength;
    // The ramp concentrates rows at both ends and at the neck, where the outline bends most.
    const sampleHeights = (stepCount: number, start: number, end: number): number[] =>
      sampleRange(stepCount, (fraction) => MathUtils.lerp(start, end, getRamp(fraction, 0, 1)));
    const heights = [
      ...sampleHeights(34, -HALF_LENGTH, neckY),
      ...sampleHeights(28, neckY, HALF_LENGTH).slice(1),
    ];
    return [heights.map(createRow)];
  },
  paintTexture(point) {
    const tarnish = sampleNoise(point, { seed: 26, frequency: 8, octaveCount: 4 });
    const engravedHalfWidth = point.y > -8.6 ? 0.62 * getHalfWidth(point.y - 0.4) : -1;
    const engraving =
      getPulse(Math.abs(point.x), engravedHalfWidth, 0.08) * getRamp(point.y, 0.5, -2);
    return blendLayers(0xe6e8ec, [0xb9b7b2, 0.2 + 0.25 * tarnish], [0x66666c, 0.7 * engraving]);
  },
};
