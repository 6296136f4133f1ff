import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State, type GestureType } from 'react-native-gesture-handler';

import { pickInteger, pickItem, pickWeightedItem } from './random';
import { readScreen } from './read-screen';
import { logAction, type Session } from './session';

/** Two fingers on the same point give 0 or NaN. */
const PINCH_SCALES = [0, NaN, 0.01, 0.7, 1.4, 100];

export interface Finger {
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
function createEvent(startPoint: Finger['startPoint'], { x, y } = startPoint, scale = 1) {
  const translation = { translationX: x - startPoint.x, translationY: y - startPoint.y };
  const velocity = { velocityX: translation.translationX, velocityY: translation.translationY };
  const points = { x, y, absoluteX: x, absoluteY: y, focalX: x, focalY: y };
  return { ...points, ...translation, ...velocity, scale, numberOfPointers: 1 };
}

function emitEvent({ handlerTag, event }: Finger, state: State, oldState?: State) {
  const eventName =
    oldState === undefined ? 'onGestureHandlerEvent' : 'onGestureHandlerStateChange';
  act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event, state, oldState }));
}

function getGestureName({ config, handlerName }: GestureType) {
  return config.testId ?? handlerName;
}

export function getFreeGestures({ fingers }: Session, { gestures } = readScreen()) {
  return gestures.filter(
    ({ handlerTag, config }) =>
      config.enabled !== false && !fingers.some((finger) => finger.handlerTag === handlerTag),
  );
}

export function putFingerDown(session: Session) {
  // Otherwise the twelve tiles of the tray would outweigh the canvas and the handles.
  const gesture = pickWeightedItem(getFreeGestures(session), (candidate) =>
    getGestureName(candidate).startsWith('workshop-add-') ? 1 : 4,
  );
  const startPoint = pickPoint();
  const finger = {
    handlerTag: gesture.handlerTag,
    name: getGestureName(gesture),
    startPoint,
    event: createEvent(startPoint),
  };
  logAction(session, `start ${finger.name} at ${startPoint.x}, ${startPoint.y}`);
  emitEvent(finger, State.BEGAN, State.UNDETERMINED);
  emitEvent(finger, State.ACTIVE, State.BEGAN);
  session.fingers.push(finger);
  if (gesture.handlerName === 'TapGestureHandler') {
    liftFinger(session, finger, State.END);
  } else {
    moveFinger(session, finger);
  }
}

export function moveFinger(session: Session, finger = pickItem(session.fingers)) {
  const point = pickPoint();
  const scale = pickItem(PINCH_SCALES);
  logAction(session, `move ${finger.name} to ${point.x}, ${point.y}, scale ${scale}`);
  finger.event = createEvent(finger.startPoint, point, scale);
  emitEvent(finger, State.ACTIVE);
}

export function liftFinger(
  session: Session,
  finger = pickItem(session.fingers),
  state: State = pickItem([State.END, State.END, State.CANCELLED]),
) {
  logAction(session, `${state === State.END ? 'end' : 'cancel'} ${finger.name}`);
  session.fingers = session.fingers.filter((otherFinger) => otherFinger !== finger);
  emitEvent(finger, state, State.ACTIVE);
}

export function cancelFingers(session: Session) {
  session.fingers.forEach((finger) => liftFinger(session, finger, State.CANCELLED));
}
