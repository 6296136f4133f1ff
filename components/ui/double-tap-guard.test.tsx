import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/constants/motion';
import { tapElement } from '@/tests/support/touch';

import { DoubleTapBlocker, registerTap } from './double-tap-guard';
import { Touchable } from './touchable';

function renderControl({ isRepeatable = false } = {}) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable label="Control" isRepeatable={isRepeatable} onPress={onPress} />
      <DoubleTapBlocker />
    </>,
  );
  return { onPress, control: screen.getByRole('button') };
}

function queryBlocker() {
  return screen.queryByTestId('double-tap-blocker', { includeHiddenElements: true });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => jest.runOnlyPendingTimers()));

test.each([
  [80, 1],
  [450, 1],
  [DOUBLE_TAP_WINDOW_MS, 2],
])('counts two taps %i ms apart as %i', (intervalMs, expectedPressCount) => {
  const { onPress, control } = renderControl();

  tapElement(control);
  act(() => jest.advanceTimersByTime(intervalMs));
  tapElement(control);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});

test.each([
  [25, 1],
  [48, 2],
])('counts two quick taps %i points apart as %i', (offset, expectedPressCount) => {
  const { onPress, control } = renderControl();

  tapElement(control, { pageX: 100, pageY: 100 });
  tapElement(control, { pageX: 100 + offset, pageY: 100 });

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});

test('accepts a screen reader’s press directly after a tap', () => {
  const { onPress, control } = renderControl();

  tapElement(control);
  fireEvent.press(control);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('accepts every tap on a repeatable control', () => {
  const { onPress, control } = renderControl({ isRepeatable: true });

  tapElement(control);
  tapElement(control);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores a tap on a control that a gesture’s tap has revealed', () => {
  const { onPress, control } = renderControl({ isRepeatable: true });

  act(() => registerTap({ x: 100, y: 100 }, 'controls'));
  tapElement(control, { pageX: 100, pageY: 100 });

  expect(onPress).not.toHaveBeenCalled();
});

test('mounts no blocker over a repeatable control', () => {
  tapElement(renderControl({ isRepeatable: true }).control);

  expect(queryBlocker()).toBeNull();
});

test('mounts the blocker when a tapped repeatable control unmounts', () => {
  tapElement(renderControl({ isRepeatable: true }).control);

  screen.rerender(<DoubleTapBlocker />);

  expect(queryBlocker()).not.toBeNull();
});
