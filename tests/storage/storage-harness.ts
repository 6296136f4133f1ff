import { BoxGeometry } from 'three';

import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { createMemoryThumbnailStorage } from '@/dev/storage/memory-thumbnail-storage';
import { injectStorageFaults, type StorageOperation } from '@/dev/storage/storage-faults';
import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { findById, type ContentPackage } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { createErrorLog } from '@/services/error-log';
import { openEditor } from '@/features/workshop/editor/open-editor';
import { openStorage } from '@/services/open-storage';
import { createAppStores, type AppStores } from '@/store/create-app-stores';
import { buildPart } from '@/tests/support/build-part';
import { createSqliteDatabaseFile } from '@/tests/support/sqlite-database-file';

export const OBJECT_IDS = ['sphere', 'cone', 'ring', 'spoon'];
export const NAMES = { title: 'Spoon King', artistName: 'Night Owl' };

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Storage reads only the ids of a content package. */
export function buildContent(objectIds: string[]) {
  return {
    objects: objectIds.map((id) => ({ id, sculptureId: `${id}-sculpture` })),
    sculptures: [...objectIds, 'plain'].map((id) => ({ id: `${id}-sculpture` })),
  } as ContentPackage;
}

/** The storage dependencies of one installation. They outlive a restart. */
export function createTestDevice(databaseBytes?: Uint8Array) {
  const databaseFile = createSqliteDatabaseFile(databaseBytes);
  const settingsStorage = createMemoryKeyValueStorage();
  const errorLog = createErrorLog(settingsStorage, () => 0);
  let timestamp = Date.UTC(2027, 0, 9);
  let idCount = 0;
  return injectStorageFaults({
    content: buildContent(OBJECT_IDS),
    databaseFile,
    keyValueStorage: createMemoryKeyValueStorage(),
    settingsStorage,
    errorLog,
    logError: errorLog.logError,
    thumbnailStorage: createMemoryThumbnailStorage(),
    getTimestamp: () => ++timestamp,
    generateId: () => `id-${++idCount}`,
  });
}

/** A second call on the same `device` kills the first instance, with whatever it had not written. */
export async function startApp(device: TestDevice) {
  return createAppStores(device, await openStorage(device));
}

/**
 * Starts with "sphere" collected, "cone" found, the quiz "answered" answered, and the creations
 * "finished" and "draft" with three parts and a thumbnail each.
 */
export async function startSeededApp() {
  const device = createTestDevice();
  const seedingStores = await startApp(device);
  const { markObjectFound, collectObject, recordQuizAnswer } = seedingStores.progress.getState();
  const { saveParts, finishCreation } = seedingStores.creations.getState();
  seedingStores.preferences.getState().setLanguage('de');
  seedingStores.preferences.getState().moveHint('spoon', 0);
  markObjectFound('sphere');
  collectObject('sphere');
  markObjectFound('cone');
  recordQuizAnswer('answered', true);
  saveParts('finished', buildParts('finished', 3));
  finishCreation('finished', NAMES);
  saveParts('draft', buildParts('draft', 3));
  await waitForWrites(seedingStores);
  await seedingStores.thumbnails.getState().refreshThumbnails();
  return { device, stores: await startApp(device) };
}

/** A chain of joined parts, with a distinct value in each transform column. */
export function buildParts(creationId: string, partCount: number): Part[] {
  return Array.from({ length: partCount }, (_, order) =>
    buildPart({
      id: `${creationId}-part-${order}`,
      creationId,
      objectId: OBJECT_IDS[order % OBJECT_IDS.length],
      surfaceId: order % 2 === 0 ? null : 'bronze',
      parentPartId: order === 0 ? null : `${creationId}-part-${order - 1}`,
      position: [0.01, 0.05 + order / 30, -0.02],
      rotation: [0.1, 0.3, -0.5, Math.sqrt(0.65)],
      scale: 2 ** (1 / 4),
      order,
    }),
  );
}

const partGeometry = new BoxGeometry(0.1, 0.1, 0.1);

/** As in the app, a new figure reads no parts. */
export async function openWorkshop(device: TestDevice, stores: AppStores, creationId: string) {
  const { creations, loadParts } = stores.creations.getState();
  return openEditor(stores, {
    creationId,
    initialParts: findById(creations, creationId) ? await loadParts(creationId) : [],
    screenSize: { width: 390, height: 844 },
    getGeometry: () => partGeometry,
    generateId: device.generateId,
  });
}

export type SavedState = Awaited<ReturnType<typeof readState>>;

/** Everything in `stores` that must survive a restart, grouped by where it is stored. */
export async function readState(stores: AppStores) {
  const { objectStates, quizResults, seenSculptures } = stores.progress.getState();
  const { creations, loadParts } = stores.creations.getState();
  const parts = await Promise.all(creations.map(({ id }) => loadParts(id)));
  const state = {
    database: { objectStates, quizResults, seenSculptures, creations, parts },
    preferences: stores.preferences.getState(),
  };
  // JSON drops the stores' actions, and turns -0 into 0 as SQLite does.
  return JSON.parse(JSON.stringify(state)) as typeof state;
}

export async function readStateAfterRestart(device: TestDevice) {
  device.faults.clearFaults();
  return readState(await startApp(device));
}

/** Kills the running instance, and queries the file on a new connection. */
export async function queryDatabase<Row>(device: TestDevice, source: string) {
  const connection = await device.databaseFile.openConnection();
  const rows = await connection.getAllAsync<Row>(source, []);
  await connection.closeAsync();
  return rows;
}

/** Returns an array that receives every later storage operation of `device`. */
export function recordOperations(device: TestDevice) {
  const operations: StorageOperation[] = [];
  device.faults.failWhen((operation) => {
    operations.push(operation);
    return false;
  });
  return operations;
}

export function failOperations(device: TestDevice, failingKind: StorageOperation['kind']) {
  device.faults.failWhen(({ kind }) => kind === failingKind);
}

/** Fails only the operation of `failingKind` at `failingIndex`. */
export function failNthOperation(
  device: TestDevice,
  failingKind: StorageOperation['kind'],
  failingIndex: number,
) {
  let operationIndex = 0;
  device.faults.failWhen(({ kind }) => kind === failingKind && operationIndex++ === failingIndex);
}

export async function retryWrites(stores: AppStores) {
  stores.writeQueue.getState().retryWrites();
  await waitForWrites(stores);
}

export function getCreationIds(stores: AppStores) {
  return stores.creations.getState().creations.map(({ id }) => id);
}

/** Duplicates the seeded draft until `creationCount` creations are stored. */
export async function fillWithCopies(stores: AppStores, creationCount: number) {
  while (getCreationIds(stores).length < creationCount) {
    await stores.creations.getState().duplicateCreation('draft');
  }
  await waitForWrites(stores);
}
