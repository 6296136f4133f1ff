import { fireEvent, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { tutorial } from '@/locales/en';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

function countPlayingAnimations() {
  return screen.UNSAFE_getAllByType(LottieView).filter(({ props }) => props.autoPlay).length;
}

afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

test('shows the Build tutorial before the first Workshop visit', async () => {
  await renderApp('in_progress', { buildTutorialDone: false, foundCount: 3 });

  await pressButton('Workshop');

  expect(screen.getByRole('heading', { name: 'How to build' })).toBeOnTheScreen();
});

test('stores the flag on Skip', async () => {
  const { restartApp } = await renderApp('in_progress', {
    url: '/workshop',
    buildTutorialDone: false,
  });

  await pressButton('Skip');

  expect((await restartApp()).preferences.getState().buildTutorialDone).toBe(true);
});

test('shows the following card on Next', async () => {
  await renderApp('in_progress', { url: '/tutorial/search' });

  await pressButton('Next');

  expect(screen.getByRole('heading', { name: 'Follow the hint' })).toBeOnTheScreen();
});

test('returns to Settings after a replay', async () => {
  await renderApp('in_progress', { url: '/settings' });
  await pressButton('How to search');

  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('plays only the current card’s animation', async () => {
  await renderApp('in_progress', { url: '/tutorial/build' });

  expect(countPlayingAnimations()).toBe(1);
});

test('plays no animation in the background', async () => {
  await renderApp('in_progress', { url: '/tutorial/build' });

  await setAppState('background');

  expect(countPlayingAnimations()).toBe(0);
});

test('plays no animation with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await renderApp('in_progress', { url: '/tutorial/build' });

  expect(countPlayingAnimations()).toBe(0);
});

test('speaks only the current card', async () => {
  const { title, text } = tutorial.cards.hint;
  const { speech } = await renderApp('in_progress', { url: '/tutorial/search' });
  await pressButton('Next');

  fireEvent.press(screen.getByRole('switch', { name: 'Read aloud' }));
  await advanceTime(20_000);

  expect(speech.spokenTexts.join(' ')).toBe(`${title} ${text}`);
});
