import { MAX_CREATION_COUNT } from '@/domain/creation';
import {
  createTestDevice,
  failNthOperation,
  fillWithCopies,
  OBJECT_IDS,
  queryDatabase,
  readState,
  readStateAfterRestart,
  recordOperations,
  startSeededApp,
  type TestDevice,
} from '@/tests/storage/storage-harness';

import { MIGRATIONS } from './database/migrations';
import { DatabaseTooNewError, openStorage } from './open-storage';

async function recordStartup(device: TestDevice) {
  const operations = recordOperations(device);
  await openStorage(device);
  device.faults.clearFaults();
  return operations;
}

test('starts a new installation with every object locked and no language', async () => {
  const { savedData } = await openStorage(createTestDevice());

  expect(savedData.preferences).toMatchObject({ language: null, hintOrder: OBJECT_IDS });
  expect(Object.values(savedData.objectStates).map(({ status }) => status)).toEqual(
    OBJECT_IDS.map(() => 'locked'),
  );
});

test('reads no Part row and no thumbnail', async () => {
  const { device } = await startSeededApp();

  const operations = await recordStartup(device);

  expect(
    operations.filter(({ kind, target }) => kind === 'thumbnail' || /Part/.test(target)),
  ).toEqual([]);
});

test('runs the same statements with MAX_CREATION_COUNT creations as with two', async () => {
  const { device, stores } = await startSeededApp();
  await fillWithCopies(stores, MAX_CREATION_COUNT);
  const expectedOperations = await recordStartup((await startSeededApp()).device);

  expect(await recordStartup(device)).toEqual(expectedOperations);
});

test('rejects a database from a later app version and leaves its bytes unchanged', async () => {
  const { device } = await startSeededApp();
  await queryDatabase(device, `PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = device.databaseFile.exportBytes();

  await expect(openStorage(device)).rejects.toBeInstanceOf(DatabaseTooNewError);

  expect(device.databaseFile.exportBytes()).toEqual(expectedBytes);
});

test('rejects with the cause when closing the connection fails too', async () => {
  const { device } = await startSeededApp();
  const connection = await device.databaseFile.openConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  jest.spyOn(device.databaseFile, 'openConnection').mockResolvedValue({
    ...connection,
    closeAsync: () => Promise.reject(new Error('database is locked')),
  });

  await expect(openStorage(device)).rejects.toBeInstanceOf(DatabaseTooNewError);
});

describe('with a file that is not a database', () => {
  const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

  test('rejects and leaves the bytes unchanged', async () => {
    const device = createTestDevice(CORRUPT_BYTES);

    await expect(openStorage(device)).rejects.toThrow('file is not a database');

    expect(device.databaseFile.exportBytes()).toEqual(CORRUPT_BYTES);
  });

  test('closes the connection, so that the file can be deleted for a new start', async () => {
    const device = createTestDevice(CORRUPT_BYTES);
    await expect(openStorage(device)).rejects.toThrow();

    await device.databaseFile.deleteFile();

    expect((await openStorage(device)).savedData.creations).toEqual([]);
  });
});

test.each(['open', 'read', 'write'] as const)('loses nothing when any %s fails', async (kind) => {
  const { device, stores } = await startSeededApp();
  const expectedState = await readState(stores);
  const operations = (await recordStartup(device)).filter((operation) => operation.kind === kind);
  expect.hasAssertions();

  for (const operationIndex of operations.keys()) {
    failNthOperation(device, kind, operationIndex);
    await expect(openStorage(device)).rejects.toThrow('injected fault');

    expect(await readStateAfterRestart(device)).toEqual(expectedState);
  }
});

test('completes the first launch on a second attempt after any write fails', async () => {
  const writes = (await recordStartup(createTestDevice())).filter(({ kind }) => kind === 'write');
  expect.hasAssertions();

  for (const writeIndex of writes.keys()) {
    const device = createTestDevice();
    failNthOperation(device, 'write', writeIndex);
    await expect(openStorage(device)).rejects.toThrow('injected fault');

    expect((await openStorage(device)).savedData.creations).toEqual([]);
  }
});
