import { Vector3 } from 'three';

import { createSpheroid } from '../mesh/spheroid';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

function getRelief({ x, y, z }: Vector3): number {
  return (
    1 +
    0.05 * Math.sin(2.6 * x + 2.2 * y + 0.6) +
    0.035 * Math.sin(3.6 * y - 2.8 * x + 1.5 * z + 2.4) +
    0.03 * Math.sin(3.8 * z + 2.4 * x - 1)
  );
}

export const pebble: SampleObject = {
  sizeCm: 14,
  createPatches: () => [createSpheroid(new Vector3(7, 4.7, 4.2), getRelief)],
  paintTexture(point) {
    const cloud = sampleNoise(point, { seed: 27, frequency: 4, octaveCount: 5 });
    const grain = sampleNoise(point, { seed: 28, frequency: 64, octaveCount: 2 });
    // The veins follow one period of a sine, so that they continue across the tile's border.
    const veinOffset =
      point.x + 1.6 * Math.sin((point.y * Math.PI) / 10) + 0.16 * cloud + 0.06 * grain;
    return blendLayers(
      0x9297a0,
      [0x666b76, 0.35 + 0.45 * cloud],
      [0xc2c4c8, 0.4 * getRamp(grain, 0.2, 1)],
      [0x33363d, 0.45 * getRamp(grain, -0.2, -1)],
      [0xeeeae0, 0.85 * getRamp(Math.abs(veinOffset - 2.2), 0.32, 0.16)],
      [0xe2ded6, 0.6 * getPulse(veinOffset + 0.25 * cloud, 3.3, 0.11)],
    );
  },
};
