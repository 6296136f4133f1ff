import fc from 'fast-check';

import { getById } from '@/domain/content';
import { MAX_CREATION_COUNT, MAX_PART_COUNT, type Part } from '@/domain/creation';
import { MAX_SCALE, MIN_SCALE } from '@/domain/figure/scaling';
import type { ObjectStates } from '@/domain/progress';
import type { Editor } from '@/features/workshop/editor/create-editor';
import type { AppStores } from '@/store/create-app-stores';

import { anyAction, closeWorkshop, type Action, type Session } from './random-actions';
import { OBJECT_IDS, readState, retryWrites, startApp, startSeededApp } from './storage-harness';

const SEED = 20270109;
// 100 runs of 4 sessions of 25 actions are 10,000 actions and 400 restarts.
const RUN_COUNT = 100 * Number(process.env.PROPERTY_RUN_MULTIPLIER ?? 1);
const SESSION_COUNT = 4;
const SESSION_ACTION_COUNT = 25;
const RUN_TIMEOUT_MS = 5000;
const STATUS_RANKS = { locked: 0, found: 1, collected: 2 };

const anySessions = fc.array(
  fc.array(anyAction, { minLength: SESSION_ACTION_COUNT, maxLength: SESSION_ACTION_COUNT }),
  { minLength: SESSION_COUNT, maxLength: SESSION_COUNT },
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test(
  'every invariant holds across random actions, write faults and restarts',
  () => fc.assert(fc.asyncProperty(anySessions, runSessions), { seed: SEED, numRuns: RUN_COUNT }),
  RUN_COUNT * RUN_TIMEOUT_MS,
);

async function runSessions(sessions: Action[][]) {
  const session: Session = { ...(await startSeededApp()), workshop: null };
  for (const actions of sessions) {
    for (const action of actions) {
      await runActionWithChecks(session, action);
    }
    await expectEqualStateAfterRestart(session);
  }
  // Closes the connection, which frees its WebAssembly memory.
  session.device.databaseFile.exportBytes();
}

async function runActionWithChecks(session: Session, action: Action) {
  const { stores } = session;
  const oldObjectStates = stores.progress.getState().objectStates;

  await action.run(session);

  if (action.name !== 'reset') {
    expectNoStatusRegression(oldObjectStates, stores.progress.getState().objectStates);
  }
  expectHintOrderPermutation(stores);
  expect(stores.creations.getState().creations.length).toBeLessThanOrEqual(MAX_CREATION_COUNT);
  if (session.workshop) {
    const parts = session.workshop.getState().history.present;
    expectPartsWithinLimits(parts);
    expectAcyclicJoins(parts);
    expectFiniteTransforms(parts);
    expectUndoThenRedoIdentity(session.workshop);
  }
}

async function expectEqualStateAfterRestart(session: Session) {
  closeWorkshop(session);
  session.device.faults.clearFaults();
  // Lets a write that has already met a fault settle before the retry.
  await jest.advanceTimersByTimeAsync(0);
  await retryWrites(session.stores);
  const expectedState = await readState(session.stores);

  session.stores = await startApp(session.device);

  expect(await readState(session.stores)).toEqual(expectedState);
}

function expectNoStatusRegression(oldStates: ObjectStates, newStates: ObjectStates) {
  const regressedIds = OBJECT_IDS.filter(
    (id) => STATUS_RANKS[newStates[id].status] < STATUS_RANKS[oldStates[id].status],
  );
  expect(regressedIds).toEqual([]);
}

function expectHintOrderPermutation({ preferences }: AppStores) {
  expect([...preferences.getState().hintOrder].sort()).toEqual([...OBJECT_IDS].sort());
}

function expectPartsWithinLimits(parts: readonly Part[]) {
  expect(parts.length).toBeLessThanOrEqual(MAX_PART_COUNT);
  expect(parts.filter(({ scale }) => scale < MIN_SCALE || scale > MAX_SCALE)).toEqual([]);
}

/** Also throws for a `parentPartId` that names no part. */
function expectAcyclicJoins(parts: readonly Part[]) {
  function hasRootAncestor({ parentPartId }: Part) {
    let ancestorId = parentPartId;
    for (let depth = 0; depth < parts.length && ancestorId !== null; depth++) {
      ancestorId = getById(parts, ancestorId).parentPartId;
    }
    return ancestorId === null;
  }
  expect(parts.filter((part) => !hasRootAncestor(part))).toEqual([]);
}

function expectFiniteTransforms(parts: readonly Part[]) {
  const values = parts.flatMap((part) => [...part.position, ...part.rotation, part.scale]);
  expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
}

function expectUndoThenRedoIdentity(workshop: Editor) {
  const expectedHistory = workshop.getState().history;
  workshop.undo();
  if (workshop.getState().history !== expectedHistory) {
    workshop.redo();
    expect(workshop.getState().history).toEqual(expectedHistory);
  }
}
