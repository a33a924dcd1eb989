import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/services/api-schema.gen';

import { getCountryName } from '../country-names';

/** Returns a function that names a country in the app's language. */
export function useCountryName(): (countryCode: string) => string {
  const language = useTranslation().i18n.language as Language;
  return useCallback((countryCode) => getCountryName(countryCode, language), [language]);
}
