import { useTranslation } from 'react-i18next';

import { getLocalizedText, type Language, type Localized } from '@/domain/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

type LocalizeField = <Field extends string>(
  record: Localized<NoInfer<Field>>,
  field: Field,
) => string;

/** `localizeField(sculpture, 'title')` returns `titleDe` or `titleEn`. */
export function useLocalizeField(): LocalizeField {
  const language = useLanguage();
  return (record, field) => getLocalizedText(record, field, language);
}
