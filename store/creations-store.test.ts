import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { getById } from '@/domain/content';
import { MAX_CREATION_COUNT, MAX_PART_COUNT } from '@/domain/creation';
import {
  buildParts,
  failOperations,
  fillWithCopies,
  getCreationIds,
  NAMES,
  queryDatabase,
  recordOperations,
  startApp,
  startSeededApp,
} from '@/tests/storage/storage-harness';

async function setUpStore() {
  const { device, stores } = await startSeededApp();
  const getCreation = (id: string) => getById(stores.creations.getState().creations, id);
  return { device, stores, getCreation, ...stores.creations.getState() };
}

describe('saveParts', () => {
  test('creates a draft from the first part', async () => {
    const { saveParts, getCreation } = await setUpStore();

    saveParts('new', buildParts('new', 1));

    expect(getCreation('new')).toMatchObject({ status: 'draft', title: null, artistName: null });
  });

  test('creates no draft without a part', async () => {
    const { stores, saveParts } = await setUpStore();

    saveParts('new', []);

    expect(getCreationIds(stores)).not.toContain('new');
  });

  test('keeps a finished creation finished', async () => {
    const { saveParts, getCreation } = await setUpStore();

    saveParts('finished', buildParts('finished', 1));

    expect(getCreation('finished')).toMatchObject({ status: 'finished', ...NAMES });
  });

  test('moves the creation to index 0', async () => {
    const { stores, saveParts } = await setUpStore();

    saveParts('finished', buildParts('finished', 1));

    expect(getCreationIds(stores)).toEqual(['finished', 'draft']);
  });

  test('runs as many statements for MAX_PART_COUNT parts as for one', async () => {
    const { device, stores, saveParts } = await setUpStore();
    async function countStatements(partCount: number) {
      const operations = recordOperations(device);
      saveParts('draft', buildParts('draft', partCount));
      await waitForWrites(stores);
      return operations.length;
    }

    expect(await countStatements(MAX_PART_COUNT)).toBe(await countStatements(1));
  });

  test('does not list an emptied draft after a kill', async () => {
    const { device, stores, saveParts } = await setUpStore();

    saveParts('draft', []);
    await waitForWrites(stores);

    expect(getCreationIds(await startApp(device))).toEqual(['finished']);
  });

  test('restores an emptied draft with its title when it has a part again', async () => {
    const { saveParts, renameCreation, getCreation } = await setUpStore();
    renameCreation('draft', { title: 'Owl', artistName: '' });
    saveParts('draft', []);

    saveParts('draft', buildParts('draft', 1));

    expect(getCreation('draft').title).toBe('Owl');
  });

  test.each([0, MAX_PART_COUNT + 1])(
    'rejects %i parts for a finished creation and keeps its parts',
    async (partCount) => {
      const { saveParts, loadParts } = await setUpStore();

      expect(() => saveParts('finished', buildParts('finished', partCount))).toThrow(RangeError);

      expect(await loadParts('finished')).toEqual(buildParts('finished', 3));
    },
  );

  test('rejects a new creation at MAX_CREATION_COUNT', async () => {
    const { stores, saveParts } = await setUpStore();
    await fillWithCopies(stores, MAX_CREATION_COUNT);

    expect(() => saveParts('new', buildParts('new', 1))).toThrow('MAX_CREATION_COUNT');
  });
});

describe('finishCreation', () => {
  test('stores the trimmed names', async () => {
    const { finishCreation, getCreation } = await setUpStore();

    finishCreation('draft', { title: '  Owl ', artistName: ' Mia\n' });

    expect(getCreation('draft')).toMatchObject({
      status: 'finished',
      title: 'Owl',
      artistName: 'Mia',
    });
  });

  test('sets lastArtistName', async () => {
    const { stores, finishCreation } = await setUpStore();

    finishCreation('draft', { title: 'Owl', artistName: 'Mia' });

    expect(stores.preferences.getState().lastArtistName).toBe('Mia');
  });

  test('rejects an empty title and keeps the draft', async () => {
    const { finishCreation, getCreation } = await setUpStore();

    expect(() => finishCreation('draft', { title: ' ', artistName: 'Mia' })).toThrow('title');

    expect(getCreation('draft').status).toBe('draft');
  });
});

describe('renameCreation', () => {
  test('keeps the date', async () => {
    const { renameCreation, getCreation } = await setUpStore();
    const { createdAt } = getCreation('finished');

    renameCreation('finished', { title: 'Owl', artistName: 'Mia' });

    expect(getCreation('finished').createdAt).toBe(createdAt);
  });

  test('keeps the order of the creations', async () => {
    const { stores, renameCreation } = await setUpStore();

    renameCreation('finished', { title: 'Owl', artistName: 'Mia' });

    expect(getCreationIds(stores)).toEqual(['draft', 'finished']);
  });

  test('keeps the stored parts', async () => {
    const { device, stores, renameCreation } = await setUpStore();

    renameCreation('finished', { title: 'Owl', artistName: 'Mia' });
    await waitForWrites(stores);

    const { loadParts } = (await startApp(device)).creations.getState();
    expect(await loadParts('finished')).toEqual(buildParts('finished', 3));
  });

  test('writes nothing for unchanged names', async () => {
    const { stores, renameCreation } = await setUpStore();

    renameCreation('finished', NAMES);

    expect(stores.writeQueue.getState().status).toBe('idle');
  });

  test('sets lastArtistName', async () => {
    const { stores, renameCreation } = await setUpStore();

    renameCreation('finished', { ...NAMES, artistName: 'Mia' });

    expect(stores.preferences.getState().lastArtistName).toBe('Mia');
  });

  test('rejects an empty artist name for a finished creation', async () => {
    const { renameCreation } = await setUpStore();

    expect(() => renameCreation('finished', { ...NAMES, artistName: '' })).toThrow('artistName');
  });

  test('clears the copyNumber of a copy that gets its own title', async () => {
    const { duplicateCreation, renameCreation, getCreation } = await setUpStore();
    const copyId = await duplicateCreation('finished');

    renameCreation(copyId, { ...NAMES, title: 'Owl' });

    expect(getCreation(copyId).copyNumber).toBeNull();
  });
});

test('setFrontAzimuth names a new thumbnail', async () => {
  const { setFrontAzimuth, getCreation } = await setUpStore();
  const { thumbnailPath } = getCreation('finished');

  setFrontAzimuth('finished', 1);

  expect(getCreation('finished').thumbnailPath).not.toBe(thumbnailPath);
});

describe('duplicateCreation', () => {
  test('gives the copy the same names and status', async () => {
    const { duplicateCreation, getCreation } = await setUpStore();

    const copy = getCreation(await duplicateCreation('finished'));

    expect(copy).toMatchObject({ status: 'finished', ...NAMES });
  });

  test('gives the copy its own thumbnail', async () => {
    const { duplicateCreation, getCreation } = await setUpStore();

    const copy = getCreation(await duplicateCreation('finished'));

    expect(copy.thumbnailPath).not.toBe(getCreation('finished').thumbnailPath);
  });

  test('numbers the copies of one title, also the copy of a copy', async () => {
    const { duplicateCreation, getCreation } = await setUpStore();

    const firstId = await duplicateCreation('finished');
    const secondId = await duplicateCreation(firstId);

    const copyNumbers = ['finished', firstId, secondId].map((id) => getCreation(id).copyNumber);
    expect(copyNumbers).toEqual([null, 1, 2]);
  });

  test('joins the copied parts by their new ids', async () => {
    const { duplicateCreation, loadParts } = await setUpStore();

    const parts = await loadParts(await duplicateCreation('finished'));

    expect(parts[0].id).not.toBe(buildParts('finished', 1)[0].id);
    expect(parts.map((part) => part.parentPartId)).toEqual([null, parts[0].id, parts[1].id]);
  });

  test('creates no copy when the parts cannot be read', async () => {
    const { device, stores, duplicateCreation } = await setUpStore();
    failOperations(device, 'read');

    await expect(duplicateCreation('finished')).rejects.toThrow('injected fault');

    expect(getCreationIds(stores)).toEqual(['draft', 'finished']);
  });
});

test('deleteCreation deletes only the Part rows of its creation', async () => {
  const { device, deleteCreation } = await setUpStore();

  await deleteCreation('finished');

  expect(await queryDatabase(device, 'SELECT DISTINCT creationId FROM Part')).toEqual([
    { creationId: 'draft' },
  ]);
});
