import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  dragCanvas,
  getDrawnFigure,
  getPartPoint,
  getScreenPoint,
  OBJECT_NAMES,
  openWorkshop,
  pinchCanvas,
  startGesture,
  tapCanvas,
} from '@/tests/support/workshop-driver';

import type { FigureMarks } from './use-figure-marks';

jest.mock('expo-haptics');

const EMPTY_POINT = { x: 5, y: 60 };
const TRAY_EVENT = { absoluteX: 100, absoluteY: 580 };

function getFigureMarks(): FigureMarks {
  return screen.UNSAFE_root.findAll(({ props }) => props.marks)[0].props.marks.get();
}

describe('tap', () => {
  test('selects the part under the finger', async () => {
    await openWorkshop(3);
    const [, ...expectedIds] = getDrawnFigure().parts.map(({ id }) => id);

    tapCanvas(getPartPoint(0));
    await pressButton('Delete');

    expect(getDrawnFigure().parts.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('on a guide’s ghost blocks the second tap of a double tap', async () => {
    await openWorkshop(0);
    await pressButton('Bird');
    const { x, y } = getScreenPoint(getDrawnFigure().ghostParts![0]);

    startGesture('tap', { x, y, absoluteX: x, absoluteY: y }).end();

    expect(screen.getByTestId('double-tap-blocker', { includeHiddenElements: true })).toBeTruthy();
  });

  test('clears the selection in empty space', async () => {
    await openWorkshop(1);

    tapCanvas(EMPTY_POINT);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});

describe('drag', () => {
  test('joins the part to the part under it', async () => {
    await openWorkshop(3);

    dragCanvas(getPartPoint(2), getPartPoint(0));

    const { parts } = getDrawnFigure();
    expect(parts[2].parentPartId).toBe(parts[0].id);
  });

  describe('onto another part', () => {
    beforeEach(async () => {
      await openWorkshop(3);
      jest.mocked(selectionAsync).mockClear();
      startGesture('pan', getPartPoint(2)).update(getPartPoint(0));
    });

    test('marks the joint', () => {
      expect(getFigureMarks().jointPoint).toBeTruthy();
    });

    test('plays one haptic tick', () => {
      expect(selectionAsync).toHaveBeenCalledTimes(1);
    });

    test('announces the join', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        `Joined to ${OBJECT_NAMES[0]}`,
      );
    });
  });

  test('is one undo step', async () => {
    await openWorkshop(2);
    const { parts } = getDrawnFigure();
    const pan = startGesture('pan', getPartPoint(1));
    pan.update(getPartPoint(0));
    pan.update(EMPTY_POINT);
    pan.end();

    await pressButton('Undo');

    expect(getDrawnFigure().parts).toBe(parts);
  });

  test('commits its preview when the system cancels it', async () => {
    await openWorkshop(2);
    const pan = startGesture('pan', getPartPoint(1));
    pan.update(EMPTY_POINT);

    pan.end(State.CANCELLED);

    expect(getDrawnFigure().parts[1].position[0]).toBeLessThan(-0.1);
  });

  test('leaves no change when a second finger cancels it', async () => {
    await openWorkshop(2);
    const { parts } = getDrawnFigure();
    const pan = startGesture('pan', getPartPoint(1));
    pan.update({ ...EMPTY_POINT, numberOfPointers: 2 });

    pan.end(State.CANCELLED);

    expect(getDrawnFigure().parts).toBe(parts);
  });

  test('renders no component', async () => {
    await openWorkshop(3);
    const pan = startGesture('pan', getPartPoint(2));
    pan.update(EMPTY_POINT);
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));

    pan.update({ x: 300, y: 300 });

    expect(screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props))).toHaveLength(0);
    expect(getDrawnFigure().parts[2].position[0]).toBeGreaterThan(0);
  });

  test('passes unmoved parts to the renderer unchanged', async () => {
    await openWorkshop(3);
    const { parts } = getDrawnFigure();

    startGesture('pan', getPartPoint(2)).update(EMPTY_POINT);

    expect(getDrawnFigure().parts.map((part) => parts.includes(part))).toEqual([true, true, false]);
  });

  test('in empty space orbits the camera', async () => {
    await openWorkshop(1);

    dragCanvas(EMPTY_POINT, { ...EMPTY_POINT, x: 150 });

    expect(getDrawnFigure().cameraPose.position[0]).toBeLessThan(-0.5);
  });
});

describe('drag out of the tray', () => {
  test('adds a part where the finger lifts', async () => {
    await openWorkshop(1);
    const { x, y } = getPartPoint(0);
    const pan = startGesture(`add-${testContent.objects[1].id}`, TRAY_EVENT);

    pan.update({ absoluteX: x, absoluteY: y });
    pan.end();

    const { parts } = getDrawnFigure();
    expect(parts[1].parentPartId).toBe(parts[0].id);
  });

  test('ignores a second finger on another tile', async () => {
    await openWorkshop(1);
    const pan = startGesture(`add-${testContent.objects[1].id}`, TRAY_EVENT);
    pan.update({ absoluteX: 100, absoluteY: 300 });

    await pressButton(`Add ${OBJECT_NAMES[2]}`);
    pan.end();

    expect(getDrawnFigure().parts.map(({ objectId }) => objectId)).toEqual(
      testContent.objects.slice(0, 2).map(({ id }) => id),
    );
  });
});

describe('pinch', () => {
  test('scales the selected part', async () => {
    await openWorkshop(1);

    pinchCanvas(1.5);

    expect(screen.getByText('1.5×')).toBeOnTheScreen();
  });

  test.each([0, NaN])(
    'keeps the size at the scale %p of two fingers on one point',
    async (scale) => {
      await openWorkshop(1);

      pinchCanvas(scale);

      expect(getDrawnFigure().parts).toMatchObject([{ scale: 1 }]);
    },
  );

  test('zooms when no part is selected', async () => {
    await openWorkshop(1);
    tapCanvas(EMPTY_POINT);
    const [, , startZ] = getDrawnFigure().cameraPose.position;

    pinchCanvas(2);

    expect(getDrawnFigure().cameraPose.position[2]).toBeCloseTo(startZ / 2, 1);
  });

  test('zooms out of a zoomed view although a part is selected', async () => {
    await openWorkshop(1);
    tapCanvas(EMPTY_POINT);
    const expectedPose = getDrawnFigure().cameraPose;
    pinchCanvas(3);
    tapCanvas(getPartPoint(0));

    pinchCanvas(0.2);

    expect(getDrawnFigure()).toMatchObject({
      cameraPose: expectedPose,
      selectedPart: { scale: 1 },
    });
  });

  test('discards the drag that its first finger started', async () => {
    await openWorkshop(3);
    const { parts } = getDrawnFigure();
    const pan = startGesture('pan', getPartPoint(0));
    pan.update(EMPTY_POINT);

    pinchCanvas(2);
    pan.end();

    expect(getDrawnFigure().parts).toMatchObject([parts[0], parts[1], { scale: 2 }]);
  });
});
