import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { getLocalizedText } from '@/domain/language';
import { useLanguage } from '@/locales/use-language';

type GetPartName = (part: Part, parts: readonly Part[]) => string;

/** A part has the name of its object, numbered when `parts` hold that object more than once. */
export function usePartName(): GetPartName {
  const { t } = useTranslation();
  const { objects } = useContent();
  const language = useLanguage();

  return useCallback(
    (part, parts) => {
      const object = findById(objects, part.objectId);
      const name = object
        ? getLocalizedText(object, 'name', language)
        : t('workshop.removedObject');
      const siblings = parts.filter(({ objectId }) => objectId === part.objectId);
      return siblings.length > 1 ? `${name} ${siblings.indexOf(part) + 1}` : name;
    },
    [t, objects, language],
  );
}
