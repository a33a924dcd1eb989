import borderPoints from '../../../../../data/fixtures/border-points.json';
import { getCountryCode, listNeighbourCountryCodes } from '../country';
import { getCountryName } from '../country-names';

it('finds the country of at least 41 of the 42 border points', () => {
  const matches = borderPoints.filter((point) => getCountryCode(point) === point.countryCode);
  expect(matches.length).toBeGreaterThanOrEqual(41);
});

it.each([
  ['Ceuta', 35.889, -5.32, 'ES'],
  ['Tenerife', 28.27, -16.64, 'ES'],
  ['Simferopol', 44.95, 34.1, 'UA'],
  ['Krasnodar', 45.04, 38.98, 'RU'],
  ['Nuuk', 64.18, -51.72, 'GL'],
  ['the South Atlantic', -30, -20, null],
])('finds the country of %s', (_name, lat, lng, expectedCode) => {
  expect(getCountryCode({ lat, lng })).toBe(expectedCode);
});

it('lists the countries within 2 km of a point in Basel', () => {
  expect(listNeighbourCountryCodes({ lat: 47.5835, lng: 7.593 }, 2000).sort()).toEqual(['DE', 'FR']);
});

it('lists no neighbour at the border between England and Wales', () => {
  expect(listNeighbourCountryCodes({ lat: 51.64, lng: -2.67 }, 10_000)).toEqual([]);
});

it.each([
  ['CH', 'fr', 'Suisse'],
  ['US', 'de', 'Vereinigte Staaten'],
  ['GB', 'en', 'United Kingdom'],
  ['TW', 'en', 'Taiwan'],
  ['ZZ', 'en', 'ZZ'],
] as const)('names %s in %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});
