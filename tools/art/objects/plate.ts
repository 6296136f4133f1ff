import { Vector2, Vector3 } from 'three';

import { createProfile, revolveDisc } from '../mesh/lathe';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

const SEGMENT_COUNT = 68;
const LEAF_COUNT = 24;
const X_AXIS = new Vector3(1, 0, 0);
const PROFILE = createProfile([
  [0, 0.15],
  [3.5, 0.15],
  [3.7, 0],
  [4.1, 0],
  [4.5, 0.22],
  [5.3, 0.85, 0.3],
  [7.3, 1.22],
  [7.5, 1.38],
  [7.4, 1.5],
  [7.2, 1.53],
  [5.1, 1.2, 0.25],
  [4.3, 0.48, 0.5],
  [3.2, 0.48],
  [0, 0.48],
]);

/** The coverage of the wreath of slanted leaves on the rim. */
function getWreathCoverage(point: Vector2): number {
  const wreathRadius = 6.15;
  const leafSpacing = (2 * Math.PI * wreathRadius) / LEAF_COUNT;
  const leafPoint = new Vector2(
    ((point.angle() * wreathRadius) % leafSpacing) - leafSpacing / 2,
    point.length() - wreathRadius,
  );
  const dotDistance = Math.hypot(Math.abs(leafPoint.x) - leafSpacing / 2, leafPoint.y);
  const { x, y } = leafPoint.rotateAround(new Vector2(), 0.6);
  const leafDistance = Math.abs(y) - 0.22 * (1 - (x / 0.6) ** 2);
  return getRamp(Math.min(leafDistance, dotDistance - 0.1), 0.03, -0.03);
}

export const plate: SampleObject = {
  sizeCm: 15,
  createPatches() {
    const patch = revolveDisc(PROFILE, SEGMENT_COUNT);
    patch.flat().forEach(({ position }) => position.applyAxisAngle(X_AXIS, Math.PI / 2));
    return [patch];
  },
  paintTexture(point) {
    const radius = point.length();
    const cloud = sampleNoise(point, { seed: 25, frequency: 6, octaveCount: 3 });
    return blendLayers(
      0xfaf4e6,
      [0xe9dec6, 0.2 + 0.2 * cloud],
      [0xcbbd9f, 0.4 * getPulse(radius, 4.4, 0.7)],
      [0x2a54b0, getRamp(radius, 6.98, 7.06) + getPulse(radius, 5.4, 0.08)],
      [0x2f5fc0, getWreathCoverage(point) * (0.96 + 0.06 * cloud)],
    );
  },
};
