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
import { expectOnlyConfirmedDeletions, takeInventory } from './deletion-check';
import * as device from './device-actions';
import { getFreeGestures, liftFinger, moveFinger, putFingerDown } from './fingers';
import { pickWeightedItem, seedRandom } from './random';
import { getPathname, readScreen } from './read-screen';
import { startSession, type Session, type StartState } from './session';
import { fillTextFields, tapOnce, tapTwice } from './taps';

const MIN_ROUND_COUNT = 2;
const MAX_ROUND_COUNT = 8;
const ROUND_ACTION_COUNT = 25;
const MAX_FINGER_COUNT = 3;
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
  const fingerCount = session.fingers.length;
  const canAddFinger =
    fingerCount < MAX_FINGER_COUNT && getFreeGestures(session, content).length > 0;
  const hasCamera = CAMERA_PATHNAME.test(getPathname());
  const hasLanguage = session.stores.preferences.getState().language !== null;
  return [
    [10, () => tapOnce(session, goalLabels)],
    [40, () => tapTwice(session, goalLabels)],
    [content.textFields.length > 0 ? 40 : 0, fillTextFields],
    [canAddFinger ? 30 : 0, putFingerDown],
    [5 * fingerCount, moveFinger],
    [20 * fingerCount, liftFinger],
    [hasCamera ? 10 : 0, device.aimCamera],
    [hasCamera ? 3 : 0, device.disturbTracking],
    [3, device.pressBack],
    [3, device.letTimePass],
    [2, device.interruptApp],
    [2, device.leaveAndReturn],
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

  async function runChecked(action: (session: Session) => unknown) {
    const inventory = takeInventory(session.stores);
    session.taps = [];
    await action(session);
    await advanceTime(0);
    expectNoErrors(session, errors);
    expectOnlyConfirmedDeletions(session, inventory);
    await expectResponsiveScreen(session);
  }

  async function runRound(roundIndex: number) {
    await runChecked(() => act(() => router.navigate(journey.url)));
    for (let actionIndex = 0; actionIndex < ROUND_ACTION_COUNT; actionIndex++) {
      const actions = getActions(session, isGoalReached ? [] : journey.goalLabels);
      const [, action] = pickWeightedItem(actions, ([weight]) => weight);
      await runChecked(action);
      isGoalReached ||= journey.isGoalReached(session);
    }
    // The other rounds are killed on the screen where they ended.
    if (roundIndex % 2 === 1) {
      await runChecked(expectBackToReachHome);
    }
    await runChecked(expectEqualStateAfterRestart);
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
