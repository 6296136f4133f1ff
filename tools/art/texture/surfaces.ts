import type { Color, Vector2 } from 'three';

import { TILE_SIZE_CM } from '../mesh/patch';
import { sampleCells, sampleNoise } from './noise';
import { blendLayers, getRamp, type TexturePainter } from './paint';

function paintBronze(point: Vector2): Color {
  const tarnish = sampleNoise(point, { seed: 1, frequency: 4, octaveCount: 6 });
  const pit = sampleCells(point, { seed: 2, frequency: 46 });
  return blendLayers(
    0xb27838,
    [0xd39c55, 0.7 * getRamp(tarnish, 0, -1)],
    [0x5c3c1e, 0.7 * getRamp(tarnish, 0, 1.1)],
    [0x46301c, pit.value < 0.16 ? 0.55 * getRamp(pit.distance, 0.24, 0.06) : 0],
  );
}

function paintPatina(point: Vector2): Color {
  const crust = sampleNoise(point, { seed: 3, frequency: 8, octaveCount: 6 });
  const streak = sampleNoise(point, {
    seed: 4,
    frequency: 12,
    verticalFrequency: 3,
    octaveCount: 5,
  });
  return blendLayers(
    0x509f8c,
    [0x93d2b9, 0.55 * getRamp(streak - crust, 0, 1.5)],
    [0x2a7060, 0.6 * getRamp(crust, 0, 0.8)],
    [0x54472c, 0.7 * getRamp(crust, 0.7, 1.15)],
  );
}

function paintGold(point: Vector2): Color {
  const dent = sampleCells(point, { seed: 5, frequency: 22 });
  const cloud = sampleNoise(point, { seed: 6, frequency: 5, octaveCount: 4 });
  return blendLayers(
    0xffc247,
    [0xffd574, 0.35 * dent.value],
    [0xdb8f1c, 0.3 * dent.distance ** 2 + 0.2 * cloud],
  );
}

function paintSteel(point: Vector2): Color {
  const scratch = sampleNoise(point, {
    seed: 7,
    frequency: 4,
    verticalFrequency: 90,
    octaveCount: 2,
  });
  const cloud = sampleNoise(point, { seed: 8, frequency: 3, octaveCount: 3 });
  return blendLayers(0xd3d9e0, [0x98a1ad, 0.35 + 0.2 * scratch + 0.2 * cloud]);
}

function paintPlaster(point: Vector2): Color {
  const sampleHeight = (offset: number): number =>
    getRamp(
      sampleNoise(point.clone().addScalar(offset), { seed: 9, frequency: 6, octaveCount: 5 }),
      -0.3,
      0.5,
    );
  const height = sampleHeight(0);
  const pore = sampleCells(point, { seed: 10, frequency: 40 });
  return blendLayers(
    0xf1ebde,
    [0xcfc4ae, 0.22 - 0.12 * height + 0.55 * (height - sampleHeight(0.06))],
    [0xb0a48e, pore.value < 0.12 ? 0.6 * getRamp(pore.distance, 0.18, 0.05) : 0],
  );
}

const GRANITE_MINERALS = [
  0x45464b, 0x88898f, 0x9a9ba0, 0xa4a4a8, 0xacabad, 0xb5b4b5, 0xc0b5b0, 0xdddbd7,
];

function paintGranite(point: Vector2): Color {
  const warpedPoint = {
    x: point.x + 0.1 * sampleNoise(point, { seed: 11, frequency: 90 }),
    y: point.y + 0.1 * sampleNoise(point, { seed: 12, frequency: 90 }),
  };
  const crystal = sampleCells(warpedPoint, { seed: 13, frequency: 84 });
  const cloud = sampleNoise(point, { seed: 14, frequency: 9, octaveCount: 2 });
  return blendLayers(GRANITE_MINERALS[Math.floor(crystal.value * GRANITE_MINERALS.length)], [
    0x7e7f85,
    0.2 + 0.25 * cloud,
  ]);
}

function paintWood(point: Vector2): Color {
  const warp = sampleNoise(point, { seed: 15, frequency: 3, verticalFrequency: 1, octaveCount: 2 });
  const ringPosition = (14 * point.x) / TILE_SIZE_CM + 2 * warp;
  const ringPhase = ringPosition - Math.floor(ringPosition);
  const fiber = sampleNoise(point, {
    seed: 16,
    frequency: 100,
    verticalFrequency: 7,
    octaveCount: 2,
  });
  return blendLayers(
    0xc48d52,
    [0xa26834, 0.4 + 0.5 * warp],
    [0x74431f, 0.65 * getRamp(ringPhase, 0.25, 0.88) * getRamp(ringPhase, 1, 0.88)],
    [0x5f3718, 0.35 * getRamp(fiber, 0, 0.9)],
  );
}

/** Brushed lacquer in `hexColor`, with `strokeHexColor` where the coat is thicker. */
export function createLacquerPainter(
  seed: number,
  hexColor: number,
  strokeHexColor: number,
): TexturePainter {
  return (point) => {
    const stroke = sampleNoise(point, {
      seed,
      frequency: 14,
      verticalFrequency: 3,
      octaveCount: 4,
    });
    return blendLayers(hexColor, [strokeHexColor, 0.3 + 0.25 * stroke]);
  };
}

/** By the `id` in content/source/surfaces.csv. */
export const SURFACE_PAINTERS = {
  bronze: paintBronze,
  patina: paintPatina,
  gold: paintGold,
  steel: paintSteel,
  plaster: paintPlaster,
  granite: paintGranite,
  wood: paintWood,
  blue: createLacquerPainter(17, 0x2160e0, 0x1240b0),
  red: createLacquerPainter(18, 0xe62b22, 0xb81616),
  black: createLacquerPainter(41, 0x232327, 0x141417),
  yellow: createLacquerPainter(42, 0xffdc26, 0xf5c20f),
  green: createLacquerPainter(43, 0x46b638, 0x2a9229),
  pink: createLacquerPainter(44, 0xff8cba, 0xf0679f),
} satisfies Record<string, TexturePainter>;
