import { runInThisContext } from 'node:vm';
import { format } from 'node:util';

import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/constants/motion';
import { isGestureActive } from '@/features/workshop/editor/editor-state';
import { openStorage } from '@/services/open-storage';
import { createAppStores } from '@/store/create-app-stores';
import { readState } from '@/tests/storage/storage-harness';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, mountApp, pressButton } from '@/tests/support/render-app';

import { endStorageFault, enterBackground, pressBack } from './device-actions';
import { getPathname, getTranslations, readScreen } from './read-screen';
import { getOpenEditor, logAction, type Session } from './session';

const BUSY_TIMEOUT_MS = 5000;
const MAX_BACK_PRESS_COUNT = 20;
const DISCARD_LABELS = getTranslations((t) => t('studio.discardConfirmation.discard'));

/** Collects the errors that no caller receives: unhandled rejections and `console.error`. */
export function watchErrors() {
  const errors: unknown[] = [];
  const addError = (error: unknown) => void errors.push(error);
  // The `process` of Jest's sandbox is a copy, which emits no events.
  const hostProcess: NodeJS.Process = runInThisContext('process');
  hostProcess.on('unhandledRejection', addError);
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation((...values) => {
    // This warning is about the test: a promise may settle between two of the monkey's steps.
    if (!format(...values).includes('not wrapped in act')) {
      addError(new Error(format(...values)));
    }
  });

  function stopWatching() {
    hostProcess.off('unhandledRejection', addError);
    consoleSpy.mockRestore();
  }
  return { errors, stopWatching };
}

/** The error boundary reports to the error log, where only injected faults belong. */
export function expectNoErrors({ dependencies }: Session, errors: unknown[]) {
  if (errors.length > 0) {
    throw errors[0];
  }
  const entries = dependencies.errorLog.readEntries();
  expect(entries.filter(({ message }) => !message.includes('injected fault'))).toEqual([]);
}

export async function expectResponsiveScreen(session: Session) {
  if (readScreen().controls.length === 0) {
    await advanceTime(BUSY_TIMEOUT_MS);
    if (readScreen().controls.length === 0) {
      throw new Error(`stuck: no enabled control for ${BUSY_TIMEOUT_MS} ms`);
    }
  }
  const isEditorBusy = session.editors.some((editor) => isGestureActive(editor.getState()));
  if (isEditorBusy && session.activeGestures.length === 0) {
    throw new Error('stuck: the editor rejects every action for a gesture that has ended');
  }
}

export async function expectBackToReachHome(session: Session) {
  for (let pressCount = 0; pressCount < MAX_BACK_PRESS_COUNT; pressCount++) {
    if (['/', '/welcome'].includes(getPathname())) {
      return;
    }
    await pressBack(session);
    await advanceTime(0);
    const discard = readScreen().controls.find(({ label }) => DISCARD_LABELS.includes(label));
    if (discard) {
      await pressButton(discard.label);
    }
  }
  throw new Error(`stuck: Back does not reach Home in ${MAX_BACK_PRESS_COUNT} presses`);
}

/** Backgrounds the app and lets its writes succeed, after which a kill must lose nothing. */
export async function expectEqualStateAfterRestart(session: Session) {
  // A restart drops the fake timers but keeps module state, so the last tap would block forever.
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
  await enterBackground(session);
  endStorageFault(session);
  await advanceTime(0);
  act(() => session.stores.writeQueue.getState().retryWrites());
  await advanceTime(0);
  const expectedState = await readState(session.stores);
  const editor = getOpenEditor(session);
  if (editor) {
    const savedParts = await session.stores.creations.getState().loadParts(editor.creationId);
    expect(savedParts).toEqual(editor.getState().history.present);
  }

  logAction(session, 'kill and restart');
  screen.unmount();
  // Read before a screen mounts, which may change the state: Home opens a pending finale.
  const { dependencies } = session;
  const storedState = await readState(
    createAppStores(dependencies, await openStorage(dependencies)),
  );
  await setAppState('active');
  session.stores = await mountApp(dependencies, '/');

  expect(storedState).toEqual(expectedState);
}
