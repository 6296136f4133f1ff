import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { StorageOperation } from '@/dev/storage/storage-faults';
import { getById, getDisplayedSculptures } from '@/domain/content';
import { IDLE_TIMEOUT_MS } from '@/domain/loan';
import { pressHardwareBack, setAppState, setWindow } from '@/tests/support/device-events';
import { advanceTime } from '@/tests/support/render-app';

import { cancelGestures } from './gestures';
import { pickInteger, pickItem } from './random';
import { logAction, type Session } from './session';

const WAIT_DURATIONS_MS = [50, 1100, 4000];
const FAULT_KINDS: StorageOperation['kind'][] = [
  'write',
  'write',
  'read',
  'thumbnail',
  'deleteFile',
];
const FAULT_MESSAGES = [
  'database or disk is full',
  'disk I/O error',
  'database disk image is malformed',
];

export async function pressBack(session: Session) {
  logAction(session, 'Back');
  await pressHardwareBack();
}

export async function advanceRandomTime(session: Session) {
  const durationMs = pickItem(WAIT_DURATIONS_MS);
  logAction(session, `wait ${durationMs} ms`);
  await advanceTime(durationMs);
}

/** As for a call or the Control Centre. The system cancels every touch. */
export async function interruptApp(session: Session) {
  logAction(session, 'inactive, then active');
  await setAppState('inactive');
  cancelGestures(session);
  await setAppState('active');
}

export async function enterBackground(session: Session) {
  logAction(session, 'background');
  await setAppState('inactive');
  cancelGestures(session);
  await setAppState('background');
}

export async function backgroundAndResumeApp(session: Session) {
  await enterBackground(session);
  const absenceMs = pickItem([1000, IDLE_TIMEOUT_MS]);
  const cameraStatus = pickItem(['granted', 'granted', 'granted', 'denied'] as const);
  logAction(session, `active after ${absenceMs} ms, with the camera ${cameraStatus}`);
  jest.setSystemTime(Date.now() + absenceMs);
  session.cameraPermission.setStatus(cameraStatus);
  await setAppState('active');
}

export function switchLanguage(session: Session) {
  const { language, setLanguage } = session.stores.preferences.getState();
  const nextLanguage = language === 'de' ? 'en' : 'de';
  logAction(session, `language ${nextLanguage}`);
  act(() => setLanguage(nextLanguage));
}

export function rotateDevice(session: Session) {
  const window = Dimensions.get('window');
  const size = { width: window.height, height: window.width };
  logAction(session, `rotate to ${size.width} × ${size.height}`);
  setWindow(size);
  for (const view of screen.queryAllByTestId(/^(workshop-canvas|figure-area)$/)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  }
}

/** Shows the camera the floor and a plaque, mostly that of the next hint, and holds still. */
export async function aimCamera(session: Session) {
  const { arControls, dependencies, stores } = session;
  const { objectStates } = stores.progress.getState();
  const { hintOrder } = stores.preferences.getState();
  const hintedId = hintOrder.find((id) => objectStates[id].status === 'locked') ?? hintOrder[0];
  const sculptureId =
    pickInteger(0, 3) === 0
      ? pickItem(getDisplayedSculptures(dependencies.content)).id
      : getById(dependencies.content.objects, hintedId).sculptureId;
  logAction(session, `aim at ${sculptureId} and the floor`);
  act(() => {
    arControls.setLowLight(false);
    arControls.aimAtSculpture(sculptureId);
    arControls.detectFloor();
  });
  await advanceTime(Math.max(...WAIT_DURATIONS_MS));
}

export function degradeTracking(session: Session) {
  const { loseTracking, setLowLight, aimAtSculpture } = session.arControls;
  const [description, runControl] = pickItem([
    ['lose tracking', loseTracking],
    ['dim the light', () => setLowLight(true)],
    ['aim at nothing', () => aimAtSculpture(null)],
  ] as const);
  logAction(session, description);
  act(() => runControl());
}

export function startStorageFault(session: Session) {
  const failingKind = pickItem(FAULT_KINDS);
  const message = pickItem(FAULT_MESSAGES);
  let successCount = pickInteger(0, 5);
  logAction(session, `fail every ${failingKind} after ${successCount} more: ${message}`);
  session.hasStorageFault = true;
  session.faults.failWhen(({ kind }) => kind === failingKind && successCount-- <= 0, message);
}

export function endStorageFault(session: Session) {
  logAction(session, 'storage works');
  session.hasStorageFault = false;
  session.faults.clearFaults();
}
