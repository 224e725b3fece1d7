import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languages: string[]): I18n {
  const i18n = createInstance();
  // With the strings at hand, this is done before it returns. Where Hermes has no
  // Intl.PluralRules, i18next falls back to "one" and "other", which is right for English.
  void i18n.init({
    resources: { en: { translation: en } },
    lng: languages[0],
    fallbackLng: [...languages.slice(1), 'en'],
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
