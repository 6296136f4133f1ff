import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State, type GestureType } from 'react-native-gesture-handler';

import { pickInteger, pickItem, pickWeightedItem } from './random';
import { readScreen } from './read-screen';
import { logAction, type Session } from './session';

/** Two fingers on the same point give 0 or NaN. */
const PINCH_SCALES = [0, NaN, 0.01, 0.7, 1.4, 100];

export interface ActiveGesture {
  handlerTag: number;
  name: string;
  startPoint: { x: number; y: number };
  /** The payload of the latest event. */
  event: object;
}

/** Mostly the middle of the window, where the figure is. */
function pickPoint() {
  const { width, height } = Dimensions.get('window');
  const spreadPercent = pickItem([8, 8, 25, 50]);
  const pickFraction = () => 0.5 + pickInteger(-spreadPercent, spreadPercent) / 100;
  return { x: Math.round(width * pickFraction()), y: Math.round(height * pickFraction()) };
}

/** The union of the payloads of a tap, a pan and a pinch. */
function createEvent(startPoint: ActiveGesture['startPoint'], { x, y } = startPoint, scale = 1) {
  const translation = { translationX: x - startPoint.x, translationY: y - startPoint.y };
  const velocity = { velocityX: translation.translationX, velocityY: translation.translationY };
  const points = { x, y, absoluteX: x, absoluteY: y, focalX: x, focalY: y };
  return { ...points, ...translation, ...velocity, scale, numberOfPointers: 1 };
}

function emitEvent({ handlerTag, event }: ActiveGesture, state: State, oldState?: State) {
  const eventName =
    oldState === undefined ? 'onGestureHandlerEvent' : 'onGestureHandlerStateChange';
  act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event, state, oldState }));
}

function getGestureName({ config, handlerName }: GestureType) {
  return config.testId ?? handlerName;
}

export function getIdleGestures({ activeGestures }: Session, { gestures } = readScreen()) {
  return gestures.filter(
    ({ handlerTag, config }) =>
      config.enabled !== false &&
      !activeGestures.some((activeGesture) => activeGesture.handlerTag === handlerTag),
  );
}

export function startGesture(session: Session) {
  // Otherwise the twelve tiles of the tray would outweigh the canvas and the handles.
  const gesture = pickWeightedItem(getIdleGestures(session), (candidate) =>
    getGestureName(candidate).startsWith('workshop-add-') ? 1 : 4,
  );
  const startPoint = pickPoint();
  const activeGesture = {
    handlerTag: gesture.handlerTag,
    name: getGestureName(gesture),
    startPoint,
    event: createEvent(startPoint),
  };
  logAction(session, `start ${activeGesture.name} at ${startPoint.x}, ${startPoint.y}`);
  emitEvent(activeGesture, State.BEGAN, State.UNDETERMINED);
  emitEvent(activeGesture, State.ACTIVE, State.BEGAN);
  session.activeGestures.push(activeGesture);
  if (gesture.handlerName === 'TapGestureHandler') {
    endGesture(session, activeGesture, State.END);
  } else {
    updateGesture(session, activeGesture);
  }
}

export function updateGesture(session: Session, activeGesture = pickItem(session.activeGestures)) {
  const point = pickPoint();
  const scale = pickItem(PINCH_SCALES);
  logAction(session, `move ${activeGesture.name} to ${point.x}, ${point.y}, scale ${scale}`);
  activeGesture.event = createEvent(activeGesture.startPoint, point, scale);
  emitEvent(activeGesture, State.ACTIVE);
}

export function endGesture(
  session: Session,
  activeGesture = pickItem(session.activeGestures),
  state: State = pickItem([State.END, State.END, State.CANCELLED]),
) {
  logAction(session, `${state === State.END ? 'end' : 'cancel'} ${activeGesture.name}`);
  session.activeGestures = session.activeGestures.filter((other) => other !== activeGesture);
  emitEvent(activeGesture, state, State.ACTIVE);
}

export function cancelGestures(session: Session) {
  session.activeGestures.forEach((activeGesture) =>
    endGesture(session, activeGesture, State.CANCELLED),
  );
}
