import { useTranslation } from 'react-i18next';

import type { Creation } from '@/domain/creation';

/** The title as the visitor sees it, such as "Untitled" or "Spoon King (copy 2)". */
export function useCreationTitle(creation: Creation): string {
  const { t } = useTranslation();
  const title = creation.title ?? t('studio.untitled');
  const { copyNumber } = creation;
  // Appended, because i18next would expand a placeholder in the visitor's title.
  return copyNumber === null ? title : `${title} ${t('studio.copySuffix', { copyNumber })}`;
}
