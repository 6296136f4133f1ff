import { createHash } from 'node:crypto';

import { MathUtils } from 'three';

/** Returns a uniformly distributed number in [min, max). */
export type RandomSource = (min: number, max: number) => number;

/** Mulberry32's step. three keeps one global state, so each source advances a state of its own. */
const STATE_INCREMENT = 0x6d2b79f5;

/** The same `seed` gives the same sequence on every machine. Generated markers depend on it. */
export function createSeededRandom(seed: string): RandomSource {
  let state = createHash('sha256').update(seed).digest().readInt32BE();
  return (min, max) => {
    const fraction = MathUtils.seededRandom(state);
    state = (state + STATE_INCREMENT) | 0;
    return min + fraction * (max - min);
  };
}
