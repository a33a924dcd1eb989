import { getCountryName, listCountryNames } from '@/features/legality/country-names';
import type { CountryRule, Language } from '@/services/api-schema.gen';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-’'\s]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Lists the rules whose country has a name that contains `query`, or that code, ordered by name in `language`. */
export function searchCountryRules(rules: readonly CountryRule[], query: string, language: Language): CountryRule[] {
  const normalizedQuery = normalizeText(query);
  const collator = new Intl.Collator(language);
  return rules
    .filter(
      ({ countryCode }) =>
        countryCode.toLowerCase() === normalizedQuery ||
        listCountryNames(countryCode, language).some((name) => normalizeText(name).includes(normalizedQuery)),
    )
    .sort((first, second) =>
      collator.compare(getCountryName(first.countryCode, language), getCountryName(second.countryCode, language)),
    );
}
