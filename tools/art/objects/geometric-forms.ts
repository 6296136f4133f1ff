import { Vector2, Vector3 } from 'three';

import { createProfile, revolveDisc, revolveProfile } from '../mesh/lathe';
import { sampleRange } from '../mesh/patch';
import { createSpheroid } from '../mesh/spheroid';
import { createTubeRow } from '../mesh/tube';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getRamp, type TexturePainter } from '../texture/paint';
import { createLacquerPainter } from '../texture/surfaces';
import type { SampleObject } from './sample-object';

function createMetalPainter(
  seed: number,
  hexColor: number,
  tarnishHexColor: number,
): TexturePainter {
  return (point) => {
    const tarnish = sampleNoise(point, { seed, frequency: 6, octaveCount: 6 });
    return blendLayers(hexColor, [tarnishHexColor, getRamp(tarnish, -0.5, 1.5)]);
  };
}

export const sphere: SampleObject = {
  sizeCm: 9,
  createPatches: () => [createSpheroid(new Vector3(4.5, 4.5, 4.5))],
  paintTexture(point) {
    const cloud = sampleNoise(point, { seed: 30, frequency: 5, octaveCount: 5 });
    return blendLayers(
      0x1c5ae0,
      [0x1039ae, 0.6 * getRamp(cloud, -0.2, 1.1)],
      [0x3c86f5, 0.4 * getRamp(cloud, 0, -1.1)],
    );
  },
};

export const cone: SampleObject = {
  sizeCm: 14,
  createPatches() {
    const segmentCount = 56;
    const apex = new Vector2(0, 14);
    const base = createProfile([
      [0, 0],
      [4, 0],
    ]);
    const slope = sampleRange(8, (fraction) =>
      new Vector2(4.2, 0.6).lerp(new Vector2(0.2, 13.75), 1 - (1 - fraction) ** 2),
    );
    const fillet = createProfile(
      [
        [4, 0],
        [4.38, 0, 0.25],
        [4.2, 0.6],
      ],
      3,
    );
    const wall = [...fillet, ...slope.slice(1), new Vector2(0.12, 13.93), apex];
    // The front half unrolls into a circular sector without distortion; the back half mirrors it.
    const getTexturePoint = (rowIndex: number, angle: number): Vector2 => {
      const slant = wall
        .slice(rowIndex + 1)
        .reduce((sum, point, index) => sum + point.distanceTo(wall[rowIndex + index]), 0);
      const sectorAngle = 0.3 * Math.asin(Math.sin(angle));
      return new Vector2(slant * Math.sin(sectorAngle), slant * Math.cos(sectorAngle) - 7);
    };
    return [revolveDisc(base, segmentCount), revolveProfile(wall, segmentCount, getTexturePoint)];
  },
  paintTexture: createLacquerPainter(31, 0xf43d26, 0xd42618),
};

export const ring: SampleObject = {
  sizeCm: 12,
  createPatches: () => [
    sampleRange(60, (fraction) => {
      const x = Math.cos(2 * Math.PI * fraction);
      const y = Math.sin(2 * Math.PI * fraction);
      const center = new Vector3(x, y, 0).multiplyScalar(4.5);
      return createTubeRow({ center, direction: new Vector2(-y, x), radius: 1.5 }, 24);
    }),
  ],
  paintTexture: createMetalPainter(32, 0xe08c52, 0x94502a),
};

export const crescent: SampleObject = {
  sizeCm: 14,
  createPatches() {
    const outerRadius = 7;
    const hornAngle = 2.2;
    return [
      sampleRange(60, (fraction) => {
        const offset = -Math.cos(Math.PI * fraction);
        const angle = hornAngle * offset;
        // The square root term blunts the horns.
        const radius = 1.65 * Math.cos((offset * Math.PI) / 2) + 0.3 * Math.sqrt(1 - offset ** 2);
        const center = new Vector3(Math.sin(angle), -Math.cos(angle), 0).multiplyScalar(
          outerRadius - radius,
        );
        const direction = new Vector2(Math.cos(angle), Math.sin(angle));
        return createTubeRow({ center, direction, radius, depthRadius: 0.78 * radius }, 24);
      }),
    ];
  },
  paintTexture: createMetalPainter(33, 0xffc445, 0xdb8f1c),
};
