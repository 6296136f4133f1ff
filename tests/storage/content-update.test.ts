import { waitForWrites } from '@/dev/storage/wait-for-writes';

import {
  buildContent,
  buildParts,
  openWorkshop,
  readState,
  readStateAfterRestart,
  startApp,
  startSeededApp,
} from './storage-harness';

// Replaces the object "cone" with "pebble". It has no surface, so "bronze" is removed too.
const UPDATED_CONTENT = { ...buildContent(['pebble', 'sphere', 'ring', 'spoon']), surfaces: [] };

async function startUpdatedApp() {
  const { device, stores } = await startSeededApp();
  const oldState = await readState(stores);
  const updatedDevice = { ...device, content: UPDATED_CONTENT };
  return { device, updatedDevice, oldState, stores: await startApp(updatedDevice) };
}

test('keeps every creation, with the parts of a removed object and surface', async () => {
  const { stores, oldState } = await startUpdatedApp();

  const { database } = await readState(stores);

  expect(database.creations).toEqual(oldState.database.creations);
  expect(database.parts).toEqual([buildParts('draft', 3), buildParts('finished', 3)]);
});

test('keeps the part of a removed object and surface when its creation is edited', async () => {
  const { updatedDevice, stores } = await startUpdatedApp();
  const workshop = await openWorkshop(updatedDevice, stores, 'draft');

  workshop.addPart('sphere');
  workshop.save();
  await waitForWrites(stores);

  const parts = await (await startApp(updatedDevice)).creations.getState().loadParts('draft');
  expect(parts).toHaveLength(4);
  expect(parts[1]).toMatchObject({ objectId: 'cone', surfaceId: 'bronze' });
});

test('omits the state of a removed object and locks an added one', async () => {
  const { stores } = await startUpdatedApp();

  const { cone, pebble, sphere } = stores.progress.getState().objectStates;

  expect([cone, pebble.status, sphere.status]).toEqual([undefined, 'locked', 'collected']);
});

test('keeps the saved hint order and appends an added object', async () => {
  const { stores } = await startUpdatedApp();

  expect(stores.preferences.getState().hintOrder).toEqual(['spoon', 'sphere', 'ring', 'pebble']);
});

test('restores the state of an object that a later update adds again', async () => {
  const { device, oldState } = await startUpdatedApp();

  expect(await readStateAfterRestart(device)).toEqual(oldState);
});
