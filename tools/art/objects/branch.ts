import { CatmullRomCurve3, MathUtils, Vector2, Vector3, type Vector3Tuple } from 'three';

import { sampleRange, type Patch, type PatchVertex } from '../mesh/patch';
import { createTubeRow } from '../mesh/tube';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

interface Limb {
  path: CatmullRomCurve3;
  baseRadius: number;
  tipRadius: number;
  /** The centre of the texture column that holds this limb. */
  textureX: number;
}

const TEXTURE_COLUMN_WIDTH = 5;
/** Fits the longest limb and both of its cut faces into one tile. */
const TEXTURE_LENGTH_SCALE = 0.92;
const RELIEF_RATIO = 0.12;
const RELIEF_NOISE = { seed: 34, frequency: 12, verticalFrequency: 8, octaveCount: 2 };
const SEGMENT_COUNT = 12;
const ROWS_PER_CM = 2.4;

function createPath(...points: Vector3Tuple[]): CatmullRomCurve3 {
  return new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
}

const LIMBS: Limb[] = [
  {
    path: createPath(
      [0, -9, 0],
      [0.25, -5.5, 0.1],
      [-0.1, -1.8, 0],
      [-2, 1.8, -0.2],
      [-2.7, 5.4, 0.2],
      [-4.2, 8.8, 0],
    ),
    baseRadius: 1.1,
    tipRadius: 0.62,
    textureX: -7.5,
  },
  {
    path: createPath(
      [0.15, -3.6, 0],
      [0.6, -1.3, 0.05],
      [2.3, 1.6, 0.3],
      [3, 5.2, 0],
      [4.3, 8.8, 0],
    ),
    baseRadius: 0.84,
    tipRadius: 0.55,
    textureX: -2.5,
  },
  {
    path: createPath([2.2, 1.4, 0.3], [3.8, 2.7, 0.6], [5.9, 3.7, 0.9]),
    baseRadius: 0.52,
    tipRadius: 0.36,
    textureX: 2.5,
  },
  {
    path: createPath([0.2, -6.2, 0.1], [-0.7, -5.3, 0.4], [-1.5, -4.4, 0.6]),
    baseRadius: 0.62,
    tipRadius: 0.42,
    textureX: 7.5,
  },
];

function createLimb({ path, baseRadius, tipRadius, textureX }: Limb): Patch {
  const length = path.getLength();
  /** `radiusScale` below 1 gives a row on the cut face at either end. */
  const createRow = (fraction: number, radiusScale = 1): PatchVertex[] => {
    const tangent = path.getTangentAt(fraction);
    const fullRadius = MathUtils.lerp(baseRadius, tipRadius, fraction);
    const faceOffset = Math.sign(fraction - 0.5) * (1 - radiusScale) * fullRadius;
    const center = path.getPointAt(fraction).addScaledVector(tangent, 0.12 * Math.sign(faceOffset));
    const textureY = TEXTURE_LENGTH_SCALE * ((fraction - 0.5) * length + faceOffset);
    const row = createTubeRow(
      {
        center,
        direction: new Vector2(tangent.x, tangent.y).normalize(),
        radius: fullRadius * radiusScale,
        textureCenter: new Vector2(textureX, textureY),
        textureDirection: new Vector2(0, 1),
      },
      SEGMENT_COUNT,
    );
    for (const { position, texturePoint } of row) {
      position.lerp(center, RELIEF_RATIO * sampleNoise(texturePoint, RELIEF_NOISE));
    }
    return row;
  };
  return [
    createRow(0, 0),
    createRow(0, 0.82),
    ...sampleRange(Math.round(length * ROWS_PER_CM), createRow),
    createRow(1, 0.82),
    createRow(1, 0),
  ];
}

export const branch: SampleObject = {
  sizeCm: 18,
  createPatches: () => LIMBS.map(createLimb),
  paintTexture(point) {
    const { path } = LIMBS[Math.floor(point.x / TEXTURE_COLUMN_WIDTH + LIMBS.length / 2)];
    const cutDistance = Math.abs(point.y) - (TEXTURE_LENGTH_SCALE * path.getLength()) / 2;
    const bark = sampleNoise(point, {
      seed: 35,
      frequency: 36,
      verticalFrequency: 7,
      octaveCount: 3,
    });
    const lichen = sampleNoise(point, { seed: 36, frequency: 9, octaveCount: 5 });
    return blendLayers(
      0x8b5a31,
      [0xb48550, 0.7 * getRamp(bark, 0.1, 1)],
      [0x452812, 0.7 * getPulse(bark, -0.15, 0.25)],
      [0xa9b07a, 0.6 * getRamp(lichen, 0.65, 0.9)],
      [0xedcc94, getRamp(cutDistance, 0.02, 0.1)],
    );
  },
};
