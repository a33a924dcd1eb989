// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from '@/locales/de/translations';
import { en } from '@/locales/en/translations';
import { fr } from '@/locales/fr/translations';

import type { Language } from './api-schema.gen';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGES: Language[] = ['en', 'fr', 'de'];

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first language of the device that the app supports. */
export function getDeviceLanguage(): Language {
  const deviceCodes = getLocales().map((locale) => locale.languageCode);
  return deviceCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}
