import { fireEvent, screen } from '@testing-library/react-native';

import { getById } from '@/domain/content';
import { appendCheckDigit } from '@/domain/plaque-code';
import { openHunt, typePlaqueCode } from '@/tests/support/hunt';
import { pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const NO_OBJECT = 'No object here – keep looking';

const { objects, sculptures } = testContent;
const [firstObject] = objects;
const firstSculpture = getById(sculptures, firstObject.sculptureId);
const emptySculpture = sculptures.find(({ hiddenObjectId }) => hiddenObjectId === null)!;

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

  test('keeps its object when a marker is recognised below the hint sheet', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await typePlaqueCode(firstSculpture.plaqueCode);
    fireEvent.press(screen.getByHintText('Opens the whole hint'));
    await scanSculpture(emptySculpture.id);

    await pressButton('Keep searching');

    expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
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

  test('has its card replaced by an object in view', async () => {
    const { scanSculpture } = await openHunt('nothing_found');
    await typePlaqueCode(emptySculpture.plaqueCode);

    await scanSculpture(firstSculpture.id);

    expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
  });

  test('marks its sculpture as seen', async () => {
    const { stores } = await openHunt('camera_denied');

    await typePlaqueCode(emptySculpture.plaqueCode);

    expect(stores.progress.getState().seenSculptures[emptySculpture.id]).toBeDefined();
  });

  test('keeps its error after a surplus digit', async () => {
    await openHunt('camera_denied');

    await typePlaqueCode(`${mistypedCode}8`);

    expect(screen.getByText(/isn’t quite right/)).toBeVisible();
  });

  test('accepts a retyped code after a surplus digit', async () => {
    await openHunt('nothing_found');
    await typePlaqueCode(`${mistypedCode}8`);

    for (const key of ['Again', ...firstSculpture.plaqueCode]) {
      await pressButton(key);
    }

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
