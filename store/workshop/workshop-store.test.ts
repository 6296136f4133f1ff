import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { createMemoryThumbnailStorage } from '@/dev/storage/memory-thumbnail-storage';
import { MAX_PART_COUNT } from '@/domain/creation';
import { MAX_SCALE } from '@/domain/figure/scaling';
import { applySurface } from '@/domain/figure/surfaces';
import { bundledContent } from '@/services/bundled-content';
import { openStorage } from '@/services/open-storage';
import { createAppStores } from '@/store/create-app-stores';
import { getTestGeometry } from '@/tests/support/build-figure';
import { createSqliteDatabaseFile } from '@/tests/support/sqlite-database-file';

import { AUTOSAVE_DEBOUNCE_MS, createWorkshopStore } from './workshop-store';

const [collectedId, lockedId] = bundledContent.objects.map(({ id }) => id);
const creationId = 'creation';

async function openWorkshop(partCount: number) {
  let idCount = 0;
  const dependencies = {
    content: bundledContent,
    databaseFile: createSqliteDatabaseFile(),
    keyValueStorage: createMemoryKeyValueStorage(),
    settingsStorage: createMemoryKeyValueStorage(),
    logError: jest.fn(),
    thumbnailStorage: createMemoryThumbnailStorage(),
    getTimestamp: () => Date.now(),
    generateId: () => `id-${++idCount}`,
  };
  const stores = createAppStores(dependencies, await openStorage(dependencies));
  jest.useFakeTimers();
  stores.progress.getState().markObjectFound(collectedId);
  stores.progress.getState().collectObject(collectedId);
  const { getState } = createWorkshopStore({
    creationId,
    initialParts: [],
    stores,
    getGeometry: getTestGeometry,
    generateId: dependencies.generateId,
  });
  for (let index = 0; index < partCount; index++) {
    getState().addPart(collectedId);
  }
  return { getState, stores, getCreations: stores.creations.getState };
}

async function openFinishedWork() {
  const workshop = await openWorkshop(1);
  workshop.getState().flushAutosave();
  workshop.getCreations().finishCreation(creationId, { title: 'Tower', artistName: 'Mia' });
  return workshop;
}

afterEach(() => jest.useRealTimers());

describe('adding', () => {
  test('selects the new part', async () => {
    const { getState } = await openWorkshop(2);

    expect(getState().selectedPartId).toBe(getState().parts[1].id);
  });

  test('refuses an object that is not collected', async () => {
    const { getState } = await openWorkshop(0);

    expect(getState().addPart(lockedId)).toBe('objectLocked');
    expect(getState().parts).toEqual([]);
  });

  test('duplicates the scale and surface of the selected part', async () => {
    const { getState } = await openWorkshop(1);
    getState().scaleSelectedPart(4);
    getState().commitParts(applySurface(getState().parts, null, 'gold'));

    getState().duplicateSelectedPart();

    expect(getState().parts[1]).toMatchObject({ scale: 2, surfaceId: 'gold', order: 1 });
  });

  test.each(['addPart', 'duplicateSelectedPart', 'mirrorSelectedPart'] as const)(
    'refuses %s at MAX_PART_COUNT',
    async (action) => {
      const { getState } = await openWorkshop(MAX_PART_COUNT);

      expect(getState()[action](collectedId)).toBe('partLimit');
      expect(getState().parts).toHaveLength(MAX_PART_COUNT);
    },
  );

  test.each(['duplicateSelectedPart', 'mirrorSelectedPart'] as const)(
    'refuses %s after a reset locked the object',
    async (action) => {
      const { getState, stores } = await openWorkshop(1);

      await stores.resetProgress();

      expect(getState()[action]()).toBe('objectLocked');
    },
  );

  test('refuses a reflection that would be hidden in its original', async () => {
    const { getState } = await openWorkshop(1);

    expect(getState().mirrorSelectedPart()).toBe('hiddenReflection');
  });
});

describe('history', () => {
  test('records a transaction with many previews as one step', async () => {
    const { getState } = await openWorkshop(1);
    const { figure, preview, commit } = getState().beginTransaction();
    preview(applySurface(figure.parts, null, 'gold'));
    preview(applySurface(figure.parts, null, 'wood'));
    commit();

    getState().undo();

    expect(getState().parts).toBe(figure.parts);
  });

  test('restores the committed parts when a transaction is cancelled', async () => {
    const { getState } = await openWorkshop(1);
    const { figure, preview, cancel } = getState().beginTransaction();
    preview(applySurface(figure.parts, null, 'gold'));

    cancel();

    expect(getState().parts).toBe(figure.parts);
  });

  test('does not let a gesture restore a part that another finger deleted', async () => {
    const { getState } = await openWorkshop(2);
    const { figure, preview, commit } = getState().beginTransaction();

    getState().deleteSelectedPart();
    preview(applySurface(figure.parts, null, 'gold'));
    commit();

    expect(getState().parts).toEqual([figure.parts[0]]);
  });

  test('keeps redo when the selection changes', async () => {
    const { getState } = await openWorkshop(2);
    getState().undo();

    getState().selectPart(getState().parts[0].id);
    getState().redo();

    expect(getState().parts).toHaveLength(2);
  });

  test('clears the selection when undo removes the selected part', async () => {
    const { getState } = await openWorkshop(2);

    getState().undo();

    expect(getState().selectedPartId).toBeNull();
  });

  test('adds no step for enlarging a part at MAX_SCALE', async () => {
    const { getState } = await openWorkshop(1);
    getState().commitParts([{ ...getState().parts[0], scale: MAX_SCALE }]);
    const { history } = getState();

    expect(getState().scaleSelectedPart(1)).toBe('maxScale');
    expect(getState().history).toBe(history);
  });

  test.each(['deleteSelectedPart', 'undo'] as const)(
    'does not let %s remove the last part of a finished work',
    async (action) => {
      const { getState } = await openFinishedWork();

      expect(getState()[action]()).toBe('lastPart');
      expect(getState().parts).toHaveLength(1);
    },
  );
});

describe('autosave', () => {
  test('stores a draft AUTOSAVE_DEBOUNCE_MS after the first part', async () => {
    const { getState, getCreations } = await openWorkshop(1);

    jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getCreations().loadParts(creationId)).toEqual(getState().parts);
  });

  test('restarts the debounce at each edit', async () => {
    const { getState, getCreations } = await openWorkshop(1);

    jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS - 1);
    getState().addPart(collectedId);
    jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS - 1);

    expect(getCreations().creations).toEqual([]);
  });

  test('does not store a preview', async () => {
    const { getState, getCreations } = await openWorkshop(1);
    const { figure, preview } = getState().beginTransaction();
    preview(applySurface(figure.parts, null, 'gold'));

    jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getCreations().loadParts(creationId)).toEqual(figure.parts);
  });

  test('keeps an edited work finished', async () => {
    const { getState, getCreations } = await openFinishedWork();

    getState().addPart(collectedId);
    getState().flushAutosave();

    expect(getCreations().creations).toMatchObject([{ status: 'finished' }]);
  });

  test('leaves an unedited work untouched on closing', async () => {
    const { getState, getCreations } = await openFinishedWork();
    const { creations } = getCreations();

    getState().closeCreation();

    expect(getCreations().creations).toBe(creations);
  });

  test('discards an emptied draft on closing', async () => {
    const { getState, getCreations } = await openWorkshop(1);
    getState().flushAutosave();
    getState().deleteSelectedPart();

    getState().closeCreation();

    expect(getCreations().creations).toEqual([]);
  });
});
