import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { openHunt } from '@/tests/support/hunt';
import { pressButton, renderApp } from '@/tests/support/render-app';
import { firstFact, object, quiz, sculpture, signWork, tapObject } from '@/tests/support/visit';

describe('11. offline', () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;
  afterEach(() => void Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket }));

  test('completes find, collect, build and save without a network call', async () => {
    const openConnection = jest.fn(() => {
      throw new Error('network is unavailable');
    });
    Object.assign(globalThis, {
      fetch: openConnection,
      XMLHttpRequest: openConnection,
      WebSocket: openConnection,
    });
    const { scanSculpture, restartApp } = await openHunt('first_launch');

    for (const buttonName of ['Let’s go', 'Skip', 'Start scanning', 'Turn on the camera']) {
      await pressButton(buttonName);
    }
    await scanSculpture(sculpture.id);
    await tapObject();
    await pressButton('Continue');
    await pressButton('Skip');
    await pressButton('Gallery');
    await pressButton(`Collect ${object.nameEn}`);
    await pressButton('Workshop');
    await pressButton('Skip');
    fireEvent.press(await screen.findByRole('radio', { name: '3D' }));
    await pressButton(`Add ${object.nameEn}`);
    await pressButton('Finish');
    await signWork('Mia', 'Moon Walker');
    await restartApp('/studio');

    expect(screen.getByRole('button', { name: /^Moon Walker/ })).toBeOnTheScreen();
    expect(openConnection).not.toHaveBeenCalled();
  });
});

describe('12. language switch', () => {
  async function switchToEnglish() {
    await renderApp('with_creations', { dependencies: { deviceLanguage: 'de' } });
    // Mounts the Gallery in German first, so that the switch has to re-render it.
    await pressButton('Galerie');
    await pressButton('Start');
    await pressButton('Einstellungen');
    fireEvent.press(screen.getByRole('radio', { name: 'English' }));
    await pressButton('Back');
  }

  test('shows object names in English', async () => {
    await switchToEnglish();

    await pressButton('Gallery');

    expect(screen.getByText(object.nameEn)).toBeOnTheScreen();
  });

  test.each([
    ['Facts', firstFact.textEn],
    ['Quiz', quiz.questionEn],
  ])('shows %s in English', async (buttonName, expectedText) => {
    await switchToEnglish();
    await pressButton('Gallery');
    await pressButton(object.nameEn);

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps saved titles unchanged', async () => {
    await switchToEnglish();

    await pressButton('Studio');

    expect(screen.getByText(SAMPLE_FIGURES[0].title)).toBeOnTheScreen();
  });
});
