// Hermes has no Intl.PluralRules, which Russian counts need.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from '../locales/en';
import { ru } from '../locales/ru';
import { formatDate } from './dates';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { ru: { translation: ru }, en: { translation: en } },
    // Text is never parsed as markup, so escaping would only garble it.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('day', formatDate);
  return instance;
}
