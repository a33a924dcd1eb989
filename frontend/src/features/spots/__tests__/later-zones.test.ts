import { getCellAt, getCellKey } from '@/features/legality/grid';
import { indexCell } from '@/features/legality/zone-index';
import type { CellData } from '@/features/legality/zone-schema';
import { buildSquare, buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { buildSpot } from '@test/spot-fixtures';

import { addLaterZones } from '../later-zones';

const ZONE = buildZone();
const SPOT = { ...buildSpot(SWISS_POINT), coverage: { publishedCountryCodes: ['CH'], fetchedAtMs: 2 } };

/** By default the cell is fetched after SPOT, and ZONE contains SPOT. */
function buildCells(overrides: Partial<CellData> = {}) {
  const cell = indexCell({ zones: [ZONE], publishedCountryCodes: ['CH'], fetchedAtMs: 3, ...overrides });
  return new Map([[getCellKey(getCellAt(SWISS_POINT)), cell]]);
}

it('adds a zone of a later cell', () => {
  expect(addLaterZones(SPOT, buildCells()).zones).toEqual([ZONE]);
});

it('adds a zone of an adjacent cell when the cell under the spot is missing', () => {
  const adjacentKey = getCellKey(getCellAt(offsetPoint(SWISS_POINT, 20_000)));
  const cell = indexCell({ zones: [ZONE], publishedCountryCodes: ['CH'], fetchedAtMs: 3 });

  expect(addLaterZones(SPOT, new Map([[adjacentKey, cell]])).zones).toEqual([ZONE]);
});

it('adds the later version of a zone that the spot has', () => {
  const laterZone = { ...ZONE, type: 'prohibited' as const, version: 2 };

  expect(addLaterZones({ ...SPOT, zones: [ZONE] }, buildCells({ zones: [laterZone] })).zones).toContain(laterZone);
});

it('adds a zone to a spot without coverage, and leaves it without coverage', () => {
  expect(addLaterZones({ ...SPOT, coverage: null }, buildCells())).toMatchObject({ zones: [ZONE], coverage: null });
});

it('withdraws a country that a later cell does not publish', () => {
  expect(addLaterZones(SPOT, buildCells({ publishedCountryCodes: [] })).coverage.publishedCountryCodes).toEqual([]);
});

it('keeps a zone that a later cell lacks', () => {
  expect(addLaterZones({ ...SPOT, zones: [ZONE] }, buildCells({ zones: [] })).zones).toEqual([ZONE]);
});

it.each([
  ['an earlier cell', buildCells({ fetchedAtMs: 1 })],
  [
    'a zone beside the spot',
    buildCells({ zones: [buildZone({ geometry: buildSquare(offsetPoint(SPOT, 900), 500) })] }),
  ],
  ['no cell', new Map()],
])('returns the same spot for %s', (_name, cells) => {
  expect(addLaterZones(SPOT, cells)).toBe(SPOT);
});
