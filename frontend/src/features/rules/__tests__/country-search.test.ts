import { buildCountryRule } from '@test/airspace-fixtures';

import { searchCountries } from '../country-search';

const RULES = ['CH', 'GB', 'AT', 'US', 'PL'].map((countryCode) => buildCountryRule({ countryCode }));

it.each([
  ['', 'de', ['AT', 'PL', 'CH', 'US', 'GB']],
  [' OSTER ', 'de', ['AT']],
  ['etats unis', 'fr', ['US']],
  ['switz', 'de', ['CH']],
  ['uk', 'en', ['GB']],
  ['gb', 'en', ['GB']],
  ['atlantis', 'en', []],
] as const)('searches "%s" in %s', (query, language, expectedCodes) => {
  expect(searchCountries(RULES, query, language).map(({ countryCode }) => countryCode)).toEqual(expectedCodes);
});
