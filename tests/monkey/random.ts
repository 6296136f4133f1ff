import { createSeededRandom, type RandomSource } from '@/tools/seeded-random';

let getRandom: RandomSource;

export function seedRandom(seed: string) {
  getRandom = createSeededRandom(seed);
}

/** Both limits are included. */
export function pickInteger(min: number, max: number) {
  return Math.floor(getRandom(min, max + 1));
}

export function pickItem<Item>(items: readonly Item[]) {
  return items[pickInteger(0, items.length - 1)];
}

export function pickWeightedItem<Item>(items: readonly Item[], getWeight: (item: Item) => number) {
  const weights = items.map(getWeight);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  let remainder = getRandom(0, totalWeight);
  return items[weights.findIndex((weight) => (remainder -= weight) < 0)];
}
