import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PHONE_SIZE, setAppState } from '@/tests/support/device-events';
import { glRecord, layOutCanvas, resetGlRecord } from '@/tests/support/mock-expo-gl';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

const [collectedObject] = testContent.objects;
const FRAMES_DURATION_MS = 50;
const HIDDEN = { includeHiddenElements: true };

async function renderGalleryWithCanvas(collectedCount = 1) {
  await renderApp('in_progress', { url: '/gallery', foundCount: collectedCount, collectedCount });
  await screen.findByTestId('scene-canvas', HIDDEN);
  layOutCanvas(PHONE_SIZE.width, 2 * PHONE_SIZE.height);
  await advanceTime(FRAMES_DURATION_MS);
}

async function countUpcomingFrames() {
  await advanceTime(FRAMES_DURATION_MS);
  resetGlRecord();
  await advanceTime(FRAMES_DURATION_MS);
  return glRecord.drawCallCountsByFrame.length;
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('previews', () => {
  const getImage = () => screen.getByTestId(`object-image-${collectedObject.id}`, HIDDEN);

  // fiber has one frame loop, which would never restart if the next test discarded its timer.
  afterEach(async () => {
    screen.unmount();
    await advanceTime(FRAMES_DURATION_MS);
  });

  test('are drawn by one canvas with one draw call each', async () => {
    await renderGalleryWithCanvas(12);

    expect(screen.getAllByTestId('scene-canvas', HIDDEN)).toHaveLength(1);
    expect(glRecord.drawCallCountsByFrame.at(-1)).toBe(12);
  });

  test('are images until the canvas has drawn', async () => {
    await renderApp('in_progress', { url: '/gallery' });

    expect(getImage()).not.toHaveStyle({ opacity: 0 });
  });

  test('replace the images once the canvas has drawn', async () => {
    await renderGalleryWithCanvas();

    expect(getImage()).toHaveStyle({ opacity: 0 });
  });

  test('become images again in the background', async () => {
    await renderGalleryWithCanvas();

    await setAppState('background');
    await advanceTime(FRAMES_DURATION_MS);

    expect(getImage()).not.toHaveStyle({ opacity: 0 });
  });

  test('are redrawn continuously', async () => {
    await renderGalleryWithCanvas();

    expect(await countUpcomingFrames()).toBeGreaterThan(0);
  });

  test('draw no frame behind a sheet', async () => {
    await renderGalleryWithCanvas();

    await pressButton(/^Hidden object 12/);

    expect(await countUpcomingFrames()).toBe(0);
  });

  test('do not turn with reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderGalleryWithCanvas();

    expect(await countUpcomingFrames()).toBe(0);
  });

  test('unmount the canvas when the tab loses focus', async () => {
    await renderGalleryWithCanvas();

    await pressButton('Home');

    expect(screen.queryByTestId('scene-canvas', HIDDEN)).toBeNull();
  });

  test('mount the canvas on Retry after the models failed to load', async () => {
    await renderApp('model_load_failure', { url: '/gallery' });

    await pressButton('Retry');

    expect(await screen.findByTestId('scene-canvas', HIDDEN)).toBeOnTheScreen();
  });
});
