import { act, fireEvent, screen } from '@testing-library/react-native';

import { MARKER_RETENTION_MS } from '@/domain/tracking/marker-tracks';
import {
  createContentWithMarkers,
  readStoredData,
  spyOnDatabase,
  waitUntil,
} from '@/tests/support/device-check';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

const content = createContentWithMarkers(3);
const [first, second, third] = content.sculptures;

async function startWalk(scenarioName = 'nothing_found') {
  const { databaseFile, getConnection } = spyOnDatabase();
  const dependencies = { content, databaseFile };
  const app = await renderApp(scenarioName, { url: '/settings', dependencies });
  const { getState } = app.dependencies.arSession;
  await pressButton('Device check');
  await pressButton('Start the walk');

  async function scanPlaque(sculptureId: string) {
    act(() => app.arControls.aimAtSculpture(sculptureId));
    await waitUntil(
      () => getState().markerSculptureId === sculptureId && getState().isMarkerStable,
    );
  }

  return {
    ...app,
    scanPlaque,
    waitForMarkers: () => waitUntil(() => getState().registrationDurationMs !== null),
    readData: () => readStoredData(app.dependencies, getConnection()),
  };
}

function getResult({ titleEn }: typeof first) {
  const row = screen.getByRole('listitem', { name: new RegExp(`^${titleEn} · `) });
  return row.props['aria-label'].split(' · ').slice(1).join(' ').replace('\u00A0', ' ');
}

test('shows how quickly a plaque was recognised, and the next missing one', async () => {
  const { waitForMarkers, scanPlaque } = await startWalk();
  await waitForMarkers();

  await scanPlaque(first.id);

  expect(getResult(first)).toMatch(/^Recognised [01]\.\d s$/);
  expect(getResult(second)).toBe('Missing');
});

test('marks a plaque as slow when the camera rested on it for seconds', async () => {
  const { waitForMarkers, scanPlaque, arControls } = await startWalk();
  await waitForMarkers();
  act(() => arControls.aimAtSculpture(first.id));
  act(() => arControls.setLowLight(true));
  await advanceTime(5000);

  act(() => arControls.setLowLight(false));
  await scanPlaque(first.id);

  expect(getResult(first)).toMatch(/^Slow [56]\.\d s$/);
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
    'Missing',
    expect.stringMatching(/^Recognised/),
    'Missing',
  ]);
});

test('filters the list without stopping the camera', async () => {
  const { scanPlaque, dependencies } = await startWalk();
  await scanPlaque(second.id);

  await pressButton('Show the results: 1/3');
  fireEvent.press(screen.getByRole('switch', { name: 'Only missing and slow' }));

  expect(screen.queryByRole('listitem', { name: /Recognised/ })).toBeNull();
  expect(dependencies.arSession.getState().status).toBe('running');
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

test('explains a denied camera', async () => {
  const { cameraPermission } = await startWalk('camera_denied');

  await pressButton('Open settings');

  expect(cameraPermission.getOpenSettingsCount()).toBe(1);
});
