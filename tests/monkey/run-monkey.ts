import { act } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import { DOUBLE_TAP_WINDOW_MS } from '@/constants/motion';
import { advanceTime } from '@/tests/support/render-app';

import {
  expectBackToReachHome,
  expectEqualStateAfterRestart,
  expectNoErrors,
  expectResponsiveScreen,
  watchErrors,
} from './checks';
import { createSnapshot, expectOnlyConfirmedDeletions } from './deletion-check';
import * as device from './device-actions';
import { endGesture, getIdleGestures, startGesture, updateGesture } from './gestures';
import { pickWeightedItem, seedRandom } from './random';
import { getPathname, readScreen } from './read-screen';
import { startSession, type Session, type StartState } from './session';
import { fillTextFields, tapOnce, tapTwice } from './taps';

const MIN_ROUND_COUNT = 2;
const MAX_ROUND_COUNT = 8;
const ROUND_ACTION_COUNT = 25;
const MAX_GESTURE_COUNT = 3;
const REPORTED_ACTION_COUNT = 25;
const CAMERA_PATHNAME = /^\/(hunt|workshop|room)/;

export interface Journey {
  name: string;
  start: StartState;
  /** Opened above Home at the start of each round. */
  url: Href;
  /** The monkey prefers these controls until the goal is reached. */
  goalLabels: string[];
  isGoalReached: (session: Session) => boolean;
}

type WeightedAction = [weight: number, run: (session: Session) => unknown];

/** An action that cannot apply to the current screen has the weight 0. */
function getActions(session: Session, goalLabels: string[]): WeightedAction[] {
  const content = readScreen();
  const gestureCount = session.activeGestures.length;
  const canStartGesture =
    gestureCount < MAX_GESTURE_COUNT && getIdleGestures(session, content).length > 0;
  const hasCamera = CAMERA_PATHNAME.test(getPathname());
  const hasLanguage = session.stores.preferences.getState().language !== null;
  return [
    [10, () => tapOnce(session, goalLabels)],
    [40, () => tapTwice(session, goalLabels)],
    [content.textFields.length > 0 ? 40 : 0, fillTextFields],
    [canStartGesture ? 30 : 0, startGesture],
    [5 * gestureCount, updateGesture],
    [20 * gestureCount, endGesture],
    [hasCamera ? 10 : 0, device.aimCamera],
    [hasCamera ? 3 : 0, device.degradeTracking],
    [3, device.pressBack],
    [3, device.advanceRandomTime],
    [2, device.interruptApp],
    [2, device.backgroundAndResumeApp],
    [2, device.rotateDevice],
    [hasLanguage ? 1 : 0, device.switchLanguage],
    [2, device.startStorageFault],
    [session.hasStorageFault ? 10 : 0, device.endStorageFault],
  ];
}

/**
 * Runs rounds of random actions, each ended by a restart, and adds rounds while the journey's goal is
 * not reached. Resolves to whether it was. Rejects with `seed` and the last actions if a check fails.
 */
export async function runMonkey(journey: Journey, seed: number) {
  seedRandom(`${journey.name} ${seed}`);
  const { errors, stopWatching } = watchErrors();
  const session = await startSession(journey.start);
  let isGoalReached = false;

  async function runWithChecks(action: (session: Session) => unknown) {
    const snapshot = createSnapshot(session.stores);
    session.taps = [];
    await action(session);
    await advanceTime(0);
    expectNoErrors(session, errors);
    expectOnlyConfirmedDeletions(session, snapshot);
    await expectResponsiveScreen(session);
  }

  async function runRound(roundIndex: number) {
    await runWithChecks(() => act(() => router.navigate(journey.url)));
    for (let actionIndex = 0; actionIndex < ROUND_ACTION_COUNT; actionIndex++) {
      const actions = getActions(session, isGoalReached ? [] : journey.goalLabels);
      const [, action] = pickWeightedItem(actions, ([weight]) => weight);
      await runWithChecks(action);
      isGoalReached ||= journey.isGoalReached(session);
    }
    // The other rounds are killed on the screen where they ended.
    if (roundIndex % 2 === 1) {
      await runWithChecks(expectBackToReachHome);
    }
    await runWithChecks(expectEqualStateAfterRestart);
  }

  try {
    for (let index = 0; index < (isGoalReached ? MIN_ROUND_COUNT : MAX_ROUND_COUNT); index++) {
      await runRound(index);
    }
    return isGoalReached;
  } catch (error) {
    const lastActions = session.actionLog.slice(-REPORTED_ACTION_COUNT).join('\n');
    const details = error instanceof Error ? error.stack : error;
    throw new Error(`MONKEY_SEED=${seed} failed after:\n${lastActions}\n\n${details}`);
  } finally {
    // Ends the last tap of a failed run, which would otherwise block every tap of the next one.
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    session.stopSession();
    stopWatching();
  }
}
