import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import { projectPoint, type ScreenPoint } from '@/domain/figure/projection';
import { SETTLE_DURATION_MS } from '@/features/workshop/canvas/display-store';
import type { StageFrame } from '@/rendering/three/scene/stage-frame';
import { testContent } from '@/tests/support/test-content';

import { getTestGeometry } from './build-figure';
import { loadTestModelLibrary } from './load-test-model-library';
import { advanceTime, pressButton, renderApp } from './render-app';

const SCREEN_SIZE = { width: 320, height: 640 };
const FIGURE_AREA = { x: 0, y: 60, width: 320, height: 430 };
const FRAME_DURATION_MS = 20;

export const OBJECT_NAMES = testContent.objects.map((object) => object.nameEn);

/** Opens a new figure on the stage and stacks `partCount` objects. Every model is a 10 cm cube. */
export async function openWorkshop(
  partCount: number,
  options: Parameters<typeof renderApp>[1] = {},
) {
  const modelLibrary = {
    ...(await loadTestModelLibrary()),
    getGeometry: () => getTestGeometry('cube'),
  };
  const app = await renderApp('all_collected', {
    url: '/workshop',
    isArSupported: false,
    dependencies: { loadModelLibrary: async () => modelLibrary },
    ...options,
  });
  for (const canvas of screen.queryAllByTestId('workshop-canvas')) {
    fireEvent(canvas, 'layout', { nativeEvent: { layout: SCREEN_SIZE } });
  }
  for (const area of screen.queryAllByTestId('figure-area')) {
    fireEvent(area, 'layout', { nativeEvent: { layout: FIGURE_AREA } });
  }
  for (const name of OBJECT_NAMES.slice(0, partCount)) {
    await pressButton(`Add ${name}`);
  }
  await advanceTime(SETTLE_DURATION_MS + FRAME_DURATION_MS);
  return app;
}

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(0);
}

type DrawnFigure = Pick<StageFrame, 'parts' | 'cameraPose'> & Partial<StageFrame>;

function getCurrentFrame(): DrawnFigure {
  const [stage] = screen.UNSAFE_root.findAll(({ props }) => props.frameSource);
  return stage
    ? stage.props.frameSource.getFrame()
    : screen.UNSAFE_root.find(({ props }) => props.cameraPose && props.plinth).props;
}

/**
 * Returns what the stage or the fake AR view is given to draw, once the figure has settled. It
 * advances the timers synchronously, so an autosave that it triggers ends outside `act`.
 */
export function getDrawnFigure(): DrawnFigure {
  act(() => jest.advanceTimersByTime(SETTLE_DURATION_MS + FRAME_DURATION_MS));
  return getCurrentFrame();
}

/** Returns where the centre of `part` is drawn now. */
export function getScreenPoint({ position }: Part): ScreenPoint {
  const { cameraPose } = getCurrentFrame();
  return projectPoint({ cameraPose, ...SCREEN_SIZE }, new Vector3(...position))!;
}

export function getPartPoint(index: number): ScreenPoint {
  return getScreenPoint(getCurrentFrame().parts[index]);
}

/** Unlike `fireGestureHandler`, this leaves the gesture active until `end` is called. */
export function startGesture(
  kind: 'tap' | 'pan' | 'pinch' | `${string}-handle` | `add-${string}`,
  startEvent: object,
) {
  const { handlerTag } = getByGestureTestId(`workshop-${kind}`);
  let latestEvent = startEvent;
  const emit = (eventName: string, states: object) =>
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...latestEvent, ...states }));

  emit('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
  emit('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.ACTIVE });
  return {
    update(event: object) {
      latestEvent = { ...latestEvent, ...event };
      emit('onGestureHandlerEvent', { state: State.ACTIVE });
    },
    end: (state: State = State.END) =>
      emit('onGestureHandlerStateChange', { oldState: State.ACTIVE, state }),
  };
}

export function tapCanvas(point: ScreenPoint) {
  startGesture('tap', point).end();
}

export function dragCanvas(from: ScreenPoint, to: ScreenPoint) {
  const pan = startGesture('pan', from);
  pan.update(to);
  pan.end();
}

export function pinchCanvas(scale: number) {
  const pinch = startGesture('pinch', { focalX: 160, focalY: 320 });
  pinch.update({ scale });
  pinch.end();
}
