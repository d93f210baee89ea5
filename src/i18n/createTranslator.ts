import { createInstance, type i18n } from 'i18next';

import { formatNumber } from '../utils/formatNumbers';
import * as en from './en';
import type { Language } from './languages';
import type { Translation } from './Translation';
import * as zh from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Hermes has no Intl.PluralRules, so Chinese needs the `_one` keys too: a count of 1 selects them. */
const TRANSLATIONS: Record<Language, Translation<typeof en>> = { en, zh };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: { ...TRANSLATIONS[language] } } },
    interpolation: { escapeValue: false },
  });
  // i18next's own number format builds and caches a new Intl.NumberFormat for each set of values.
  translator.services.formatter?.add('number', formatNumber);
  return translator;
}
