// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/constants/languages';
import * as limits from '@/constants/limits';

import { cnr } from './cnr';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** CLDR keeps the plural and number rules of "cnr" under its alias "sr-Latn-ME". */
export const LOCALE_TAGS: Record<Language, string> = { cnr: 'sr-Latn-ME', en: 'en' };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, init completes before it returns.
  void instance.init({
    initAsync: false,
    lng: LOCALE_TAGS[language],
    fallbackLng: LOCALE_TAGS.en,
    resources: { [LOCALE_TAGS.cnr]: { translation: cnr }, [LOCALE_TAGS.en]: { translation: en } },
    interpolation: {
      escapeValue: false,
      defaultVariables: {
        canLength: limits.CAN_LENGTH,
        maxFileSizeMib: limits.MAX_FILE_SIZE_MIB,
        maxPinLength: limits.MAX_PIN_LENGTH,
        maxTextSecretLength: limits.MAX_TEXT_SECRET_LENGTH,
        minPinLength: limits.MIN_PIN_LENGTH,
        pukLength: limits.PUK_LENGTH,
      },
    },
  });
  return instance;
}
