import { buildCountryRule, buildZone } from '@test/airspace-fixtures';

import { MINUTE_MS } from '@/features/legality/time-units';
import type { VerdictInput } from '@/features/legality/verdict';
import type { Zone } from '@/services/api-schema.gen';

import { listAnnouncements } from '../announcements';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const formatOffset = (minutes: number) => new Date(NOW_MS + minutes * MINUTE_MS).toISOString();

function describeAnnouncements(zones: Partial<Zone>[], overrides: Partial<VerdictInput> = {}): string[] {
  const coverage = { publishedCountryCodes: ['CH'], fetchedAtMs: NOW_MS };
  const input = {
    zones: zones.map(buildZone),
    coverage,
    countryCode: 'CH',
    rule: buildCountryRule(),
    evaluatedAtMs: NOW_MS,
    nowMs: NOW_MS,
    ...overrides,
  };
  return listAnnouncements(input).map(({ type, atMs }) => `${type} ${(atMs - NOW_MS) / MINUTE_MS}`);
}

it.each<[string, Partial<Zone>[], string[]]>([
  ['a start and an end', [{ validFrom: formatOffset(40), validTo: formatOffset(100) }], ['closes 40', 'opens 100']],
  ['nothing beyond 24 hours', [{ validFrom: formatOffset(24 * 60 + 1) }], []],
  ['no opening while another zone remains', [{ validTo: formatOffset(40) }, {}], ['ends 40']],
  ['no closing for an advisory zone', [{ type: 'advisory', validFrom: formatOffset(40) }], ['starts 40']],
  [
    'a closing when a restriction becomes a ban',
    [{}, { type: 'prohibited', validFrom: formatOffset(5) }],
    ['closes 5'],
  ],
  [
    'nothing between consecutive parts of one zone',
    [
      { groupId: 'group', validTo: formatOffset(40) },
      { groupId: 'group', validFrom: formatOffset(40) },
    ],
    [],
  ],
])('announces %s', (_name, zones, expectedAnnouncements) => {
  expect(describeAnnouncements(zones)).toEqual(expectedAnnouncements);
});

it('announces no opening when the verdict becomes unknown', () => {
  const zones = [{ validTo: formatOffset(40) }];
  expect(describeAnnouncements(zones, { rule: buildCountryRule({ published: false }) })).toEqual(['ends 40']);
});

it('announces no opening when a zone within the accuracy radius has started by then', () => {
  const zonesWithinAccuracy = [buildZone({ validFrom: formatOffset(20) })];
  expect(describeAnnouncements([{ validTo: formatOffset(40) }], { zonesWithinAccuracy })).toEqual(['ends 40']);
});
