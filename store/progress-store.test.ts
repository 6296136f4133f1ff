import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { startApp, startSeededApp } from '@/tests/storage/storage-harness';

test('counts the sculpture of a found object as seen at the time of the find', async () => {
  const { progress } = (await startSeededApp()).stores;

  progress.getState().markObjectFound('ring');

  const { seenSculptures, objectStates } = progress.getState();
  expect(seenSculptures['ring-sculpture'].seenAt).toBe(objectStates.ring.foundAt);
});

test('keeps the first seenAt when a sculpture is seen again', async () => {
  const { progress } = (await startSeededApp()).stores;
  const expectedSculptures = progress.getState().seenSculptures;

  progress.getState().markSculptureSeen('cone-sculpture');

  expect(progress.getState().seenSculptures).toEqual(expectedSculptures);
});

test('removes a favourite on the second toggle', async () => {
  const { device, stores } = await startSeededApp();

  stores.progress.getState().toggleFavorite('cone-sculpture');
  stores.progress.getState().toggleFavorite('cone-sculpture');
  await waitForWrites(stores);

  const { seenSculptures } = (await startApp(device)).progress.getState();
  expect(seenSculptures['cone-sculpture'].favoritedAt).toBeNull();
});

test('does not make an unseen sculpture a favourite', async () => {
  const { progress } = (await startSeededApp()).stores;

  progress.getState().toggleFavorite('plain-sculpture');

  expect(progress.getState().seenSculptures['plain-sculpture']).toBeUndefined();
});
