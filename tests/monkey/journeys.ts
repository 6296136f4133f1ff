import type { ParseKeys } from 'i18next';

import { getPathname, getTranslations } from './read-screen';
import type { Journey } from './run-monkey';
import type { Session } from './session';

function getLabels(...keys: ParseKeys[]) {
  return keys.flatMap((key) => getTranslations((t) => t(key, { title: '' }).trim()));
}

const getCreations = ({ stores }: Session) => stores.creations.getState().creations;
const hasTapped = ({ taps }: Session, key: ParseKeys) =>
  taps.some(({ label }) => getLabels(key).some((text) => label.includes(text)));

export const JOURNEYS: Journey[] = [
  {
    name: 'a first find',
    start: { scenarioName: 'first_launch' },
    url: '/',
    goalLabels: getLabels(
      'onboarding.start',
      'common.skip',
      'home.startScanning',
      'hunt.cameraAccess.request',
      'hunt.tapObject',
    ),
    isGoalReached: ({ stores }) =>
      Object.values(stores.progress.getState().objectStates).some(
        ({ status }) => status === 'found',
      ),
  },
  {
    name: 'the finale',
    start: { scenarioName: 'in_progress', foundCount: 11 },
    url: '/hunt',
    goalLabels: getLabels('home.startScanning', 'hunt.tapObject', 'common.continue', 'common.skip'),
    isGoalReached: () => getPathname() === '/finale',
  },
  {
    name: 'a new hint order',
    start: { scenarioName: 'in_progress' },
    url: '/hint-order',
    goalLabels: [],
    isGoalReached: ({ stores, dependencies }) =>
      stores.preferences
        .getState()
        .hintOrder.some((id, index) => id !== dependencies.content.objects[index].id),
  },
  {
    name: 'a figure of five parts in AR',
    start: { scenarioName: 'all_collected' },
    url: '/workshop',
    goalLabels: getLabels('common.workshop', 'workshop.floor.confirm'),
    isGoalReached: ({ editors }) =>
      editors.some((editor) => editor.getState().history.present.length >= 5),
  },
  {
    name: 'a signed work',
    start: { scenarioName: 'all_collected', isArSupported: false },
    url: '/workshop',
    goalLabels: getLabels('common.workshop', 'workshop.finish', 'studio.form.signSubmit'),
    isGoalReached: (session) => getCreations(session).some(({ status }) => status === 'finished'),
  },
  {
    name: 'a deleted work',
    start: { scenarioName: 'with_creations' },
    url: '/studio',
    goalLabels: getLabels('studio.actions.menu', 'studio.actions.delete'),
    isGoalReached: (session) =>
      hasTapped(session, 'studio.actions.delete') && getCreations(session).length < 4,
  },
  {
    name: 'a reset',
    start: { scenarioName: 'with_creations' },
    url: '/settings',
    goalLabels: getLabels(
      'common.settings',
      'settings.reset.action',
      'settings.reset.progressConfirm',
    ),
    isGoalReached: ({ stores }) =>
      Object.keys(stores.progress.getState().seenSculptures).length === 0,
  },
  {
    name: 'a handover',
    start: { scenarioName: 'loan_device' },
    url: '/',
    goalLabels: getLabels('loan.nextVisitor', 'loan.idle.newVisitor', 'loan.handover.confirm'),
    isGoalReached: (session) =>
      hasTapped(session, 'loan.handover.confirm') && getCreations(session).length === 0,
  },
];
