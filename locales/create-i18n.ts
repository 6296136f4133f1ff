import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: typeof en }> = {
  de: { translation: de },
  en: { translation: en },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native's Text does not parse markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
