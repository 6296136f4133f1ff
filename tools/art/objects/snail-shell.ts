import { Vector2, Vector3 } from 'three';

import { sampleRange, TILE_SIZE_CM, type PatchVertex } from '../mesh/patch';
import { createTubeRow } from '../mesh/tube';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getPulse, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

// The shell is a cone wound along a logarithmic spiral. `growth` is 0 at its apex and 1 at its lip.
const GROWTH_PER_RADIAN = Math.log(2.05) / (2 * Math.PI);
const SPIRAL_RADIUS = 4.2;
const TUBE_RADIUS = 2.2;
const SPIRE_HEIGHT = 2.9;
const LIP_ANGLE = -2.3;
const SPIRAL_LENGTH = SPIRAL_RADIUS / GROWTH_PER_RADIAN;

// Unrolled, the cone is longer than a tile. It is slanted so that its second pass misses its first.
const TEXTURE_APEX = new Vector2(-8.5, -9.5);
const TEXTURE_DIRECTION = new Vector2(0.36, 0.93).normalize();

/** The constant term thickens the first whorls until they fill the centre. */
function getTubeRadius(growth: number): number {
  return TUBE_RADIUS * growth + 0.16 * (1 - growth);
}

function createRow(growth: number, radiusScale = 1, textureGrowth = growth): PatchVertex[] {
  const angle = LIP_ANGLE + Math.log(growth) / GROWTH_PER_RADIAN;
  const radial = new Vector2(Math.cos(angle), Math.sin(angle));
  const direction = new Vector2(-radial.y, radial.x);
  const { x, y } = radial.multiplyScalar(SPIRAL_RADIUS * growth);
  const center = new Vector3(x, y, SPIRE_HEIGHT * (1 - growth));
  const row = createTubeRow(
    {
      center,
      direction,
      radius: getTubeRadius(growth) * radiusScale,
      textureCenter: TEXTURE_APEX.clone().addScaledVector(
        TEXTURE_DIRECTION,
        SPIRAL_LENGTH * textureGrowth,
      ),
      textureDirection: TEXTURE_DIRECTION,
    },
    16,
  );
  // Shearing the last rows turns the opening toward the viewer.
  for (const { position } of row) {
    const shear = 0.55 * getRamp(growth, 0.8, 1) * (center.z - position.z);
    position.addScaledVector(new Vector3(direction.x, direction.y, 0), shear);
  }
  return row;
}

/** Inverts the texture mapping. `latitude` is 0 on the front of a whorl and ±π/2 at its sides. */
function getShellCoordinates(point: Vector2): { growth: number; latitude: number } {
  const [firstPass, secondPass] = [0, TILE_SIZE_CM].map((tileOffset) => {
    const offset = new Vector2(point.x, point.y + tileOffset).sub(TEXTURE_APEX);
    return { along: offset.dot(TEXTURE_DIRECTION), across: offset.cross(TEXTURE_DIRECTION) };
  });
  const { along, across } =
    Math.abs(firstPass.across) + 1 < Math.abs(secondPass.across) ? firstPass : secondPass;
  const growth = Math.max(0.01, along / SPIRAL_LENGTH);
  return { growth, latitude: across / getTubeRadius(growth) };
}

export const snailShell: SampleObject = {
  sizeCm: 11,
  createPatches: () => [
    [
      createRow(0.034, 0),
      ...sampleRange(86, (fraction) => createRow((0.435 + 0.557 * fraction) ** 4)),
      createRow(0.992, 1.06),
      createRow(1, 1.03),
      createRow(0.998, 0.92, 1.007),
      createRow(0.96, 0.76, 1.045),
      createRow(0.92, 0.5, 1.08),
      createRow(0.9, 0, 1.11),
    ],
  ],
  paintTexture(point) {
    const { growth, latitude } = getShellCoordinates(point);
    const shellPoint = {
      x: 5 * Math.log(growth) + 0.05 * latitude,
      y: Math.max(-2, Math.min(2, latitude)),
    };
    const flame = sampleNoise(shellPoint, {
      seed: 39,
      frequency: 70,
      verticalFrequency: 6,
      octaveCount: 2,
    });
    const growthLine = sampleNoise(shellPoint, { seed: 40, frequency: 420, verticalFrequency: 2 });
    return blendLayers(
      0xf2cd8c,
      [0xc98738, 0.75 * getRamp(flame, -0.3, 0.8)],
      [0x6f3716, (0.9 + 0.2 * flame) * getRamp(Math.abs(latitude - 0.3), 0.2, 0.1)],
      [0x8a4a1e, 0.8 * getPulse(latitude, 0.85, 0.12)],
      [0xfff0d0, 0.7 * getPulse(latitude, 0.03, 0.13)],
      [0x8a5526, 0.3 * growthLine],
      [0x4f2810, 0.85 * getRamp(latitude, -0.25, -0.95)],
      [0xfff2dc, getRamp(growth, 0.975, 0.992)],
      [0x5a2c16, getRamp(growth, 1, 1.03)],
    );
  },
};
