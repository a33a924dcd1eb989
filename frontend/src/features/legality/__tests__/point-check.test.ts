import { buildCountryRule, buildSquare, buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import fc from 'fast-check';

import type { Zone } from '@/services/api-schema.gen';

import { listContainingZones } from '../containment';
import { doBoundsIntersect, getRingBounds } from '../geodesy';
import { getCellAt, getCellBounds, getCellKey } from '../grid';
import { checkPoint, listCellsForCheck, type PointCheckInput, type PointWithAccuracy } from '../point-check';
import { computeSpotVerdict } from '../spot-verdict';
import { DAY_MS, HOUR_MS } from '../time-units';
import { ZONE_TYPES_BY_SEVERITY, type ZoneCoverage } from '../verdict';
import { indexCell } from '../zone-index';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const TIMES = { nowMs: NOW_MS, evaluatedAtMs: NOW_MS };
const COVERAGE: ZoneCoverage = { publishedCountryCodes: ['CH', 'FJ'], fetchedAtMs: NOW_MS };
const RULES = [buildCountryRule(), buildCountryRule({ countryCode: 'FJ' })];
/** About 8 m west of the edge between two cells. */
const CELL_EDGE_POINT = { lat: 46.875, lng: 8.2499 };
const ZONE_WITH_HOLE = buildZone({
  geometry: {
    type: 'Polygon',
    coordinates: [900, 300].flatMap((halfWidthM) => buildSquare(SWISS_POINT, halfWidthM).coordinates),
  },
});

/** Distributes `zones` over the cells around `point`, as the server does. */
function buildCells(point: PointWithAccuracy, zones: Zone[], coverage = COVERAGE) {
  const entries = listCellsForCheck(point).map((cell) => {
    const intersectsCell = ({ geometry }: Zone) =>
      doBoundsIntersect(getRingBounds(geometry.coordinates[0] ?? []), getCellBounds(cell));
    return [getCellKey(cell), indexCell({ ...coverage, zones: zones.filter(intersectsCell) })] as const;
  });
  return new Map(entries);
}

function runCheck(point: PointWithAccuracy, zones: Zone[], overrides: Partial<PointCheckInput> = {}) {
  return checkPoint({ point, cells: buildCells(point, zones), rules: RULES, ...TIMES, ...overrides });
}

const buildZoneToTheEast = (distanceM: number, overrides: Partial<Zone> = {}, from = SWISS_POINT) =>
  buildZone({ geometry: buildSquare(offsetPoint(from, distanceM + 100), 100), ...overrides });

describe('containment', () => {
  it('counts a point on the boundary as inside', () => {
    const zone = buildZone();
    const [lng = 0, lat = 0] = zone.geometry.coordinates[0]?.[0] ?? [];
    expect(runCheck({ lat, lng }, [zone]).verdict.status).toBe('restricted');
  });

  it('counts a point in a hole as outside', () => {
    expect(runCheck(SWISS_POINT, [ZONE_WITH_HOLE]).verdict.status).toBe('allowed');
  });

  it.each([180, -180])('finds a zone that is split at 180 degrees from longitude %d', (lng) => {
    const parts = [1, -1].map((sign) => {
      const ring = [
        [180 * sign, -16.9],
        [179.9 * sign, -16.8],
        [180 * sign, -16.7],
        [180 * sign, -16.9],
      ];
      return buildZone({ geometry: { type: 'Polygon', coordinates: [ring] } });
    });
    expect(runCheck({ lat: -16.8, lng }, parts).verdict.status).toBe('restricted');
  });

  it.each([
    { lat: NaN, lng: 8 },
    { lat: 46.875, lng: 368.125 },
    { lat: 91, lng: 8 },
  ])('gives unknown for the invalid point %j', (point) => {
    expect(runCheck(point, [], { cells: buildCells(SWISS_POINT, []) }).verdict.status).toBe('unknown');
  });

  it.each([90, -90])('needs one cell at latitude %d', (lat) => {
    expect(listCellsForCheck({ lat, lng: 180 })).toHaveLength(1);
  });
});

describe('missing cells', () => {
  function runCheckWithoutOwnCell(zones: Zone[]) {
    const cells = buildCells(CELL_EDGE_POINT, zones);
    cells.delete(getCellKey(getCellAt(CELL_EDGE_POINT)));
    return runCheck(CELL_EDGE_POINT, zones, { cells });
  }

  it('gives unknown when only the neighbouring cell is loaded', () => {
    expect(runCheckWithoutOwnCell([]).verdict.unknownReason).toBe('noZoneData');
  });

  it('counts a zone of the neighbouring cell that extends to the point', () => {
    const zones = [buildZone({ type: 'prohibited', geometry: buildSquare(CELL_EDGE_POINT, 500) })];
    expect(runCheckWithoutOwnCell(zones).verdict).toMatchObject({ status: 'prohibited', fetchedAtMs: null });
  });

  it('reports incomplete nearby zones when the neighbouring cell is missing', () => {
    const check = runCheck(CELL_EDGE_POINT, [], { cells: buildCells(SWISS_POINT, []) });
    expect(check).toMatchObject({ verdict: { status: 'allowed' }, areNearbyZonesComplete: false });
  });
});

describe('data of different ages', () => {
  const zone = buildZone({ type: 'prohibited', geometry: buildSquare(CELL_EDGE_POINT, 5000) });

  it.each([
    ['later', NOW_MS, 'prohibited'],
    ['earlier', NOW_MS - 2 * DAY_MS, 'allowed'],
  ])('evaluates a zone that only a neighbouring cell holds, fetched %s', (_name, fetchedAtMs, expectedStatus) => {
    const cells = buildCells(CELL_EDGE_POINT, [zone], { ...COVERAGE, fetchedAtMs });
    const ownCell = indexCell({ ...COVERAGE, zones: [], fetchedAtMs: NOW_MS - DAY_MS });
    cells.set(getCellKey(getCellAt(CELL_EDGE_POINT)), ownCell);
    expect(runCheck(CELL_EDGE_POINT, [], { cells }).verdict.status).toBe(expectedStatus);
  });

  it.each([
    ['later', NOW_MS + 1, 'prohibited'],
    ['earlier', NOW_MS - 1, 'allowed'],
  ])('evaluates a zone that only the spot at the point holds, fetched %s', (_name, fetchedAtMs, expectedStatus) => {
    const spotZones = { zones: [zone], coverage: { ...COVERAGE, fetchedAtMs } };
    expect(runCheck({ ...CELL_EDGE_POINT, spotZones }, []).verdict.status).toBe(expectedStatus);
  });

  it('evaluates a stricter version of a zone that the spot holds', () => {
    const spotZones = { zones: [{ ...zone, type: 'advisory' as const }], coverage: COVERAGE };
    const cells = buildCells(CELL_EDGE_POINT, [{ ...zone, version: zone.version + 1 }]);
    cells.delete(getCellKey(getCellAt(CELL_EDGE_POINT)));
    expect(runCheck({ ...CELL_EDGE_POINT, spotZones }, [], { cells }).verdict.status).toBe('prohibited');
  });

  it('evaluates a zone that only a spot without coverage holds', () => {
    const spotZones = { zones: [zone], coverage: null };
    expect(runCheck({ ...CELL_EDGE_POINT, spotZones }, []).verdict.status).toBe('prohibited');
  });

  it.each([
    ['with', COVERAGE, 'allowed'],
    ['without', null, 'unknown'],
  ])('evaluates a spot %s coverage whose cell is missing', (_name, coverage, expectedStatus) => {
    const point = { ...SWISS_POINT, spotZones: { zones: [], coverage } };
    expect(runCheck(point, [], { cells: new Map() }).verdict.status).toBe(expectedStatus);
  });
});

describe('accuracy radius', () => {
  it.each([
    [90, 'allowed'],
    [110, 'unknown'],
  ])('of %d m gives %s at 100 m from a zone', (accuracyM, expectedStatus) => {
    expect(runCheck({ ...SWISS_POINT, accuracyM }, [buildZoneToTheEast(100)]).verdict.status).toBe(expectedStatus);
  });

  it.each([
    [90, 120],
    [110, 30],
  ])('of %d m gives the altitude %d m at 100 m from an advisory zone', (accuracyM, expectedAltitudeM) => {
    const zones = [buildZoneToTheEast(100, { type: 'advisory', maxAltitudeM: 30 })];
    expect(runCheck({ ...SWISS_POINT, accuracyM }, zones).verdict.maxAltitudeM).toBe(expectedAltitudeM);
  });

  it('gives the lower altitude of the next square of a controlled grid', () => {
    const zones = [
      buildZone({ type: 'controlled', maxAltitudeM: 90 }),
      buildZoneToTheEast(500, { type: 'controlled', maxAltitudeM: 0 }),
    ];
    expect(runCheck({ ...SWISS_POINT, accuracyM: 600 }, zones).verdict.maxAltitudeM).toBe(0);
  });

  it('ignores a zone that has not started', () => {
    const zones = [buildZoneToTheEast(100, { validFrom: '2028-01-01T00:00:00Z' })];
    expect(runCheck({ ...SWISS_POINT, accuracyM: 500 }, zones).verdict.status).toBe('allowed');
  });

  it('ignores an advisory zone', () => {
    const zones = [buildZoneToTheEast(100, { type: 'advisory' })];
    expect(runCheck({ ...SWISS_POINT, accuracyM: 500 }, zones).verdict.status).toBe('allowed');
  });

  it.each<[string, PointWithAccuracy, Zone[], Partial<PointCheckInput>]>([
    ['reaches a zone beyond 2 km', { ...SWISS_POINT, accuracyM: 5000 }, [buildZoneToTheEast(4000)], {}],
    ['exceeds 10 km', { ...SWISS_POINT, accuracyM: 50_000 }, [], {}],
    ['reaches another country', { lat: 47.5835, lng: 7.593, accuracyM: 1500 }, [], {}],
    ['reaches a missing cell', { ...CELL_EDGE_POINT, accuracyM: 50 }, [], { cells: buildCells(SWISS_POINT, []) }],
  ])('gives unknown when it %s', (_name, point, zones, overrides) => {
    expect(runCheck(point, zones, overrides).verdict.unknownReason).toBe('inaccuratePosition');
  });
});

describe('nearby zones', () => {
  it('are the active zones within 2 km, nearest first', () => {
    const zones = [
      buildZoneToTheEast(1500, { name: 'Second' }),
      buildZoneToTheEast(2100, { name: 'Too far' }),
      buildZoneToTheEast(200, { name: 'Future', validFrom: '2028-01-01T00:00:00Z' }),
      buildZoneToTheEast(400, { name: 'First' }),
    ];
    expect(runCheck(SWISS_POINT, zones).nearbyZones.map(({ zone }) => zone.name)).toEqual(['First', 'Second']);
  });

  it('include the edge of a hole', () => {
    expect(runCheck(SWISS_POINT, [ZONE_WITH_HOLE]).nearbyZones[0]?.distanceM).toBeCloseTo(300, 0);
  });

  it('include a zone beyond 180 degrees', () => {
    const zone = buildZone({ geometry: buildSquare({ lat: -16.8, lng: -179.99 }, 100) });
    const [nearest] = runCheck({ lat: -16.8, lng: 179.999 }, [zone]).nearbyZones;
    expect(nearest?.distanceM).toBeCloseTo(1073, -1);
    expect(nearest?.bearing).toBeCloseTo(90, 0);
  });
});

it('gives a point the same verdict as a spot at that point, which pins, rows and the detail show', () => {
  const offsetM = fc.integer({ min: -3000, max: 3000 });
  const points = fc.tuple(offsetM, offsetM).map(([eastM, northM]) => offsetPoint(CELL_EDGE_POINT, eastM, northM));
  const limits = fc.option(
    fc.integer({ min: -48, max: 48 }).map((hours) => new Date(NOW_MS + hours * HOUR_MS).toISOString()),
    { freq: 2 },
  );
  const zoneFields = fc.record({
    id: fc.uuid(),
    groupId: fc.constantFrom('a', 'b', 'c', 'd'),
    type: fc.constantFrom(...ZONE_TYPES_BY_SEVERITY),
    maxAltitudeM: fc.option(fc.nat(150)),
    validFrom: limits,
    validTo: limits,
    geometry: fc.tuple(points, fc.integer({ min: 500, max: 4000 })).map((square) => buildSquare(...square)),
  });
  const scenarios = fc.record({
    point: points,
    zones: fc.uniqueArray(zoneFields.map(buildZone), { maxLength: 8, selector: ({ id }) => id }),
    rule: fc.record({ published: fc.boolean(), publishedUntil: limits }).map(buildCountryRule),
    coverage: fc.record({
      publishedCountryCodes: fc.constantFrom(['CH'], ['CH'], []),
      fetchedAtMs: fc.nat(35).map((days) => NOW_MS - days * DAY_MS),
    }),
  });
  const statuses = new Set<string>();

  fc.assert(
    fc.property(scenarios, ({ point, zones, rule, coverage }) => {
      const spot = { countryCode: 'CH', coverage, zones: listContainingZones(zones, point).reverse() };
      const { verdict } = runCheck(point, zones, { rules: [rule], cells: buildCells(point, zones, coverage) });
      statuses.add(verdict.status);
      expect(computeSpotVerdict(spot, [rule], TIMES)).toEqual(verdict);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect([...statuses].sort()).toEqual(['allowed', 'prohibited', 'restricted', 'unknown']);
});
