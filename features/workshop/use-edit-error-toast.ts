import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';

import type { EditError } from './editor/editor-state';

/** Returns a function that explains the result of an action when the action was not applied. */
export function useEditErrorToast(): (error: EditError | null) => void {
  const { t } = useTranslation();

  return (error) => {
    // A message about a second finger would distract the visitor who is dragging.
    if (error && error !== 'gestureActive') {
      showToast({ message: t(`workshop.errors.${error}`) });
    }
  };
}
