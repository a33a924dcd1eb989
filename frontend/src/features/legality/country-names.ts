import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

import type { Language } from '@/services/api-schema.gen';

[englishNames, frenchNames, germanNames].forEach(registerLocale);

/** The countries whose first listed name is a formal one, such as "Russian Federation". */
const CODES_SHOWN_BY_ALIAS: Record<Language, string[]> = {
  en: ['CN', 'CZ', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'],
  fr: [],
  de: ['CZ', 'RU', 'TZ', 'US'],
};

/** Hermes has no Intl.DisplayNames. Returns `countryCode` when it has no name. */
export function getCountryName(countryCode: string, language: Language): string {
  const select = CODES_SHOWN_BY_ALIAS[language].includes(countryCode) ? 'alias' : 'official';
  return getName(countryCode, language, { select }) ?? countryCode;
}

/** Lists every name of the country in `language` and in English, abbreviations included. */
export function listCountryNames(countryCode: string, language: Language): string[] {
  return [language, 'en'].flatMap((nameLanguage) => getName(countryCode, nameLanguage, { select: 'all' }) ?? []);
}

export function listCountryCodes(): string[] {
  return Object.keys(getAlpha2Codes());
}
