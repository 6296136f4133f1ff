import { waitForWrites } from '@/dev/storage/wait-for-writes';

import { readStateAfterRestart, startSeededApp } from './storage-harness';
import { UNUSUAL_NAMES } from './unusual-names';

test.each(Object.entries(UNUSUAL_NAMES))('stores names with %s as typed', async (_kind, name) => {
  const { device, stores } = await startSeededApp();

  stores.creations.getState().finishCreation('draft', { title: name, artistName: name });
  await waitForWrites(stores);

  const { database, preferences } = await readStateAfterRestart(device);
  expect(database.creations[0]).toMatchObject({ title: name, artistName: name });
  expect(preferences.lastArtistName).toBe(name);
});
