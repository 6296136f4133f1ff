import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getById } from '@/domain/content';
import { START_TIMEOUT_MS, WARNING_DEBOUNCE_MS } from '@/domain/tracking/ar-state';
import { MARKER_RETENTION_MS, STABLE_TRACKING_MS } from '@/domain/tracking/marker-tracks';
import { pressHardwareBack, setAppState } from '@/tests/support/device-events';
import { CAMERA_START_MS, openHunt } from '@/tests/support/hunt';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const NO_OBJECT = 'No object here – keep looking';
const TRACKING_WARNING = 'Move closer / more light';
const SEARCH_PROMPT = 'Point at the plaque';

const { objects, sculptures, facts } = testContent;
const [firstObject] = objects;
const firstSculpture = getById(sculptures, firstObject.sculptureId);
const emptySculpture = sculptures.find(({ hiddenObjectId }) => hiddenObjectId === null)!;

describe('camera access', () => {
  test('is explained before the system asks', async () => {
    await openHunt('camera_undetermined');

    expect(screen.getByText('The hunt needs your camera')).toBeVisible();
  });

  test('starts searching once it is granted', async () => {
    await openHunt('camera_undetermined');

    await pressButton('Turn on the camera');
    await advanceTime(CAMERA_START_MS);

    expect(screen.getByText(SEARCH_PROMPT)).toBeVisible();
  });

  test('starts searching on return from settings with access granted', async () => {
    const { cameraPermission } = await openHunt('camera_denied');
    await pressButton('Open settings');
    await setAppState('background');

    cameraPermission.setStatus('granted');
    await setAppState('active');
    await advanceTime(CAMERA_START_MS);

    expect(screen.getByText(SEARCH_PROMPT)).toBeVisible();
  });

  test('is said to be off once it is denied', async () => {
    await openHunt('camera_denied');

    expect(screen.getByText(/^Camera access is off/)).toBeVisible();
  });

  test('is not offered on an unsupported device', async () => {
    await openHunt('ar_unsupported', { cameraStatus: 'undetermined' });

    expect(screen.getByText('Scanning needs a supported device')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Turn on the camera' })).toBeNull();
  });

  test('Retry after a failed start starts the camera again', async () => {
    await openHunt('ar_start_failure');
    await advanceTime(START_TIMEOUT_MS);

    await pressButton('Retry');

    expect(screen.getByText('Starting the camera …')).toBeVisible();
  });
});

describe('hint', () => {
  async function openHintOrder() {
    const app = await openHunt('nothing_found');
    await advanceTime(CAMERA_START_MS);
    fireEvent.press(screen.getByHintText('Opens the whole hint'));
    await pressButton('Change order');
    return app;
  }

  test.each(['in_progress', 'camera_undetermined', 'camera_denied', 'ar_unsupported'])(
    'is visible in the scenario %s',
    async (scenarioName) => {
      await openHunt(scenarioName, { foundCount: 0, collectedCount: 0 });

      expect(screen.getByText(firstObject.clueEn)).toBeVisible();
    },
  );

  test('opens Hint Order over the running session', async () => {
    const { dependencies } = await openHintOrder();

    expect(screen.getByRole('button', { name: `Make next: ${objects[4].clueEn}` })).toBeVisible();
    expect(dependencies.arSession.getState().status).toBe('running');
  });

  test('returns from Hint Order with the back button', async () => {
    await openHintOrder();
    await pressButton(`Make next: ${objects[4].clueEn}`);

    await pressHardwareBack();

    expect(screen.getByText(objects[4].hintEn)).toBeVisible();
    expect(screen).toHavePathname('/hunt');
  });

  test('is read aloud', async () => {
    const { stores, speech } = await openHunt('nothing_found');

    act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));
    await advanceTime(15_000);

    expect(speech.spokenTexts.join(' ')).toContain(firstObject.hintEn);
  });

  test.each([
    ['Workshop', 'all_collected', '/workshop'],
    ['Collect finds', 'all_found', '/gallery'],
  ])(
    'is replaced by a %s button in the scenario %s',
    async (label, scenarioName, expectedPathname) => {
      await openHunt(scenarioName);

      await pressButton(label);

      expect(screen).toHavePathname(expectedPathname);
    },
  );
});

describe('a locked object', () => {
  test('is shown but disabled until its marker is stable', async () => {
    const { arControls } = await openHunt('nothing_found');

    act(() => arControls.aimAtSculpture(firstSculpture.id));
    await advanceTime(CAMERA_START_MS + STABLE_TRACKING_MS / 2);

    expect(screen.getByText('Hold still …')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Glowing object' })).toBeDisabled();
  });

  test('is announced when it becomes tappable', async () => {
    const { scanSculpture } = await openHunt('nothing_found');

    await scanSculpture(firstSculpture.id);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Something is hidden at ${firstSculpture.titleEn}. Tap the object.`,
    );
  });

  test('can be found without being the hinted one', async () => {
    const { scanSculpture, stores } = await openHunt('nothing_found');
    await scanSculpture(objects[7].sculptureId);

    await pressButton('Glowing object');

    expect(stores.progress.getState().objectStates[objects[7].id].status).toBe('found');
  });
});

describe('a sculpture with nothing to find', () => {
  test('is marked as seen', async () => {
    const { scanSculpture, stores } = await openHunt('nothing_found');

    await scanSculpture(emptySculpture.id);

    expect(stores.progress.getState().seenSculptures[emptySculpture.id]).toBeDefined();
  });

  test('is said to be in the album', async () => {
    const { scanSculpture } = await openHunt('nothing_found');

    await scanSculpture(emptySculpture.id);

    expect(screen.getByText('Now in your album.')).toBeVisible();
  });

  test('shows a fact when it hides no object', async () => {
    const { scanSculpture } = await openHunt('nothing_found');

    await scanSculpture(emptySculpture.id);

    expect(screen.getByText(NO_OBJECT)).toBeVisible();
    expect(screen.getByText(getById(facts, emptySculpture.factIds[0]).textEn)).toBeVisible();
  });

  test('names the object that was already found there', async () => {
    const { scanSculpture } = await openHunt('in_progress');

    await scanSculpture(firstSculpture.id);

    expect(screen.getByText(`Already found: ${firstObject.nameEn}`)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Tap the object' })).toBeNull();
  });

  test('keeps its card after the visitor lowers the phone', async () => {
    const { scanSculpture, arControls } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    act(() => arControls.aimAtSculpture(null));
    await advanceTime(2 * MARKER_RETENTION_MS);

    expect(screen.getByText(NO_OBJECT)).toBeVisible();
  });

  test('does not reopen its card while the marker stays in view', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    await pressButton('Got it');
    await advanceTime(2 * MARKER_RETENTION_MS);

    expect(screen.queryByText(NO_OBJECT)).toBeNull();
  });

  test('reopens its card when scanned again later', async () => {
    const { scanSculpture, arControls } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);
    await pressButton('Got it');
    act(() => arControls.aimAtSculpture(null));
    await advanceTime(2 * MARKER_RETENTION_MS);

    await scanSculpture(emptySculpture.id);

    expect(screen.getByText(NO_OBJECT)).toBeVisible();
  });

  test('is replaced by the next hidden object', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    await scanSculpture(firstSculpture.id);

    expect(screen.queryByText(NO_OBJECT)).toBeNull();
    expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
  });

  test.each([WARNING_DEBOUNCE_MS, MARKER_RETENTION_MS])(
    'causes no tracking warning %i ms after the visitor walks on',
    async (walkMs) => {
      const { scanSculpture, arControls } = await openHunt('nothing_found');
      await scanSculpture(emptySculpture.id);

      act(() => arControls.aimAtSculpture(null));
      await advanceTime(walkMs + 100);

      expect(screen.queryByText(TRACKING_WARNING)).toBeNull();
    },
  );
});
