import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/ui/toast';
import { useStores } from '@/context/stores-context';

/** Returns a function that erases the visitor, which leads to Welcome, or says that it failed. */
export function useEraseVisitor(): () => Promise<void> {
  const { t } = useTranslation();
  const { eraseVisitor } = useStores();

  return async () => {
    if (await eraseVisitor()) {
      hideToast();
    } else {
      showToast({ icon: 'alert-circle', message: t('errors.eraseFailed') });
    }
  };
}
