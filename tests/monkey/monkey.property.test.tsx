import { useState } from 'react';
import * as Reanimated from 'react-native-reanimated';

import { JOURNEYS } from './journeys';
import { runMonkey } from './run-monkey';

const FIRST_SEED = Number(process.env.MONKEY_SEED ?? 1);
// A run costs far more time and heap than those of the other property tests.
const SEED_COUNT = Math.ceil(Number(process.env.PROPERTY_RUN_MULTIPLIER ?? 1) / 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const createSharedValue = Reanimated.useSharedValue;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9) });
  // Reanimated's mock returns a new value on each render, which would end every drag in Hint Order.
  jest
    .spyOn(require('react-native-reanimated'), 'useSharedValue')
    .mockImplementation((value) => useState(() => createSharedValue(value))[0]);
});

// Mocks record every call, which a long run cannot hold in memory.
afterEach(() => jest.clearAllMocks());

describe.each(JOURNEYS)('on the way to $name', (journey) => {
  test.each(SEEDS)('every check holds with seed %i', async (seed) => {
    const isGoalReached = await runMonkey(journey, seed);

    // Only the default seed must reach the goal, which shows that CI covers the goal's screens.
    expect(isGoalReached || seed !== 1).toBe(true);
  });
});
