import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage, playSuccessHaptic, playTickHaptic } from '@/components/feedback';
import { findById } from '@/domain/content';

import { getCurrentParts } from './editor/editor-state';
import { usePartName } from './use-part-name';
import { useEditor } from './workshop-context';

/** Announces added, removed, joined and detached parts, whichever control caused the change. */
export function useEditFeedback(): void {
  const { t } = useTranslation();
  const editor = useEditor();
  const getPartName = usePartName();

  useEffect(
    () =>
      editor.subscribe((state, previousState) => {
        const { selectedPartId } = state;
        const parts = getCurrentParts(state);
        const previousParts = getCurrentParts(previousState);
        if (parts.length !== previousParts.length) {
          const isAdded = parts.length > previousParts.length;
          const [longer, shorter] = isAdded ? [parts, previousParts] : [previousParts, parts];
          const [changedPart] = longer.filter(({ id }) => !findById(shorter, id));
          const name = getPartName(changedPart, longer);
          announceMessage(t(isAdded ? 'workshop.partAdded' : 'workshop.partRemoved', { name }));
          const isGuideCompleted = previousState.guide?.step && state.guide?.step === null;
          if (isGuideCompleted) {
            playSuccessHaptic();
          } else {
            playTickHaptic();
          }
          return;
        }

        const parentPartId = findById(parts, selectedPartId)?.parentPartId;
        if (parentPartId === findById(previousParts, selectedPartId)?.parentPartId) {
          return;
        }
        const parent = findById(parts, parentPartId ?? null);
        if (parent) {
          announceMessage(t('workshop.joinedTo', { name: getPartName(parent, parts) }));
          playTickHaptic();
        } else {
          announceMessage(t('workshop.notJoined'));
        }
      }),
    [t, editor, getPartName],
  );
}
