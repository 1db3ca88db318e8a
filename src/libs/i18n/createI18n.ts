import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import type { Translations } from './Translations';
import type { Language } from '../../types/device';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

const resources: Record<Language, { translation: Translations }> = {
  en: { translation: en },
  es: { translation: es },
};

/** Hermes has no Intl.PluralRules, so singular and plural are separate keys and `count` is unused. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources,
    initAsync: false,
    // React Native renders strings as plain text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
