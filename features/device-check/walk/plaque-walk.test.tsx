import { act, fireEvent, screen } from '@testing-library/react-native';

import { MARKER_RETENTION_MS } from '@/domain/tracking/marker-tracks';
import {
  createContentWithMarkers,
  readStoredData,
  spyOnDatabase,
} from '@/tests/support/device-check';
import { scanSculpture } from '@/tests/support/hunt';
import { advanceTime, pressButton, renderApp, waitUntil } from '@/tests/support/render-app';

const content = createContentWithMarkers(3);
const [first, second, third] = content.sculptures;

async function startWalk(scenarioName = 'nothing_found') {
  const { databaseFile, getConnection } = spyOnDatabase();
  const dependencies = { content, databaseFile };
  const app = await renderApp(scenarioName, { url: '/settings', dependencies });
  const { getState } = app.dependencies.arSession;
  await pressButton('Device check');
  await pressButton('Start the walk');

  return {
    ...app,
    scanPlaque: (sculptureId: string) => scanSculpture(app, sculptureId),
    waitForMarkers: () => waitUntil(() => getState().registrationDurationMs !== null),
    readData: () => readStoredData(app.dependencies, getConnection()),
  };
}

function getResult({ titleEn }: typeof first) {
  const row = screen.getByRole('listitem', { name: new RegExp(`^${titleEn} · `) });
  return row.props['aria-label'].replaceAll('\u00A0', ' ').split(' · ').slice(1).join(' ');
}

test('shows how quickly the plaque in view was recognised', async () => {
  const { waitForMarkers, scanPlaque } = await startWalk();
  await waitForMarkers();

  await scanPlaque(first.id);

  expect(getResult(first)).toMatch(/^Recognised [01]\.\d s$/);
});

test('names the next plaque after a scan', async () => {
  const { scanPlaque } = await startWalk();

  await scanPlaque(first.id);

  expect(getResult(second)).toBe('Not scanned');
});

describe('a plaque on which the camera rested for seconds', () => {
  async function scanSlowly() {
    const walk = await startWalk();
    await walk.waitForMarkers();
    act(() => walk.arControls.aimAtSculpture(first.id));
    act(() => walk.arControls.setLowLight(true));
    await advanceTime(5000);
    act(() => walk.arControls.setLowLight(false));
    await walk.scanPlaque(first.id);
    await pressButton('Show the results: 1/3');
    return walk;
  }

  test('is marked as slow', async () => {
    await scanSlowly();

    expect(getResult(first)).toMatch(/^Slow [56]\.\d s$/);
  });

  test('stays slow when it is recognised again below the list', async () => {
    const { arControls, scanPlaque } = await scanSlowly();
    act(() => arControls.aimAtSculpture(null));
    await advanceTime(2 * MARKER_RETENTION_MS);

    await scanPlaque(first.id);

    expect(getResult(first)).toMatch(/^Slow/);
  });
});

test('stores nothing, even for a plaque that hides an object', async () => {
  const { waitForMarkers, scanPlaque, readData } = await startWalk();
  const expectedData = await readData();
  await waitForMarkers();

  for (const { id } of [first, second, third]) {
    await scanPlaque(id);
  }
  await advanceTime(MARKER_RETENTION_MS);

  expect([first, second, third].some(({ hiddenObjectId }) => hiddenObjectId)).toBe(true);
  expect(screen.getByText('Every plaque was recognised.')).toBeOnTheScreen();
  expect(await readData()).toEqual(expectedData);
});

test('keeps the walk after leaving the device check', async () => {
  const { scanPlaque } = await startWalk();
  await scanPlaque(second.id);

  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Device check');
  await pressButton('Show the results');

  expect([first, second, third].map(getResult)).toEqual([
    'Not scanned',
    expect.stringMatching(/^Recognised/),
    'Not scanned',
  ]);
});

test('opens the list without stopping the camera', async () => {
  const { scanPlaque, dependencies } = await startWalk();
  await scanPlaque(second.id);

  await pressButton('Show the results: 1/3');

  expect(dependencies.arSession.getState().status).toBe('running');
});

test('filters recognised plaques out of the list', async () => {
  const { scanPlaque } = await startWalk();
  await scanPlaque(second.id);
  await pressButton('Show the results: 1/3');

  fireEvent.press(screen.getByRole('switch', { name: 'Only unscanned and slow' }));

  expect(screen.queryByRole('listitem', { name: /Recognised/ })).toBeNull();
});

test('clears the results after a confirmation', async () => {
  const { scanPlaque } = await startWalk();
  await scanPlaque(first.id);
  await pressButton('Close');
  await pressButton('Show the results');

  await pressButton('Start a new walk');
  await pressButton('Clear the results');

  expect(screen.getByText('0 of 3 recognised')).toBeOnTheScreen();
});

test('offers the system settings for a denied camera', async () => {
  const { cameraPermission } = await startWalk('camera_denied');

  await pressButton('Open settings');

  expect(cameraPermission.getOpenSettingsCount()).toBe(1);
});

test('tells the staff to use another device when AR is unsupported', async () => {
  await startWalk('ar_unsupported');

  expect(screen.getByText(/For scanning, use another device/)).toBeOnTheScreen();
});
