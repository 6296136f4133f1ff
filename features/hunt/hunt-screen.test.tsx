import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getById } from '@/domain/content';
import { appendCheckDigit } from '@/domain/plaque-code';
import {
  MARKER_RETENTION_MS,
  START_TIMEOUT_MS,
  WARNING_DEBOUNCE_MS,
} from '@/domain/tracking/tracking-state';
import { bundledContent } from '@/services/bundled-content';
import { setAppState } from '@/tests/support/device-events';
import { openHunt, typePlaqueCode } from '@/tests/support/hunt';
import { advanceTime, pressButton } from '@/tests/support/render-app';

const NO_OBJECT = 'No object here – keep looking';
const TRACKING_WARNING = 'Move closer / more light';
const SEARCH_PROMPT = 'Point at a sculpture’s plaque';

const { objects, sculptures, facts } = bundledContent;
const [firstObject] = objects;
const firstSculpture = getById(sculptures, firstObject.sculptureId);
const emptySculpture = sculptures.find(({ hiddenObjectId }) => hiddenObjectId === null)!;

describe('camera access', () => {
  test('explains before it asks, then starts searching', async () => {
    await openHunt('camera_undetermined');
    expect(screen.getByText('The hunt needs your camera')).toBeVisible();

    await pressButton('Turn on the camera');

    expect(screen.getByText(SEARCH_PROMPT)).toBeVisible();
  });

  test('starts searching on return from settings with access granted', async () => {
    const { cameraPermission } = await openHunt('camera_denied');
    await pressButton('Open settings');
    await setAppState('background');

    cameraPermission.setStatus('granted');
    await setAppState('active');

    expect(screen.getByText(SEARCH_PROMPT)).toBeVisible();
  });

  test('is never requested on an unsupported device', async () => {
    await openHunt('ar_unsupported', { cameraStatus: 'undetermined' });

    expect(screen.getByText('Scanning needs a supported device')).toBeVisible();
  });

  test('Retry after a failed start starts the camera again', async () => {
    await openHunt('ar_start_failure');
    await advanceTime(START_TIMEOUT_MS);

    await pressButton('Retry');

    expect(screen.getByText('Starting the camera …')).toBeVisible();
  });
});

describe('hint', () => {
  test.each(['in_progress', 'camera_undetermined', 'camera_denied', 'ar_unsupported'])(
    'is visible in the scenario %s',
    async (scenarioName) => {
      await openHunt(scenarioName, { foundCount: 0, collectedCount: 0 });

      expect(screen.getByText(firstObject.hintEn)).toBeVisible();
    },
  );

  test('opens Hint Order', async () => {
    await openHunt('nothing_found');

    fireEvent.press(screen.getByHintText('Opens the hint order'));

    expect(screen).toHavePathname('/hint-order');
  });

  test('announces nothing about the camera while Hint Order is open', async () => {
    await openHunt('nothing_found');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    fireEvent.press(screen.getByHintText('Opens the hint order'));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test.each([
    ['Workshop', '/workshop'],
    ['Collect finds', '/gallery'],
  ])('is replaced by a %s button when all objects are found', async (label, expectedPathname) => {
    await openHunt('all_found');

    await pressButton(label);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('a locked object', () => {
  test('is shown but disabled until its marker is stable', async () => {
    const { arControls } = await openHunt('nothing_found');

    act(() => arControls.aimAtSculpture(firstSculpture.id));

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
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    await scanSculpture(null);
    await advanceTime(MARKER_RETENTION_MS);

    expect(screen.getByText(NO_OBJECT)).toBeVisible();
  });

  test('does not reopen its card while the marker stays in view', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    await pressButton('Got it');
    await scanSculpture(emptySculpture.id);

    expect(screen.queryByText(NO_OBJECT)).toBeNull();
  });

  test('reopens its card when scanned again later', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);
    await pressButton('Got it');
    await scanSculpture(null);
    await advanceTime(MARKER_RETENTION_MS);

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

  test('causes no tracking warning when the visitor walks on', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await scanSculpture(emptySculpture.id);

    await scanSculpture(null);
    await advanceTime(WARNING_DEBOUNCE_MS);

    expect(screen.queryByText(TRACKING_WARNING)).toBeNull();
  });
});

describe('plaque code', () => {
  const mistypedCode = firstSculpture.plaqueCode.replace(/.$/, (digit) => `${(+digit + 1) % 10}`);

  test.each(['in_progress', 'camera_denied', 'ar_unsupported'])(
    'finds an object in the scenario %s',
    async (scenarioName) => {
      const { stores } = await openHunt(scenarioName, { foundCount: 0, collectedCount: 0 });
      await typePlaqueCode(firstSculpture.plaqueCode);

      await pressButton('Tap the object');

      expect(stores.progress.getState().objectStates[firstObject.id].status).toBe('found');
    },
  );

  test('shows the card of a sculpture without an object', async () => {
    await openHunt('camera_denied');

    await typePlaqueCode(emptySculpture.plaqueCode);

    expect(screen.getByText(NO_OBJECT)).toBeVisible();
  });

  test('takes precedence over the marker in view', async () => {
    const { scanSculpture, stores } = await openHunt('nothing_found');
    await typePlaqueCode(firstSculpture.plaqueCode);
    await scanSculpture(objects[1].sculptureId);

    await pressButton('Tap the object');

    expect(stores.progress.getState().objectStates[firstObject.id].status).toBe('found');
  });

  test('reports a wrong check digit as mistyped', async () => {
    await openHunt('camera_denied');

    await typePlaqueCode(mistypedCode);

    expect(screen.getByText(/isn’t quite right/)).toBeVisible();
  });

  test('reports a well-formed code of no sculpture as unknown', async () => {
    const unknownCode = Array.from({ length: 900 }, (_, index) =>
      appendCheckDigit(`${index + 100}`),
    ).find((code) => sculptures.every(({ plaqueCode }) => plaqueCode !== code))!;
    await openHunt('camera_denied');

    await typePlaqueCode(unknownCode);

    expect(screen.getByText(/No sculpture here has this number/)).toBeVisible();
  });

  test('clears the code at the first digit after a rejection', async () => {
    await openHunt('nothing_found');

    await typePlaqueCode(mistypedCode + firstSculpture.plaqueCode);

    expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
  });

  test('accepts a corrected last digit', async () => {
    await openHunt('nothing_found');
    await typePlaqueCode(mistypedCode);

    await pressButton('Delete last digit');
    await pressButton(firstSculpture.plaqueCode.slice(-1));

    expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
  });
});
