import type { Creation } from '@/domain/creation';
import type { AppStores } from '@/store/create-app-stores';

import { getTranslations } from './read-screen';
import type { Session, Tap } from './session';

type Translate = Parameters<typeof getTranslations>[0];

export type Snapshot = ReturnType<typeof createSnapshot>;

/** What only a confirmed deletion may remove. */
export function createSnapshot({ progress, creations }: AppStores) {
  const { objectStates, quizResults, seenSculptures } = progress.getState();
  const states = Object.values(objectStates);
  const progressItems = [
    ...states
      .filter(({ status }) => status !== 'locked')
      .map(({ objectId }) => `found ${objectId}`),
    ...states
      .filter(({ status }) => status === 'collected')
      .map(({ objectId }) => `collected ${objectId}`),
    ...Object.keys(quizResults).map((quizId) => `quiz ${quizId}`),
    ...Object.keys(seenSculptures).map((sculptureId) => `seen ${sculptureId}`),
  ];
  return { progressItems, creations: creations.getState().creations };
}

/** A bilingual label contains the text of each language. */
function isAnswer({ label, seenHeadings }: Tap, question: Translate, answer: Translate) {
  const containsText = (text: string, translate: Translate) =>
    getTranslations(translate).some((translation) => text.includes(translation));
  return containsText(label, answer) && seenHeadings.some((text) => containsText(text, question));
}

function isResetAnswer(tap: Tap, answer: 'delete' | 'keep') {
  return (['creations', 'visitor'] as const).some((question) =>
    isAnswer(
      tap,
      (t) => t(`settings.reset.${question}.title`),
      (t) => t(`settings.reset.${question}.${answer}`),
    ),
  );
}

function confirmsErase(tap: Tap) {
  return (
    isResetAnswer(tap, 'delete') ||
    isAnswer(
      tap,
      (t) => t('loan.handover.title'),
      (t) => t('loan.handover.confirm'),
    ) ||
    isAnswer(
      tap,
      (t) => t('errors.storage.eraseTitle'),
      (t) => t('errors.storage.eraseConfirm'),
    )
  );
}

function confirmsDeletion(tap: Tap, { title }: Creation) {
  // The question continues with the title, which may have a copy number.
  const getQuestionStart: Translate = (t) =>
    t('studio.deleteConfirmation.title', { title: `${title ?? ''}|` }).split('|')[0];
  return isAnswer(tap, getQuestionStart, (t) => t('studio.actions.delete'));
}

/** Removing a draft's last part removes the draft, and Undo brings it back. */
function isEmptiedDraft({ editors }: Session, { id, status }: Creation) {
  const editor = editors.findLast(({ creationId }) => creationId === id);
  return status === 'draft' && editor?.getState().history.present.length === 0;
}

export function expectOnlyConfirmedDeletions(session: Session, before: Snapshot) {
  const { taps, stores } = session;
  if (taps.some(confirmsErase)) {
    return;
  }
  const after = createSnapshot(stores);
  const lostProgressItems = taps.some((tap) => isResetAnswer(tap, 'keep'))
    ? []
    : before.progressItems.filter((item) => !after.progressItems.includes(item));
  const lostCreations = before.creations.filter(
    (creation) =>
      !after.creations.some(({ id }) => id === creation.id) &&
      !isEmptiedDraft(session, creation) &&
      !taps.some((tap) => confirmsDeletion(tap, creation)),
  );
  const lostItems = [...lostProgressItems, ...lostCreations.map(({ id }) => `creation ${id}`)];
  if (lostItems.length > 0) {
    throw new Error(`deleted without a confirmation that was seen: ${lostItems.join(', ')}`);
  }
}
