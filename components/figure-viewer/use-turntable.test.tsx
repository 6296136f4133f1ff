import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useTurntable } from './use-turntable';

jest.useFakeTimers();

function renderTurntable({ turnsOnce = false, isMotionReduced = false } = {}) {
  const azimuths: number[] = [];

  function Turntable() {
    const { angles, gesture } = useTurntable({ initialAzimuthRad: 0, turnsOnce, isMotionReduced });
    useEffect(() => void azimuths.push(angles.azimuth), [angles.azimuth]);
    return (
      <GestureDetector gesture={gesture}>
        <View />
      </GestureDetector>
    );
  }

  return { azimuths, ...render(<Turntable />) };
}

function dragRight(velocityX = 0) {
  act(() =>
    fireGestureHandler(getByGestureTestId('turntable-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 60 },
      { state: State.END, translationX: 60, velocityX },
    ]),
  );
}

function advanceFrames(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('makes exactly one turn with turnsOnce', () => {
  const { azimuths } = renderTurntable({ turnsOnce: true });

  advanceFrames(10_000);

  expect(azimuths.at(-1)).toBeCloseTo(-2 * Math.PI);
});

test('does not turn by itself with reduced motion', () => {
  const { azimuths } = renderTurntable({ turnsOnce: true, isMotionReduced: true });

  advanceFrames(10_000);

  expect(azimuths).toEqual([0]);
});

test('follows a drag', () => {
  const { azimuths } = renderTurntable();

  dragRight();

  expect(azimuths.at(-1)).toBeLessThan(0);
});

test('stops its own turn when a drag starts', () => {
  const { azimuths } = renderTurntable({ turnsOnce: true });
  dragRight();
  const azimuthAfterDrag = azimuths.at(-1);

  advanceFrames(10_000);

  expect(azimuths.at(-1)).toBe(azimuthAfterDrag);
});

test('keeps turning after a fling', () => {
  const { azimuths } = renderTurntable();
  dragRight(800);
  const azimuthAfterDrag = azimuths.at(-1)!;

  advanceFrames(300);

  expect(azimuths.at(-1)).toBeLessThan(azimuthAfterDrag);
});

test.each([false, true])('turns a step on a tap with isMotionReduced %p', (isMotionReduced) => {
  const { azimuths } = renderTurntable({ isMotionReduced });

  act(() => fireGestureHandler(getByGestureTestId('turntable-tap')));
  advanceFrames(1000);

  expect(azimuths.at(-1)).toBeCloseTo(-Math.PI / 3);
});

test('requests no animation frame after unmounting in mid-turn', () => {
  const { unmount } = renderTurntable({ turnsOnce: true });

  unmount();
  advanceFrames(100);

  expect(jest.getTimerCount()).toBe(0);
});
