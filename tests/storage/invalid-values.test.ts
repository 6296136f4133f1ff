import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { getById } from '@/domain/content';
import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { createCreationRepository } from '@/services/database/creation-repository';

import { buildParts, queryDatabase, startApp, startSeededApp } from './storage-harness';

const [rootPart, middlePart, lastPart] = buildParts('draft', 3);

describe.each<[string, Partial<Part>]>([
  ['a NaN scale', { scale: NaN }],
  ['scale 0', { scale: 0 }],
  ['an infinite position', { position: [0, Infinity, 0] }],
  ['a zero rotation', { rotation: [0, 0, 0, 0] }],
  ['a duplicate id', { id: rootPart.id }],
  ['another creationId', { creationId: 'unknown' }],
])('saveParts with %s', (_description, fields) => {
  test('throws and does not block the next write', async () => {
    const { stores } = await startSeededApp();
    const { saveParts } = stores.creations.getState();

    expect(() => saveParts('draft', [rootPart, { ...middlePart, ...fields }])).toThrow(RangeError);
    stores.progress.getState().markObjectFound('ring');
    await waitForWrites(stores);

    expect(stores.writeQueue.getState().status).toBe('idle');
  });
});

async function restartAfterStatement(statement: string) {
  const { device } = await startSeededApp();
  await queryDatabase(device, statement);
  return startApp(device);
}

test.each<[string, Partial<Part>]>([
  [`positionX = 'left'`, { position: [0, 0, 0] }],
  ['positionY = 9e999', { position: [0, 0, 0] }],
  ['scale = 0', { scale: 1 }],
  [`rotationW = 'x'`, { rotation: [0, 0, 0, 1] }],
  [`parentPartId = id`, { parentPartId: null }],
  [`parentPartId = 'unknown'`, { parentPartId: null }],
  [`twinPartId = id`, {}],
  [`twinPartId = 'unknown'`, {}],
  [`twinPartId = '${rootPart.id}'`, {}],
])('a stored part with %s loses only that field', async (assignment, expectedFields) => {
  const stores = await restartAfterStatement(
    `UPDATE Part SET ${assignment} WHERE id = '${middlePart.id}'`,
  );

  const parts = await stores.creations.getState().loadParts('draft');

  expect(parts).toEqual([rootPart, { ...middlePart, ...expectedFields }, lastPart]);
});

test('a stored cycle of parents loses one join', async () => {
  const stores = await restartAfterStatement(
    `UPDATE Part SET parentPartId = '${lastPart.id}' WHERE id = '${rootPart.id}'`,
  );

  const parts = await stores.creations.getState().loadParts('draft');

  expect(parts.map((part) => part.parentPartId)).toEqual([lastPart.id, rootPart.id, null]);
});

test('a creation with too many stored parts opens with the first MAX_PART_COUNT', async () => {
  const { device, stores } = await startSeededApp();
  const draft = getById(stores.creations.getState().creations, 'draft');
  const connection = await device.databaseFile.openConnection();
  await createCreationRepository(connection, device.logError).saveCreation(
    draft,
    buildParts('draft', MAX_PART_COUNT + 1),
  );

  const parts = await (await startApp(device)).creations.getState().loadParts('draft');

  expect(parts).toEqual(buildParts('draft', MAX_PART_COUNT));
});

test.each(['9e18', '-1', `'yesterday'`])(
  'a stored createdAt of %s becomes builtAt',
  async (value) => {
    const stores = await restartAfterStatement(`UPDATE Creation SET createdAt = ${value}`);

    const { createdAt, builtAt } = getById(stores.creations.getState().creations, 'draft');

    expect(createdAt).toBe(builtAt);
  },
);

test('a stored collectedAt that is no date becomes foundAt', async () => {
  const stores = await restartAfterStatement('UPDATE ObjectState SET collectedAt = 9e18');

  const { collectedAt, foundAt } = stores.progress.getState().objectStates.sphere;

  expect(collectedAt).toBe(foundAt);
});
