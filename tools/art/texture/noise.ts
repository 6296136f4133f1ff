import { MathUtils, type Vector2Like } from 'three';

import { TILE_SIZE_CM } from '../mesh/patch';

// Every function here is seeded and repeats every TILE_SIZE_CM in both directions.

const { smootherstep } = MathUtils;

/** Returns a pseudo-random value in [0, 1) for a triple of integers. */
function hashIntegers(seed: number, first: number, second = 0): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(first + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) ^ Math.imul(second + 1, 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function getCellIndex(column: number, row: number, columnCount: number, rowCount: number): number {
  const wrappedColumn = column - columnCount * Math.floor(column / columnCount);
  const wrappedRow = row - rowCount * Math.floor(row / rowCount);
  return wrappedRow * columnCount + wrappedColumn;
}

function sampleGradientNoise(
  point: Vector2Like,
  seed: number,
  columnCount: number,
  rowCount: number,
): number {
  // The offsets keep the lattices of different octaves from lining up.
  const x = (point.x / TILE_SIZE_CM) * columnCount + hashIntegers(seed, 0);
  const y = (point.y / TILE_SIZE_CM) * rowCount + hashIntegers(seed, 1);
  const left = Math.floor(x);
  const top = Math.floor(y);
  let sum = 0;
  for (let row = top; row <= top + 1; row += 1) {
    for (let column = left; column <= left + 1; column += 1) {
      const cornerIndex = getCellIndex(column, row, columnCount, rowCount);
      const slopeX = 2.4 * (hashIntegers(seed, cornerIndex, 0) - 0.5);
      const slopeY = 2.4 * (hashIntegers(seed, cornerIndex, 1) - 0.5);
      const weight =
        smootherstep(1 - Math.abs(x - column), 0, 1) * smootherstep(1 - Math.abs(y - row), 0, 1);
      sum += weight * (slopeX * (x - column) + slopeY * (y - row));
    }
  }
  return sum;
}

interface NoiseOptions {
  seed: number;
  /** Features per tile; an integer. */
  frequency: number;
  /** Defaults to `frequency`. A lower value gives vertical streaks. */
  verticalFrequency?: number;
  octaveCount?: number;
}

/** Fractal gradient noise, mostly within [-1, 1]. */
export function sampleNoise(point: Vector2Like, options: NoiseOptions): number {
  const { seed, frequency, verticalFrequency = frequency, octaveCount = 1 } = options;
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const scale = 2 ** octave;
    sum +=
      0.62 ** octave *
      sampleGradientNoise(point, seed * 16 + octave, frequency * scale, verticalFrequency * scale);
  }
  return 1.5 * sum;
}

interface CellSample {
  /** The distance to the centre of the cell, in cell widths. */
  distance: number;
  /** A value in [0, 1) that is constant within the cell. */
  value: number;
}

/** Voronoi noise with `frequency` cells per tile. */
export function sampleCells(
  point: Vector2Like,
  { seed, frequency }: Pick<NoiseOptions, 'seed' | 'frequency'>,
): CellSample {
  const x = (point.x / TILE_SIZE_CM) * frequency;
  const y = (point.y / TILE_SIZE_CM) * frequency;
  let nearest: CellSample = { distance: Infinity, value: 0 };
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row += 1) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column += 1) {
      const cellIndex = getCellIndex(column, row, frequency, frequency);
      const distance = Math.hypot(
        column + hashIntegers(seed, cellIndex, 0) - x,
        row + hashIntegers(seed, cellIndex, 1) - y,
      );
      if (distance < nearest.distance) {
        nearest = { distance, value: hashIntegers(seed, cellIndex, 2) };
      }
    }
  }
  return nearest;
}
