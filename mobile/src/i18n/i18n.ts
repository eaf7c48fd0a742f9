import type { Language } from '@yukgak/domain/markets';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { enResources } from './enResources';
import { koResources } from './koResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof enResources;
  }
}

/** One instance per language: switching is a change of provider value, with no asynchronous step. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { en: enResources, ko: koResources },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names such as "KT&G".
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
