import { getCountryName, listCountryNames } from '@/features/legality/country-names';
import type { Language } from '@/services/api-schema.gen';
import { foldText } from '@/services/fold-text';

function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[-’'\s]+/g, ' ')
    .trim();
}

/** Lists the items whose country has a name that contains `query`, or that code, ordered by name in `language`. */
export function searchCountries<Item extends { countryCode: string }>(
  items: readonly Item[],
  query: string,
  language: Language,
): Item[] {
  const normalizedQuery = normalizeText(query);
  const collator = new Intl.Collator(language);
  return items
    .filter(
      ({ countryCode }) =>
        countryCode.toLowerCase() === normalizedQuery ||
        listCountryNames(countryCode, language).some((name) => normalizeText(name).includes(normalizedQuery)),
    )
    .sort((first, second) =>
      collator.compare(getCountryName(first.countryCode, language), getCountryName(second.countryCode, language)),
    );
}
