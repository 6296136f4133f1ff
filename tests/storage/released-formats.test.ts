import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { waitForWrites } from '@/dev/storage/wait-for-writes';
import { MIGRATIONS } from '@/services/database/migrations';

import {
  buildParts,
  createTestDevice,
  getCreationIds,
  queryDatabase,
  readState,
  startApp,
} from './storage-harness';

const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
const fixtureNames = readdirSync(FIXTURES_DIRECTORY).filter((name) => name.startsWith('version-'));

test('the latest schema version has a fixture', () => {
  expect(fixtureNames).toContain(`version-${MIGRATIONS.length}`);
});

describe.each(fixtureNames)('the files of %s', (fixtureName) => {
  function readFixture(fileName: string) {
    return readFileSync(join(FIXTURES_DIRECTORY, fixtureName, fileName));
  }

  async function startAppOnFixture() {
    const device = createTestDevice(readFixture('findling.db'));
    // Literals, because the keys are part of the released format.
    device.keyValueStorage.setString(
      'playerProgress',
      readFixture('player-progress.json').toString(),
    );
    if (existsSync(join(FIXTURES_DIRECTORY, fixtureName, 'device-settings.json'))) {
      device.settingsStorage.setString(
        'deviceSettings',
        readFixture('device-settings.json').toString(),
      );
    }
    return { device, stores: await startApp(device) };
  }

  test('load completely', async () => {
    const { stores } = await startAppOnFixture();

    const expectedState = JSON.parse(readFixture('expected-state.json').toString());
    expect(await readState(stores)).toEqual(expectedState);
  });

  test('accept a new creation', async () => {
    const { device, stores } = await startAppOnFixture();

    stores.creations.getState().saveParts('new', buildParts('new', 2));
    await waitForWrites(stores);

    const { loadParts } = (await startApp(device)).creations.getState();
    expect(await loadParts('new')).toEqual(buildParts('new', 2));
  });

  test('migrate to the schema of a new installation', async () => {
    const { device } = await startAppOnFixture();
    const newDevice = createTestDevice();
    await startApp(newDevice);

    const expectedSchema = await queryDatabase(newDevice, SCHEMA_QUERY);
    expect(await queryDatabase(device, SCHEMA_QUERY)).toEqual(expectedSchema);
  });
});

test('the migration from version 1 removes a draft that has no parts', async () => {
  const device = createTestDevice(readFileSync(join(FIXTURES_DIRECTORY, 'version-1/findling.db')));
  await queryDatabase(device, `DELETE FROM Part WHERE creationId = 'draft'`);

  expect(getCreationIds(await startApp(device))).toEqual(['finished']);
});
