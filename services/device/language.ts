import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/domain/language';

/** Returns the first of the device's preferred languages that the app supports, else English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
