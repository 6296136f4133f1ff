import type { CollectibleObject } from './content';
import {
  advanceToCollected,
  advanceToFound,
  createObjectStates,
  getProgressSummary,
  type ObjectState,
} from './progress';

const OBJECT_IDS = ['sphere', 'cone', 'ring', 'spoon'];
const OBJECTS = OBJECT_IDS.map((id) => ({ id }) as CollectibleObject);
const LOCKED_STATES = createObjectStates(OBJECT_IDS);
const FOUND_CONE = advanceToFound(LOCKED_STATES.cone, 1);
const COLLECTED_SPHERE = advanceToCollected(advanceToFound(LOCKED_STATES.sphere, 1), 2);

function summarizeStates(savedStates: ObjectState[], hintOrder = OBJECT_IDS) {
  return getProgressSummary(OBJECTS, createObjectStates(OBJECT_IDS, savedStates), hintOrder);
}

test('records when an object was found and collected', () => {
  expect(COLLECTED_SPHERE).toMatchObject({ status: 'collected', foundAt: 1, collectedAt: 2 });
});

test('does not collect a locked object', () => {
  expect(advanceToCollected(LOCKED_STATES.ring, 3)).toBe(LOCKED_STATES.ring);
});

test('keeps a collected object collected when it is found again', () => {
  expect(advanceToFound(COLLECTED_SPHERE, 3)).toBe(COLLECTED_SPHERE);
});

test('counts collected objects as found', () => {
  expect(summarizeStates([COLLECTED_SPHERE, FOUND_CONE])).toMatchObject({
    foundCount: 2,
    collectedCount: 1,
    uncollectedCount: 1,
  });
});

test('hints at the first locked object in hintOrder', () => {
  const { nextObject } = summarizeStates([FOUND_CONE], ['cone', 'spoon', 'sphere', 'ring']);

  expect(nextObject?.id).toBe('spoon');
});

test('hints at no object when all are found', () => {
  const foundStates = Object.values(LOCKED_STATES).map((state) => advanceToFound(state, 1));

  expect(summarizeStates(foundStates).nextObject).toBeNull();
});
