import { act, screen } from '@testing-library/react-native';

import { createFakeAr } from '@/dev/ar/create-fake-ar';
import { PHONE_PROFILES } from '@/dev/ar/simulated-phone';
import { createFakeSpeech } from '@/dev/speech/fake-speech';
import { createMemoryThumbnailStorage } from '@/dev/storage/memory-thumbnail-storage';
import { START_TIMEOUT_MS } from '@/domain/tracking/ar-state';
import {
  createContentWithMarkers,
  readStoredData,
  spyOnDatabase,
} from '@/tests/support/device-check';
import { setAppState } from '@/tests/support/device-events';
import { glRecord, layOutCanvas, resetGlRecord } from '@/tests/support/mock-expo-gl';
import { advanceTime, pressButton, renderApp, waitUntil } from '@/tests/support/render-app';

import { MAX_REGISTRATION_MS } from './checks/ar-checks';
import { CHECK_TIMEOUT_MS } from './checks/run-check';

jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));

const content = createContentWithMarkers(3);
const INCLUDE_HIDDEN = { includeHiddenElements: true };

let frameIntervalMs = 20;

beforeEach(() => {
  frameIntervalMs = 20;
  resetGlRecord();
});

// fiber has one render loop, which stalls for later tests if its requested frame never comes.
afterEach(() => advanceTime(1000));

async function openSettings(...[scenarioName, options]: Parameters<typeof renderApp>) {
  const app = await renderApp(scenarioName, {
    url: '/settings',
    ...options,
    dependencies: { content, ...options?.dependencies },
  });
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => Number(setTimeout(callback, frameIntervalMs)));
  return app;
}

/** Advances time until `isFinished`, and lays out the canvas whenever it is mounted. */
function runUntil(isFinished: () => unknown) {
  return waitUntil(() => {
    if (screen.queryByTestId('scene-canvas', INCLUDE_HIDDEN)) {
      layOutCanvas();
    }
    return isFinished();
  });
}

/** Resolves to the text of the check's row once it has a result. */
async function getResult(checkName: string) {
  const labelPattern = new RegExp(`^${checkName} · (Passed|Failed|Not checked)`);
  await runUntil(() => screen.queryByLabelText(labelPattern));
  return screen.getByLabelText(labelPattern).props['aria-label'].replaceAll('\u00A0', ' ');
}

async function runCheck(checkName: string) {
  await pressButton('Device check');
  return getResult(checkName);
}

test('passes every check on a working device, with its measured values', async () => {
  await openSettings('in_progress');

  expect(await runCheck('Markers')).toMatch(/Passed · 3 of 3 · 3\d\d ms each · \d\.\d s$/);
  expect(await getResult('3D')).toBe('3D · Passed · 40 parts · 50 fps');
  expect(await getResult('AR start')).toMatch(/Passed · First picture · \d/);
  expect(screen.getByText('9 of 9 passed')).toBeOnTheScreen();
});

test('names the device and the version', async () => {
  await openSettings('in_progress');

  await pressButton('Device check');

  expect(screen.getByText(/^Test phone · iOS 18.2 · Version/)).toBeOnTheScreen();
});

test('draws 40 parts in each measured frame', async () => {
  await openSettings('in_progress');

  await runCheck('3D');

  expect(glRecord.drawCallCountsByFrame.length).toBeGreaterThan(100);
  expect(Math.min(...glRecord.drawCallCountsByFrame)).toBeGreaterThanOrEqual(40);
});

test('leaves the stored progress, works and thumbnails as they were', async () => {
  const { databaseFile, getConnection } = spyOnDatabase();
  const { dependencies } = await openSettings('with_creations', { dependencies: { databaseFile } });
  const expectedData = await readStoredData(dependencies, getConnection());

  await runCheck('Markers');

  expect(expectedData.tables.Part).not.toHaveLength(0);
  expect(await readStoredData(dependencies, getConnection())).toEqual(expectedData);
});

test.each([
  ['database or disk is full', 'storage is full'],
  ['database disk image is malformed', 'saved data is damaged'],
  ['disk I/O error', 'did not save a test value'],
])('Storage names the cause of "%s"', async (message, expectedCause) => {
  const { faults } = await openSettings('in_progress');
  faults.failWhen(({ target }) => target === 'COMMIT', message);

  expect(await runCheck('Storage')).toMatch(new RegExp(`Failed .*${expectedCause}`));
});

test('Preferences fails when a value is not stored', async () => {
  const { faults } = await openSettings('in_progress');
  faults.failWhen(({ target }) => target === 'deviceCheck');

  expect(await runCheck('Preferences')).toMatch(/Failed .*did not save a test value/);
});

test('Models fails when a model is unreadable, and the 3D checks are skipped', async () => {
  await openSettings('model_load_failure');

  expect(await runCheck('Models')).toMatch(/Failed .*could not be loaded/);
  expect(await getResult('3D')).toBe('3D · Not checked · Needs “Models”');
  expect(await getResult('Thumbnail')).toBe('Thumbnail · Not checked · Needs “Models”');
});

test('3D fails at 10 frames a second', async () => {
  await openSettings('in_progress');
  frameIntervalMs = 100;

  expect(await runCheck('3D')).toMatch(/Failed · 40 parts · 10 fps · Large figures will stutter/);
});

test('3D fails when the canvas draws no frame', async () => {
  await openSettings('in_progress');
  await pressButton('Device check');

  await advanceTime(CHECK_TIMEOUT_MS);

  expect(await getResult('3D')).toMatch(/Failed .*did not answer in time/);
});

test('Thumbnail fails when the stored image is blank, and deletes it', async () => {
  const readPixels = async () => new Uint8Array(40_000);
  const thumbnailStorage = { ...createMemoryThumbnailStorage(), readPixels };
  await openSettings('in_progress', { dependencies: { thumbnailStorage } });

  expect(await runCheck('Thumbnail')).toMatch(/Failed · 0% drawn .*shows no figure/);
  expect(await thumbnailStorage.listFileNames()).toEqual([]);
});

test('Voices names the missing language', async () => {
  await openSettings('in_progress', { dependencies: { speech: createFakeSpeech(['en']) } });

  expect(await runCheck('Voices')).toMatch(/Failed · 1 of 2 languages · No German voice/);
});

test('Camera asks for access that is undetermined', async () => {
  await openSettings('camera_undetermined');

  expect(await runCheck('Camera')).toBe('Camera · Passed · Allowed');
});

test('Camera offers the settings when access is denied', async () => {
  const { cameraPermission } = await openSettings('camera_denied');

  expect(await runCheck('Camera')).toMatch(/Failed .*access is turned off/);
  await pressButton('Open settings');
  expect(cameraPermission.getOpenSettingsCount()).toBe(1);
});

test('"Run again" passes once the cause is gone', async () => {
  const { cameraPermission } = await openSettings('camera_denied');
  expect(await runCheck('Markers')).toBe('Markers · Not checked · Needs “Camera”');
  cameraPermission.setStatus('granted');

  await pressButton('Run again');

  expect(await getResult('Markers')).toMatch(/Passed/);
});

test('Camera fails on a device without AR', async () => {
  await openSettings('ar_unsupported');

  expect(await runCheck('Camera')).toMatch(/Failed .*does not support AR/);
});

test('AR start fails when no frame arrives', async () => {
  await openSettings('ar_start_failure');
  await runCheck('Camera');

  await advanceTime(START_TIMEOUT_MS);

  expect(await getResult('AR start')).toMatch(/Failed .*sent no picture/);
});

test('Markers fails when the camera loses tracking', async () => {
  const { arControls } = await openSettings('in_progress');
  await runCheck('AR start');

  act(() => arControls.loseTracking());

  expect(await getResult('Markers')).toMatch(/Failed .*could not find its bearings/);
});

test('Markers fails when registration takes more than a minute', async () => {
  const slowContent = createContentWithMarkers(40);
  const profile = { ...PHONE_PROFILES.android, restartMs: 2000 };
  const { arSession, arViews } = createFakeAr(slowContent, { profile, isAutomatic: false });
  await openSettings('in_progress', { dependencies: { content: slowContent, arSession, arViews } });
  await runCheck('AR start');

  await advanceTime(MAX_REGISTRATION_MS);

  expect(await getResult('Markers')).toMatch(/Failed · \d+ of 40 .*not all ready after a minute/);
});

test('releases the camera in the background, and completes the check afterwards', async () => {
  await openSettings('in_progress');
  await runCheck('AR start');

  await setAppState('background');
  expect(screen.queryByTestId('fake-hunt-view', INCLUDE_HIDDEN)).toBeNull();
  await advanceTime(2 * MAX_REGISTRATION_MS);
  await setAppState('active');

  expect(await getResult('Markers')).toMatch(/Passed · 3 of 3/);
});

test('shows the latest errors, and the older ones on request', async () => {
  const { dependencies } = await openSettings('in_progress');
  [1, 2, 3, 4].forEach((index) => dependencies.logError('test', new Error(`cause ${index}`)));
  await pressButton('Device check');
  expect(screen.getAllByText(/^Error: cause/)).toHaveLength(3);

  await pressButton('Show all 4');

  expect(screen.getByText('Error: cause 1')).toBeOnTheScreen();
});
