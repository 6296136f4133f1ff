import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { IDLE_TIMEOUT_MS } from '@/domain/loan';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { doubleTapButtons } from '@/tests/support/touch';

const MINUTE_MS = 60_000;
const CHECK_INTERVAL_MS = 15_000;

const pushStatusBarEntry = jest.spyOn(StatusBar, 'pushStackEntry');

function getStatusBarStyle() {
  return pushStatusBarEntry.mock.lastCall?.[0].barStyle;
}

function queryPrompt() {
  return screen.queryByRole('heading', { name: 'Still you?' });
}

/** Moves the clock without running every animation frame on the way. */
async function advanceIdleTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - CHECK_INTERVAL_MS);
  await advanceTime(CHECK_INTERVAL_MS);
}

describe('the handover', () => {
  async function openHandover() {
    const app = await renderApp('loan_device');
    await pressButton('Next visitor');
    return app;
  }

  test('is offered on Home once the switch in Settings is on', async () => {
    await renderApp('in_progress');
    expect(screen.queryByRole('button', { name: 'Next visitor' })).toBeNull();
    await pressButton('Settings');

    fireEvent.press(screen.getByRole('switch', { name: 'Loan mode' }));
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Next visitor' })).toBeOnTheScreen();
  });

  test('asks in both languages', async () => {
    await openHandover();

    expect(screen.getByText('Next visitor?')).toBeOnTheScreen();
    expect(screen.getByText('Nächster Gast?')).toBeOnTheScreen();
  });

  test('leads to Welcome with the second tap', async () => {
    await openHandover();

    await pressButton(/^Start afresh/);

    expect(screen).toHavePathname('/welcome');
  });

  test('is not confirmed by a double tap', async () => {
    const { stores } = await renderApp('loan_device');

    await doubleTapButtons('Next visitor', /^Start afresh/);

    expect(stores.creations.getState().creations).not.toHaveLength(0);
  });

  test('shows a work’s postcard before deleting it', async () => {
    await openHandover();

    await pressButton('Show postcard 1');

    expect(screen.getByText(SAMPLE_FIGURES[0].title)).toBeOnTheScreen();
  });

  test('lightens the status bar over a postcard', async () => {
    await openHandover();

    await pressButton('Show postcard 1');

    expect(getStatusBarStyle()).toBe('light-content');
  });

  test('asks again after the postcard is closed', async () => {
    await openHandover();
    await pressButton('Show postcard 1');

    await pressButton(/^Close/);

    expect(screen.getByText('Next visitor?')).toBeOnTheScreen();
  });
});

describe('"Still you?"', () => {
  test('appears after IDLE_TIMEOUT_MS and not before', async () => {
    await renderApp('loan_device');

    await advanceIdleTime(IDLE_TIMEOUT_MS - 2 * MINUTE_MS);
    expect(queryPrompt()).toBeNull();
    await advanceIdleTime(3 * MINUTE_MS);

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('is postponed by a touch', async () => {
    await renderApp('loan_device');
    await advanceIdleTime(IDLE_TIMEOUT_MS / 2);

    fireEvent(screen.getByTestId('idle-monitor'), 'touchStart');
    await advanceIdleTime(IDLE_TIMEOUT_MS / 2 + MINUTE_MS);

    expect(queryPrompt()).toBeNull();
  });

  test('appears on return from the background', async () => {
    await renderApp('loan_device');
    await setAppState('background');
    jest.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);

    await setAppState('active');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('appears after a restart', async () => {
    const { restartApp } = await renderApp('loan_device');
    jest.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);

    await restartApp();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test.each([
    ['outside loan mode', 'with_creations', {}],
    ['without progress', 'nothing_found', { isLoanModeEnabled: true }],
  ])('does not appear %s', async (_description, scenarioName, overrides) => {
    await renderApp(scenarioName, overrides);

    await advanceIdleTime(IDLE_TIMEOUT_MS + MINUTE_MS);

    expect(queryPrompt()).toBeNull();
  });

  test('hides the artist name of the screen below it', async () => {
    await renderApp('loan_device_idle', { url: '/studio' });

    expect(screen.queryByText('Night Owl')).toBeNull();
  });

  test('renders a missing thumbnail only once the app is active', async () => {
    const { dependencies } = await renderApp('loan_device');
    await setAppState('background');
    await advanceIdleTime(IDLE_TIMEOUT_MS + MINUTE_MS);
    expect(await dependencies.thumbnailStorage.listFileNames()).toEqual([]);

    await setAppState('active');
    await advanceTime(0);

    expect(await dependencies.thumbnailStorage.listFileNames()).not.toEqual([]);
  });

  test('stops the camera below it', async () => {
    await renderApp('loan_device_idle', { url: '/hunt', foundCount: 4, collectedCount: 4 });
    const queryCamera = () =>
      screen.queryByTestId('fake-hunt-view', { includeHiddenElements: true });
    expect(queryCamera()).toBeNull();

    await pressButton(/^Yes, carry on/);

    expect(queryCamera()).not.toBeNull();
  });

  test('darkens the status bar that the Hunt has lightened', async () => {
    await renderApp('loan_device', { url: '/hunt', foundCount: 4, collectedCount: 4 });

    await advanceIdleTime(IDLE_TIMEOUT_MS + MINUTE_MS);

    expect(getStatusBarStyle()).toBe('dark-content');
  });

  test('stays closed after "Yes, carry on"', async () => {
    await renderApp('loan_device_idle');

    await pressButton(/^Yes, carry on/);
    await advanceIdleTime(MINUTE_MS);

    expect(queryPrompt()).toBeNull();
  });

  test('deletes nothing before a new visitor confirms', async () => {
    const { stores } = await renderApp('loan_device_idle');

    await pressButton(/^I’m a new visitor/);

    expect(stores.creations.getState().creations).not.toHaveLength(0);
  });

  test('leads to Welcome when a new visitor confirms', async () => {
    await renderApp('loan_device_idle', { url: '/studio' });
    await pressButton(/^I’m a new visitor/);

    await pressButton(/^Start afresh/);

    expect(screen.getByRole('button', { name: 'Let’s go' })).toBeOnTheScreen();
  });
});
