import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { EditRefusal } from '@/store/workshop/edit-refusals';

/** Returns a function that explains the result of an edit when the edit was refused. */
export function useRefusalToast(): (refusal: EditRefusal | null) => void {
  const { t } = useTranslation();

  return (refusal) => {
    if (refusal) {
      showToast({ message: t(`workshop.refusals.${refusal}`) });
    }
  };
}
