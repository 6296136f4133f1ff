import { fireEvent, screen } from '@testing-library/react-native';

import { matchCloseTo } from '@/tests/support/build-figure';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  getDrawnFigure,
  openWorkshop,
  pinchCanvas,
  startGesture,
  tapCanvas,
} from '@/tests/support/workshop-driver';

import { REPEAT_INTERVAL_MS } from './size-control';

function dragHandle(kind: string, translationX: number, translationY: number) {
  const pan = startGesture(`${kind}-handle`, { translationX: 0, translationY: 0 });
  pan.update({ translationX, translationY });
  pan.end();
}

async function holdEnlarge(durationMs: number) {
  const button = screen.getByRole('button', { name: 'Enlarge' });
  fireEvent(button, 'longPress');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
}

beforeEach(() => openWorkshop(1));

describe('handles', () => {
  test('turn the part clockwise to a snapped angle when Turn is dragged up', () => {
    dragHandle('turn', 0, -104);

    expect(getDrawnFigure().parts[0].rotation).toEqual(
      matchCloseTo([0, 0, -Math.SQRT1_2, Math.SQRT1_2]),
    );
  });

  test('spin a standing part about the vertical when Spin is tapped', async () => {
    await pressButton('Spin');

    expect(Math.abs(getDrawnFigure().parts[0].rotation[1])).toBeCloseTo(Math.sin(Math.PI / 8));
  });

  test('move the part when Move is dragged', () => {
    dragHandle('move', 60, 0);

    expect(getDrawnFigure().parts[0].position[0]).toBeGreaterThan(0.05);
  });

  test('are hidden during a drag out of the tray', () => {
    startGesture(`add-${testContent.objects[0].id}`, { absoluteX: 100, absoluteY: 300 });

    expect(screen.queryByRole('button', { name: 'Turn' })).not.toBeOnTheScreen();
  });

  test('open the step buttons when Move is tapped', async () => {
    await pressButton('Move');

    expect(screen.getByRole('button', { name: 'Move up' })).toBeOnTheScreen();
  });
});

describe('holding +', () => {
  test('repeats the step', async () => {
    await holdEnlarge(3 * REPEAT_INTERVAL_MS);

    expect(screen.getByText('2×')).toBeOnTheScreen();
  });

  test('is one undo step', async () => {
    await holdEnlarge(3 * REPEAT_INTERVAL_MS);

    await pressButton('Undo');

    expect(getDrawnFigure().parts).toMatchObject([{ scale: 1 }]);
  });
});

describe('the view', () => {
  test('returns with Front after Side', async () => {
    const expectedPose = getDrawnFigure().cameraPose;
    await pressButton('Side');

    await pressButton('Front');

    expect(getDrawnFigure().cameraPose).toEqual(expectedPose);
  });

  test('returns with "Show all" after zooming', async () => {
    const expectedPose = getDrawnFigure().cameraPose;
    tapCanvas({ x: 5, y: 60 });
    pinchCanvas(3);

    await pressButton('Show all');

    expect(getDrawnFigure().cameraPose).toEqual(expectedPose);
  });
});
