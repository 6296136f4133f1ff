import { useMemo } from 'react';

import { useLanguage } from '@/locales/use-language';

export const FORMAT_LOCALES = { de: 'de-DE', en: 'en-GB' } as const;

export function useDateFormat(month: 'short' | 'long'): Intl.DateTimeFormat {
  const locale = FORMAT_LOCALES[useLanguage()];
  return useMemo(
    () => new Intl.DateTimeFormat(locale, { day: 'numeric', month, year: 'numeric' }),
    [locale, month],
  );
}
