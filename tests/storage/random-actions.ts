import fc from 'fast-check';

import { findById } from '@/domain/content';
import { MAX_CREATION_COUNT, MAX_PART_COUNT, type Creation } from '@/domain/creation';
import { isAtCreationLimit } from '@/domain/creation-rules';
import { getJoinCandidates } from '@/domain/figure/part-tree';
import { LANGUAGES } from '@/domain/language';
import { validateName } from '@/domain/names';
import { AUTOSAVE_DEBOUNCE_MS } from '@/features/workshop/editor/autosave';
import type { Editor } from '@/features/workshop/editor/create-editor';
import type { GestureSession } from '@/features/workshop/editor/editor-core';
import type { AppStores } from '@/store/create-app-stores';

import {
  failNthOperation,
  failOperations,
  OBJECT_IDS,
  openWorkshop,
  retryWrites,
  type TestDevice,
} from './storage-harness';

/** One run of the app, from start to termination. */
export interface Session {
  device: TestDevice;
  stores: AppStores;
  workshop: Editor | null;
}

export interface Action {
  name: string;
  run: (session: Session) => unknown;
}

const anyIndex = fc.nat({ max: MAX_CREATION_COUNT });
const anyObjectId = fc.constantFrom(...OBJECT_IDS);
const anySculptureId = fc.constantFrom('cone-sculpture', 'ring-sculpture', 'plain-sculpture');
const anyQuizId = fc.constantFrom('answered', 'first', 'second');
const anyAngle = fc.integer({ min: -180, max: 180 });
const anyPoint = fc.record({ x: fc.nat(390), y: fc.nat(844) });
const anyName = fc
  .string({ unit: 'grapheme', minLength: 1 })
  .filter((name) => validateName('artistName', name) === null);
const anyNames = fc.record({ title: anyName, artistName: anyName });

function defineAction<Values extends unknown[]>(
  name: string,
  arbitraries: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> },
  run: (session: Session, ...values: Values) => unknown,
): fc.Arbitrary<Action> {
  return fc.tuple<Values>(...arbitraries).map((values) => ({
    name,
    run: (session: Session) => run(session, ...values),
    // fast-check prints a counterexample with this.
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function closeWorkshop(session: Session) {
  session.workshop?.save();
  session.workshop = null;
}

/** Returns the open Workshop. Otherwise opens the newest creation, or a new one. */
async function getWorkshop(session: Session) {
  const { device, stores } = session;
  const creationId = stores.creations.getState().creations.at(0)?.id ?? device.generateId();
  session.workshop ??= await openWorkshop(device, stores, creationId);
  return session.workshop;
}

/** An edit of a random part of the open creation. */
function definePartEdit<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  editSelectedPart: (workshop: Editor, value: Value, partId: string) => void,
) {
  return defineAction(name, [anyIndex, arbitrary], async (session, index, value) => {
    const workshop = await getWorkshop(session);
    const part = pickItem(workshop.getState().history.present, index);
    if (part) {
      workshop.selectPart(part.id);
      editSelectedPart(workshop, value, part.id);
    }
  });
}

function runGesture<Input>(gesture: GestureSession<Input> | null, input: Input) {
  gesture?.update(input);
  gesture?.finish();
}

function pickCreation({ stores }: Session, index: number): Creation | undefined {
  return pickItem(stores.creations.getState().creations, index);
}

const anyProgressAction = fc.oneof(
  defineAction('find', [anyObjectId], ({ stores }, id) =>
    stores.progress.getState().markObjectFound(id),
  ),
  defineAction('collect', [anyObjectId], ({ stores }, id) =>
    stores.progress.getState().collectObject(id),
  ),
  defineAction('answerQuiz', [anyQuizId, fc.boolean()], ({ stores }, id, isCorrect) =>
    stores.progress.getState().recordQuizAnswer(id, isCorrect),
  ),
  defineAction('skipQuiz', [anyQuizId], ({ stores }, id) =>
    stores.progress.getState().skipQuiz(id),
  ),
  ...(['markSculptureSeen', 'toggleFavorite'] as const).map((name) =>
    defineAction(name, [anySculptureId], ({ stores }, id) => stores.progress.getState()[name](id)),
  ),
  defineAction(
    'moveHint',
    [anyObjectId, fc.integer({ min: -2, max: 6 })],
    ({ stores }, id, index) => stores.preferences.getState().moveHint(id, index),
  ),
  defineAction('setLanguage', [fc.constantFrom(...LANGUAGES)], ({ stores }, language) =>
    stores.preferences.getState().setLanguage(language),
  ),
);

/** Mostly 1, and sometimes enough repetitions to reach `limit`. */
function anyRepetitionCount(limit: number) {
  return fc.oneof({ arbitrary: fc.constant(1), weight: 9 }, fc.constant(limit));
}

const anyWorkshopAction = fc.oneof(
  defineAction(
    'addParts',
    [anyObjectId, anyRepetitionCount(MAX_PART_COUNT + 1)],
    async (session, objectId, count) => {
      session.stores.progress.getState().markObjectFound(objectId);
      session.stores.progress.getState().collectObject(objectId);
      const { addPart } = await getWorkshop(session);
      for (let index = 0; index < count; index++) {
        addPart(objectId);
      }
    },
  ),
  ...(['undo', 'redo'] as const).map((name) =>
    defineAction(name, [], async (session) => (await getWorkshop(session))[name]()),
  ),
  defineAction('setSymmetry', [fc.boolean()], async (session, isEnabled) =>
    (await getWorkshop(session)).setSymmetry(isEnabled),
  ),
  definePartEdit('edit', fc.constantFrom('duplicate', 'mirror', 'delete'), (workshop, type) =>
    workshop.editSelectedPart({ type }),
  ),
  definePartEdit('step', fc.constantFrom('right', 'up', 'forward'), (workshop, axis) =>
    workshop.editSelectedPart({ type: 'step', axis, stepCount: 1 }),
  ),
  definePartEdit('turn', anyAngle, (workshop, roll) => runGesture(workshop.beginTurn(), { roll })),
  definePartEdit('pinch', fc.nat(600), (workshop, percent) =>
    runGesture(workshop.beginScale(), percent / 100),
  ),
  definePartEdit('drag', anyPoint, (workshop, point) =>
    runGesture(workshop.beginMove({ x: 195, y: 422 }), point),
  ),
  definePartEdit('join', anyIndex, (workshop, index, partId) => {
    const parent = pickItem(getJoinCandidates(workshop.getState().history.present, partId), index);
    if (parent) {
      workshop.editSelectedPart({ type: 'join', parentPartId: parent.id, side: 'top' });
    }
  }),
  definePartEdit('applySurface', fc.constantFrom('bronze', null), (workshop, surfaceId) => {
    workshop.beginSurface();
    workshop.previewSurface(surfaceId, false);
    workshop.finishInteraction();
  }),
);

const anyStudioAction = fc.oneof(
  defineAction('openNewFigure', [], async (session) => {
    const { device, stores } = session;
    closeWorkshop(session);
    if (!isAtCreationLimit(stores.creations.getState().creations)) {
      session.workshop = await openWorkshop(device, stores, device.generateId());
    }
  }),
  defineAction('open', [anyIndex], async (session, index) => {
    closeWorkshop(session);
    const creation = pickCreation(session, index);
    if (creation) {
      session.workshop = await openWorkshop(session.device, session.stores, creation.id);
    }
  }),
  defineAction('finish', [anyNames], async (session, names) => {
    const { creationId } = await getWorkshop(session);
    closeWorkshop(session);
    const { creations, finishCreation } = session.stores.creations.getState();
    if (findById(creations, creationId)) {
      finishCreation(creationId, names);
    }
  }),
  defineAction('rename', [anyIndex, anyNames], (session, index, names) => {
    const creation = pickCreation(session, index);
    if (creation) {
      session.stores.creations.getState().renameCreation(creation.id, names);
    }
  }),
  defineAction(
    'duplicate',
    [anyIndex, anyRepetitionCount(MAX_CREATION_COUNT)],
    async (session, index, count) => {
      closeWorkshop(session);
      const creation = pickCreation(session, index);
      if (creation) {
        const { duplicateCreation } = session.stores.creations.getState();
        // Copies beyond MAX_CREATION_COUNT reject.
        await Promise.allSettled(
          Array.from({ length: count }, () => duplicateCreation(creation.id)),
        );
      }
    },
  ),
  // Leaves the Workshop open, so that the deletion can race its autosave.
  defineAction('delete', [anyIndex], async (session, index) => {
    const creation = pickCreation(session, index);
    if (creation) {
      await session.stores.creations.getState().deleteCreation(creation.id);
    }
  }),
);

const anyDeviceAction = fc.oneof(
  defineAction('advanceTime', [fc.nat(2 * AUTOSAVE_DEBOUNCE_MS)], (_session, durationMs) =>
    jest.advanceTimersByTimeAsync(durationMs),
  ),
  defineAction('background', [], ({ workshop }) => workshop?.save()),
  defineAction('failNthWrite', [fc.nat(8)], ({ device }, index) =>
    failNthOperation(device, 'write', index),
  ),
  defineAction('failAllWrites', [], ({ device }) => failOperations(device, 'write')),
  defineAction('retry', [], ({ device, stores }) => {
    device.faults.clearFaults();
    return retryWrites(stores);
  }),
);

const anyReset = defineAction('reset', [fc.boolean()], ({ stores }, erasesVisitor) =>
  erasesVisitor ? stores.eraseVisitor() : stores.resetProgress(),
);

export const anyAction = fc.oneof(
  { arbitrary: anyWorkshopAction, weight: 30 },
  { arbitrary: anyProgressAction, weight: 12 },
  { arbitrary: anyStudioAction, weight: 9 },
  { arbitrary: anyDeviceAction, weight: 8 },
  { arbitrary: anyReset, weight: 1 },
);
