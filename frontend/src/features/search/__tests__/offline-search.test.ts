import { createSearchEntry, searchEntries } from '../offline-search';

const ORIGIN = { lat: 64, lng: -21 };

function searchNames(names: string[], query: string): string[] {
  const entries = names.map((name, index) =>
    createSearchEntry({ type: 'place', id: name, name, region: null, countryCode: 'IS', lat: 64 - index, lng: -21 }),
  );
  return searchEntries(entries.reverse(), query, ORIGIN).map(({ name }) => name);
}

it.each([
  ['REYKJAVIK', 'Reykjavík'],
  ['thorlaks', 'Þorlákshöfn'],
  ['isafjord', 'Ísafjörður'],
  ['st moritz', 'St. Moritz'],
  ['myrdal', 'Vík í Mýrdal'],
])('matches %s with %s', (query, name) => expect(searchNames([name, 'Akureyri'], query)).toEqual([name]));

it('lists an exact name first, and then the nearest', () => {
  expect(searchNames(['Vikdal', 'Vikholt', 'Vík'], 'vik')).toEqual(['Vík', 'Vikdal', 'Vikholt']);
});

it('matches nothing for punctuation alone', () => expect(searchNames(['Akureyri'], '-')).toEqual([]));
