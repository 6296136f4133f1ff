import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { createDeviceKeyValueStorage } from '@/services/device/key-value-storage';
import type { AppStores } from '@/store/create-app-stores';

import { createDiskDatabaseFile } from './disk-database-file';
import { mmkvFiles } from './fake-mmkv';
import { buildParts, createTestDevice, getCreationIds, startApp } from './storage-harness';

jest.mock('react-native-mmkv-storage', () => require('./fake-mmkv'));

const TITLE = 'Löffelkönig';
const ARTIST_NAME = 'Zoë Quackenbush';

let databaseFile: ReturnType<typeof createDiskDatabaseFile>;

beforeEach(() => {
  databaseFile = createDiskDatabaseFile();
});
afterEach(() => databaseFile.dispose());

async function signCreation(stores: AppStores, creationId: string) {
  stores.creations.getState().saveParts(creationId, buildParts(creationId, 20));
  stores.creations.getState().finishCreation(creationId, { title: TITLE, artistName: ARTIST_NAME });
  await waitForWrites(stores);
}

async function startSignedApp() {
  const device = {
    ...createTestDevice(),
    databaseFile,
    keyValueStorage: createDeviceKeyValueStorage('default'),
    settingsStorage: createDeviceKeyValueStorage('settings'),
  };
  const stores = await startApp(device);
  await signCreation(stores, 'signed');
  return { device, stores };
}

function findFilesContaining(...texts: string[]) {
  const files = [
    ...Object.entries(databaseFile.readFiles()),
    ...[...mmkvFiles].map(([instanceId, file]) => [instanceId, file.readBytes()] as const),
  ];
  return files
    .filter(([, bytes]) => texts.some((text) => bytes.includes(text)))
    .map(([name]) => name);
}

async function eraseVisitor(stores: AppStores) {
  await stores.eraseVisitor();
  await waitForWrites(stores);
}

test('the search finds the name of a visitor who is not erased', async () => {
  await startSignedApp();

  expect(findFilesContaining(ARTIST_NAME)).toEqual(['findling.db-wal', 'default']);
});

test('eraseVisitor leaves no name or title in any file', async () => {
  const { stores } = await startSignedApp();

  await eraseVisitor(stores);

  expect(findFilesContaining(TITLE, ARTIST_NAME)).toEqual([]);
});

test('eraseVisitor leaves no name after the preferences have outgrown a page', async () => {
  const { stores } = await startSignedApp();
  for (let index = 0; index < 200; index++) {
    stores.preferences.getState().moveHint('ring', index % 4);
    await waitForWrites(stores);
  }

  await eraseVisitor(stores);

  expect(findFilesContaining(ARTIST_NAME)).toEqual([]);
});

test('a start after a kill during eraseVisitor leaves no name or title in any file', async () => {
  const { device } = await startSignedApp();
  await databaseFile.deleteFile();

  await startApp(device);

  expect(findFilesContaining(TITLE, ARTIST_NAME)).toEqual([]);
});

test('deleteCreation leaves its title in no file', async () => {
  const { stores } = await startSignedApp();

  await stores.creations.getState().deleteCreation('signed');

  expect(findFilesContaining(TITLE)).toEqual([]);
});

describe('with the last 4 kB of the database zeroed', () => {
  async function startAppWithCorruptDatabase() {
    const { device, stores } = await startSignedApp();
    for (const creationId of ['second', 'third', 'fourth']) {
      await signCreation(stores, creationId);
    }
    databaseFile.zeroLastBytes(4096);
    return { device, stores: await startApp(device) };
  }

  test('a deletion that meets the corruption reports it and keeps its creation', async () => {
    const { stores } = await startAppWithCorruptDatabase();

    const results = await Promise.all(
      getCreationIds(stores).map(stores.creations.getState().deleteCreation),
    );

    expect(stores.writeQueue.getState().isDatabaseCorrupt).toBe(true);
    expect(getCreationIds(stores)).toHaveLength(results.filter((isDeleted) => !isDeleted).length);
  });

  test('eraseVisitor leaves no name or title in any file', async () => {
    const { stores } = await startAppWithCorruptDatabase();

    await eraseVisitor(stores);

    expect(findFilesContaining(TITLE, ARTIST_NAME)).toEqual([]);
  });
});
