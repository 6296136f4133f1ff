import { Vector2, Vector3 } from 'three';

import { sampleRange, type Patch, type PatchVertex } from '../mesh/patch';
import { createTubeRow } from '../mesh/tube';
import { sampleNoise } from '../texture/noise';
import { blendLayers, getRamp } from '../texture/paint';
import type { SampleObject } from './sample-object';

const RIB_COUNT = 13;
const ROWS_PER_RIB = 6;
const HALF_ANGLE = 1.02;
const HINGE_Y = -6.5;
/** How far the crest of a rib extends beyond the edge of the fan. */
const RIB_OVERHANG = 0.42;
const FRONT_FRACTIONS = [0, 0.07, 0.2, 0.37, 0.55, 0.72, 0.87, 0.975, 1];
const BACK_FRACTIONS = [0.96, 0.8, 0.6, 0.4, 0.2, 0.07, 0];

// `spread` runs from -1 at the left edge of the fan to 1 at the right edge.

/** 0 in a groove and 1 on the crest of a rib. */
function getRibHeight(spread: number): number {
  return Math.abs(Math.cos((spread * RIB_COUNT * Math.PI) / 2));
}

function getFanLength(spread: number): number {
  return 12.6 * Math.cos(0.9 * spread);
}

/** A closed loop from the hinge along the front to the edge, and back along the inside. */
function createFanRow(spread: number): PatchVertex[] {
  const ribHeight = getRibHeight(spread);
  const createVertex = (fraction: number, side: number): PatchVertex => {
    const distance = fraction * (getFanLength(spread) + RIB_OVERHANG * ribHeight * fraction ** 4);
    const x = distance * Math.sin(spread * HALF_ANGLE);
    const y = distance * Math.cos(spread * HALF_ANGLE) + HINGE_Y;
    const dome = 1.8 * (1 - spread ** 2) * Math.sin(Math.PI * fraction ** 0.75 * 0.94);
    const thickness = fraction > 0 && fraction < 1 ? 0.17 : 0;
    const z = dome + 0.46 * fraction * ribHeight + side * thickness;
    return { position: new Vector3(x, y, z), texturePoint: new Vector2(x, y) };
  };
  return [
    ...FRONT_FRACTIONS.map((fraction) => createVertex(fraction, 1)),
    ...BACK_FRACTIONS.map((fraction) => createVertex(fraction, -1)),
  ];
}

function createFan(): Patch {
  const rows = sampleRange(RIB_COUNT * ROWS_PER_RIB, (fraction) => createFanRow(1 - 2 * fraction));
  const hingeRow = rows[0].map(() => rows[0][0]);
  return [hingeRow, ...rows, hingeRow];
}

/** The flat wings on both sides of the hinge. */
function createAuricles(): Patch {
  const outline = [
    [0, -0.12],
    [2.6, -0.1],
    [2.85, 0.1],
    [2.8, 0.7],
    [2.55, 1.4],
    [2.3, 2],
    [0, 2.1],
  ];
  return outline.map(([radius, height]) =>
    createTubeRow(
      {
        center: new Vector3(0, HINGE_Y + height, 0),
        direction: new Vector2(0, 1),
        radius,
        depthRadius: 0.08 * radius,
      },
      16,
    ),
  );
}

export const scallopShell: SampleObject = {
  sizeCm: 14,
  createPatches: () => [createFan(), createAuricles()],
  paintTexture(point) {
    const spread = Math.atan2(point.x, Math.abs(point.y - HINGE_Y)) / HALF_ANGLE;
    const ribHeight = getRibHeight(spread);
    const fanLength = getFanLength(Math.min(1, Math.abs(spread))) + RIB_OVERHANG * ribHeight;
    const fraction = Math.min(1.05, Math.hypot(point.x, point.y - HINGE_Y) / fanLength);
    const growthPoint = { x: spread * 3, y: fraction * 18 };
    const band = sampleNoise(growthPoint, {
      seed: 37,
      frequency: 2,
      verticalFrequency: 7,
      octaveCount: 4,
    });
    const growthLine = sampleNoise(growthPoint, { seed: 38, frequency: 3, verticalFrequency: 80 });
    return blendLayers(
      0xffe6cc,
      [0xf6a47e, 0.75 * getRamp(fraction, 0.1, 1)],
      [0xe2604a, 0.8 * getRamp(band, -0.05, 0.7)],
      [0xfff3e2, 0.7 * getRamp(band, -0.2, -0.8)],
      [0xb8674c, 0.2 * growthLine],
      [0x96493a, 0.62 * getRamp(ribHeight, 0.6, -0.1) * getRamp(fraction, 0, 0.25)],
    );
  },
};
