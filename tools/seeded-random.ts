import { createHash } from 'node:crypto';

/** Returns a uniformly distributed number in [min, max). */
export type RandomSource = (min: number, max: number) => number;

// Read once: a global lookup for each pixel of noise is slow inside Jest's sandbox.
const { imul } = Math;

/** A Mulberry32 generator: the same `seed` gives the same sequence on every machine. */
export function createSeededRandom(seed: string): RandomSource {
  let state = createHash('sha256').update(seed).digest().readInt32BE();
  return (min, max) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}
