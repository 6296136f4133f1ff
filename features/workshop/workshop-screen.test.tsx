import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { AUTOSAVE_DEBOUNCE_MS } from '@/features/workshop/editor/autosave';
import { studio, workshop } from '@/locales/en';
import { getDeviceListenerCount, setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { getDrawnFigure, OBJECT_NAMES, openWorkshop } from '@/tests/support/workshop-driver';

describe('opening', () => {
  test('continues the latest draft', async () => {
    await openWorkshop(0, { draftCount: 1 });

    expect(getDrawnFigure().parts).toHaveLength(SAMPLE_FIGURES[0].parts.length);
  });

  test('starts empty for a new figure although a draft exists', async () => {
    await openWorkshop(0, { url: '/workshop?new=1', draftCount: 1 });

    expect(getDrawnFigure().parts).toEqual([]);
  });

  test('asks to delete a work at the creation limit', async () => {
    await openWorkshop(0, { finishedCreationCount: 50 });

    expect(screen.getByRole('heading', { name: studio.limit.title })).toBeOnTheScreen();
  });

  test('explains an unknown creation id', async () => {
    await openWorkshop(0, { url: '/workshop?creationId=missing' });

    expect(screen.getByRole('heading', { name: studio.notFound.title })).toBeOnTheScreen();
  });

  test.each(['readParts', 'loadModels'] as const)(
    'recovers from a %s failure with Retry',
    async (failure) => {
      await openWorkshop(0, { draftCount: 1, failure });

      await pressButton('Retry');

      expect(getDrawnFigure().parts).toHaveLength(SAMPLE_FIGURES[0].parts.length);
    },
  );

  test('links the empty tray to the Gallery while an object is uncollected', async () => {
    await openWorkshop(0, { foundCount: 1, collectedCount: 0 });

    await pressButton('Gallery');

    expect(screen).toHavePathname('/gallery');
  });
});

test('leaves no timer or listener after 50 visits', async () => {
  await openWorkshop(0, { url: '/' });
  async function visitWorkshop() {
    await act(async () => router.push('/workshop'));
    fireEvent.press(await screen.findByLabelText(`Add ${OBJECT_NAMES[0]}`));
    fireEvent.press(screen.getByLabelText('Undo'));
    await act(async () => router.back());
    await advanceTime(100);
    return { timerCount: jest.getTimerCount(), listenerCount: getDeviceListenerCount() };
  }
  const expectedCounts = {
    timerCount: jest.getTimerCount(),
    listenerCount: getDeviceListenerCount(),
  };

  for (let visitCount = 0; visitCount < 50; visitCount++) {
    expect(await visitWorkshop()).toEqual(expectedCounts);
  }
});

describe('limits', () => {
  test('disables Duplicate and Mirror with a message at MAX_PART_COUNT', async () => {
    await openWorkshop(0, { draftCount: 1, hasFullCreations: true });
    await pressButton('Parts');
    fireEvent.press(screen.getAllByRole('radio')[0]);
    await pressButton('Done');

    expect(screen.getByText(workshop.errors.partLimit)).toBeOnTheScreen();
    for (const name of ['Duplicate', 'Mirror']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('explains why a part shrinks no further', async () => {
    await openWorkshop(1);

    for (let pressCount = 0; pressCount < 9; pressCount++) {
      await pressButton('Shrink');
    }

    expect(screen.getByText('0.25×')).toBeOnTheScreen();
    expect(screen.getByText(workshop.errors.minScale)).toBeOnTheScreen();
  });

  test('explains why an empty figure cannot be finished', async () => {
    await openWorkshop(0);

    await pressButton('Finish');

    expect(screen.getByText(workshop.finishNeedsPart)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('shows Saving until the autosave is written', async () => {
    await openWorkshop(2);
    expect(screen.getByText('Saving · 2/40 parts')).toBeOnTheScreen();

    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(screen.getByText('Saved · 2/40 parts')).toBeOnTheScreen();
  });

  test('shows Not saved when the autosave fails', async () => {
    await openWorkshop(2, { failure: 'write' });

    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('keeps the figure when the autosave fails', async () => {
    await openWorkshop(2, { failure: 'write' });

    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(getDrawnFigure().parts).toHaveLength(2);
  });

  test('lists no draft that was emptied', async () => {
    const { stores } = await openWorkshop(1);
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);
    await pressButton('Delete');

    await pressButton('Back');

    expect(stores.creations.getState().creations).toEqual([]);
  });

  test('stores the shown side as the front on Finish', async () => {
    const { stores } = await openWorkshop(1);
    await pressButton('Side');

    await pressButton('Finish');

    expect(stores.creations.getState().creations[0].frontAzimuthRad).toBeCloseTo(Math.PI / 2);
  });

  test.each([
    ['backgrounding', () => setAppState('background')],
    ['leaving', () => pressButton('Back')],
    ['Finish', () => pressButton('Finish')],
  ])('flushes the autosave on %s', async (_, triggerFlush) => {
    const { stores, dependencies } = await openWorkshop(1);
    expect(stores.creations.getState().creations).toEqual([]);

    await triggerFlush();
    await advanceTime(0);

    // Not `restartApp`, whose unmounting would flush the autosave itself.
    const connection = await dependencies.databaseFile.openConnection();
    expect(await connection.getAllAsync('SELECT id FROM Part', [])).toHaveLength(1);
  });
});
