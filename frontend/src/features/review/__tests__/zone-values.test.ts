import { buildZone } from '@test/airspace-fixtures';

import { isRestrictionLifted } from '../zone-values';

const NOW_MS = Date.parse('2030-06-01T12:00:00Z');

it.each([
  [{ type: 'advisory' }, true],
  [{ validTo: '2030-05-31T00:00:00Z' }, true],
  [{ validFrom: '2030-06-02T00:00:00Z' }, true],
  [{ type: 'nature' }, false],
  [{ validTo: '2030-06-02T00:00:00Z' }, false],
] as const)('counts the edit %j of a prohibited zone as lifting it: %s', (edit, expectedResult) => {
  const stored = buildZone({ type: 'prohibited' });
  expect(isRestrictionLifted(stored, { ...stored, ...edit }, NOW_MS)).toBe(expectedResult);
});

it('lifts nothing by editing a zone that has ended', () => {
  const stored = buildZone({ validTo: '2030-05-31T00:00:00Z' });
  expect(isRestrictionLifted(stored, { ...stored, type: 'advisory' }, NOW_MS)).toBe(false);
});
