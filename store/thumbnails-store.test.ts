import { waitForWrites } from '@/dev/storage/wait-for-writes';
import {
  buildParts,
  failNthOperation,
  failOperations,
  NAMES,
  recordOperations,
  startSeededApp,
} from '@/tests/storage/storage-harness';

async function setUpStore() {
  const { device, stores } = await startSeededApp();

  async function expectOneFilePerCreation() {
    const expectedNames = stores.creations.getState().creations.map((item) => item.thumbnailPath);
    expect(new Set(await device.thumbnailStorage.listFileNames())).toEqual(new Set(expectedNames));
  }

  async function editBothCreations() {
    stores.creations.getState().saveParts('finished', buildParts('finished', 1));
    stores.creations.getState().saveParts('draft', buildParts('draft', 2));
    await waitForWrites(stores);
  }

  return {
    device,
    stores,
    refreshThumbnails: stores.thumbnails.getState().refreshThumbnails,
    writeThumbnail: jest.spyOn(device.thumbnailStorage, 'writeThumbnail'),
    editBothCreations,
    expectOneFilePerCreation,
  };
}

test('renders nothing during an autosave', async () => {
  const { editBothCreations, writeThumbnail } = await setUpStore();

  await editBothCreations();

  expect(writeThumbnail).not.toHaveBeenCalled();
});

test('publishes the existing files without rendering, even after a rename', async () => {
  const { stores, refreshThumbnails, writeThumbnail } = await setUpStore();
  stores.creations.getState().renameCreation('draft', NAMES);

  await refreshThumbnails();

  expect(Object.keys(stores.thumbnails.getState().thumbnailUris)).toHaveLength(2);
  expect(writeThumbnail).not.toHaveBeenCalled();
});

test('renders each edited creation once, newest first, when refreshes overlap', async () => {
  const { editBothCreations, refreshThumbnails, writeThumbnail } = await setUpStore();
  await editBothCreations();

  await Promise.all([refreshThumbnails(), refreshThumbnails()]);

  const renderedParts = writeThumbnail.mock.calls.map(([, parts]) => parts);
  expect(renderedParts).toEqual([buildParts('draft', 2), buildParts('finished', 1)]);
});

test('renders a missing file again', async () => {
  const { device, refreshThumbnails, expectOneFilePerCreation } = await setUpStore();
  await refreshThumbnails();
  const [fileName] = await device.thumbnailStorage.listFileNames();
  await device.thumbnailStorage.deleteThumbnail(fileName);

  await refreshThumbnails();

  await expectOneFilePerCreation();
});

test('deletes the files that no creation refers to', async () => {
  const { device, stores, refreshThumbnails, expectOneFilePerCreation } = await setUpStore();
  await device.thumbnailStorage.writeThumbnail('orphan.png', []);
  await stores.creations.getState().deleteCreation('draft');

  await refreshThumbnails();

  await expectOneFilePerCreation();
});

test('starts no further rendering after the signal aborts', async () => {
  const { editBothCreations, refreshThumbnails, writeThumbnail } = await setUpStore();
  await editBothCreations();
  const controller = new AbortController();
  writeThumbnail.mockImplementation(async () => controller.abort());

  await refreshThumbnails(controller.signal);

  expect(writeThumbnail).toHaveBeenCalledTimes(1);
});

test('renders the other thumbnails when one fails', async () => {
  const { stores, editBothCreations, refreshThumbnails, writeThumbnail } = await setUpStore();
  await editBothCreations();
  writeThumbnail.mockRejectedValueOnce(new Error('GL context lost'));

  await refreshThumbnails();

  expect(Object.keys(stores.thumbnails.getState().thumbnailUris)).toHaveLength(1);
});

test('fails no save when every file operation fails', async () => {
  const { device, stores, editBothCreations, refreshThumbnails } = await setUpStore();
  failOperations(device, 'thumbnail');

  await Promise.all([editBothCreations(), refreshThumbnails()]);

  expect(stores.writeQueue.getState().status).toBe('idle');
});

test('repeats any failed file operation at the next refresh', async () => {
  const reference = await setUpStore();
  await reference.editBothCreations();
  const operations = recordOperations(reference.device);
  await reference.refreshThumbnails();
  expect.hasAssertions();

  for (const operationIndex of operations.keys()) {
    const { device, editBothCreations, refreshThumbnails, expectOneFilePerCreation } =
      await setUpStore();
    await editBothCreations();
    failNthOperation(device, 'thumbnail', operationIndex);
    await refreshThumbnails();

    await refreshThumbnails();

    await expectOneFilePerCreation();
  }
});
