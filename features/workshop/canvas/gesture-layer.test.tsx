import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { bundledContent } from '@/services/bundled-content';
import { matchCloseTo } from '@/tests/support/build-figure';
import { pressButton } from '@/tests/support/render-app';
import {
  dragCanvas,
  getDrawnFigure,
  getScreenPoint,
  OBJECT_NAMES,
  openWorkshop,
  pinchCanvas,
  startGesture,
  tapCanvas,
} from '@/tests/support/workshop-driver';

import type { SelectionMarks } from './use-selection-marks';

jest.mock('expo-haptics');

const EMPTY_POINT = { x: 5, y: 60 };

function getPartPoint(index: number) {
  return getScreenPoint(getDrawnFigure().parts[index].position);
}

function getSelectionMarks(): Required<SelectionMarks> {
  return screen.UNSAFE_getByProps({ kind: 'move' }).props.marks.get();
}

describe('tap', () => {
  test('selects the part under the finger', async () => {
    await openWorkshop(3);
    const [, ...expectedIds] = getDrawnFigure().parts.map(({ id }) => id);

    tapCanvas(getPartPoint(0));
    await pressButton('Delete');

    expect(getDrawnFigure().parts.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('clears the selection in empty space', async () => {
    await openWorkshop(1);

    tapCanvas(EMPTY_POINT);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('on the tilt handle tips the part by a quarter turn', async () => {
    await openWorkshop(1);

    tapCanvas(getSelectionMarks().handles.tilt!);

    expect(getDrawnFigure().parts[0].rotation).toEqual(
      matchCloseTo([Math.SQRT1_2, 0, 0, Math.SQRT1_2]),
    );
  });

  test('on the move handle opens the step buttons', async () => {
    await openWorkshop(1);

    tapCanvas(getSelectionMarks().handles.move!);

    expect(await screen.findByRole('button', { name: 'Move up' })).toBeOnTheScreen();
  });
});

describe('drag', () => {
  test('joins the part to the part under it', async () => {
    await openWorkshop(3);

    dragCanvas(getPartPoint(2), getPartPoint(0));

    const { parts } = getDrawnFigure();
    expect(parts[2].parentPartId).toBe(parts[0].id);
  });

  test('signals a join with a dot, a haptic tick and an announcement', async () => {
    await openWorkshop(3);
    jest.mocked(selectionAsync).mockClear();

    startGesture('pan', getPartPoint(2)).update(getPartPoint(0));

    expect(getSelectionMarks().contactPoint).toBeTruthy();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Joined to ${OBJECT_NAMES[0]}`,
    );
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

  test('leaves no change when the system cancels it', async () => {
    await openWorkshop(2);
    const { parts } = getDrawnFigure();
    const pan = startGesture('pan', getPartPoint(1));
    pan.update(EMPTY_POINT);

    pan.end(State.CANCELLED);

    expect(getDrawnFigure().parts).toBe(parts);
  });

  test('renders no button of the toolbar, the action bar or the tray', async () => {
    await openWorkshop(3);
    const previousProps = screen.getAllByRole('button').map(({ props }) => props);

    const pan = startGesture('pan', getPartPoint(2));
    pan.update(EMPTY_POINT);
    pan.update(getPartPoint(0));

    const renderedButtons = screen
      .getAllByRole('button')
      .filter(({ props }) => !previousProps.includes(props));
    const { parts } = getDrawnFigure();
    expect(parts[2].parentPartId).toBe(parts[0].id);
    expect(renderedButtons).toHaveLength(0);
  });

  test('passes unmoved parts to the renderer unchanged', async () => {
    await openWorkshop(3);
    const { parts } = getDrawnFigure();

    startGesture('pan', getPartPoint(2)).update(EMPTY_POINT);

    expect(getDrawnFigure().parts.map((part) => parts.includes(part))).toEqual([true, true, false]);
  });

  test('of the rotate handle to the opposite side turns the part upside down', async () => {
    await openWorkshop(1);
    const { ring, handles } = getSelectionMarks();
    const { x, y } = handles.rotate!;

    dragCanvas({ x, y }, { x: 2 * ring.x - x, y: 2 * ring.y - y + 3 });

    expect(getDrawnFigure().parts[0].rotation.map(Math.abs)).toEqual(matchCloseTo([0, 0, 1, 0]));
  });

  test('in empty space orbits the camera', async () => {
    await openWorkshop(1);

    dragCanvas(EMPTY_POINT, { ...EMPTY_POINT, x: 150 });

    expect(getDrawnFigure().cameraPose.position[0]).toBeLessThan(-0.5);
  });
});

describe('drag out of the tray', () => {
  async function dragFirstTile() {
    await openWorkshop(1);
    const pan = startGesture(`add-${bundledContent.objects[0].id}`, { x: 30, y: 20 });
    pan.update({ x: 160, y: -200 });
    return pan;
  }

  test('adds a part in one undo step', async () => {
    (await dragFirstTile()).end();
    expect(getDrawnFigure().parts).toHaveLength(2);

    await pressButton('Undo');

    expect(getDrawnFigure().parts).toHaveLength(1);
  });

  test('adds nothing when it ends on the tray again', async () => {
    const pan = await dragFirstTile();

    pan.update({ x: 30, y: 100 });
    pan.end();

    expect(getDrawnFigure().parts).toHaveLength(1);
  });
});

describe('pinch', () => {
  test('scales the selected part', async () => {
    await openWorkshop(1);

    pinchCanvas(1.5);

    expect(screen.getByText('1.5×')).toBeOnTheScreen();
  });

  test('zooms when no part is selected', async () => {
    await openWorkshop(1);
    tapCanvas(EMPTY_POINT);
    const [, , startZ] = getDrawnFigure().cameraPose.position;

    pinchCanvas(2);

    expect(getDrawnFigure().cameraPose.position[2]).toBeCloseTo(startZ / 2, 1);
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
