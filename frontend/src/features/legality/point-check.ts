import type { CountryRule, Zone } from '@/services/api-schema.gen';

import type { CheckedPoint } from './checked-point';
import { isValidPoint, listContainingZones } from './containment';
import { getCountryCode, listNeighbourCountryCodes } from './country';
import { getBoundsAround } from './geodesy';
import { getCellAt, getCellKey, listCellsInBounds, type GridCell } from './grid';
import { computeVerdict, isCoverageCurrent, isZoneActive, type Verdict, type VerdictInput } from './verdict';
import { listZonesWithin, type NearbyZone } from './zone-distance';
import { searchZones, type IndexedCell } from './zone-index';

export const NEARBY_RADIUS_M = 2_000;
/** A position with a larger accuracy radius is never allowed. */
const MAX_ACCURACY_M = 10_000;
/** Near a pole, a short distance spans every column of the grid. */
const MAX_CELL_COUNT = 32;

export type PointWithAccuracy = Pick<CheckedPoint, 'lat' | 'lng' | 'accuracyM'>;

export interface PointCheckInput extends Pick<VerdictInput, 'evaluatedAtMs' | 'nowMs'> {
  point: PointWithAccuracy;
  /** The loaded cells by key. */
  cells: ReadonlyMap<string, IndexedCell>;
  rules: readonly CountryRule[];
}

export interface PointCheck {
  verdict: Verdict;
  /** What `verdict` was computed from, for evaluating the same point at another time. */
  verdictInput: VerdictInput;
  countryCode: string | null;
  rule: CountryRule | undefined;
  /** The active, non-advisory zones within NEARBY_RADIUS_M that do not contain the point, nearest first. */
  nearbyZones: NearbyZone[];
  /** False when a cell within NEARBY_RADIUS_M is missing or outdated. */
  areNearbyZonesComplete: boolean;
}

function getSearchRadiusM({ accuracyM }: PointWithAccuracy): number {
  return Math.max(NEARBY_RADIUS_M, Math.min(accuracyM ?? 0, MAX_ACCURACY_M));
}

/** Lists the cells within `radiusM` of `point`. By default these are the cells that `checkPoint` needs. */
export function listCellsForCheck(point: PointWithAccuracy, radiusM = getSearchRadiusM(point)): GridCell[] {
  if (!isValidPoint(point)) return [];
  const cells = listCellsInBounds(getBoundsAround(point, radiusM));
  return cells.length <= MAX_CELL_COUNT ? cells : [getCellAt(point)];
}

function areCellsCurrent({ point, cells, nowMs }: PointCheckInput, radiusM: number, countryCode: string | null) {
  const isPublishedIn = (cell: IndexedCell | undefined) => cell?.publishedCountryCodes.includes(countryCode ?? '');
  const isPublished = isPublishedIn(cells.get(getCellKey(getCellAt(point))));
  return listCellsInBounds(getBoundsAround(point, radiusM)).every((gridCell) => {
    const cell = cells.get(getCellKey(gridCell));
    return cell !== undefined && isCoverageCurrent(cell, nowMs) && isPublishedIn(cell) === isPublished;
  });
}

function listRestrictingZonesAround({ point, cells, evaluatedAtMs }: PointCheckInput, containingZones: Zone[]) {
  const radiusM = getSearchRadiusM(point);
  const loadedCells = listCellsForCheck(point).flatMap((cell) => cells.get(getCellKey(cell)) ?? []);
  const zones = searchZones(loadedCells, getBoundsAround(point, radiusM)).filter(
    (zone) =>
      zone.type !== 'advisory' &&
      isZoneActive(zone, evaluatedAtMs) &&
      !containingZones.some(({ id }) => id === zone.id),
  );
  return listZonesWithin(zones, point, radiusM);
}

function isPositionAmbiguous(input: PointCheckInput, zonesAround: NearbyZone[], countryCode: string | null): boolean {
  const { accuracyM } = input.point;
  if (!accuracyM) return false;
  return (
    accuracyM > MAX_ACCURACY_M ||
    zonesAround.some(({ distanceM }) => distanceM <= accuracyM) ||
    !areCellsCurrent(input, accuracyM, countryCode) ||
    listNeighbourCountryCodes(input.point, accuracyM).length > 0
  );
}

function createInvalidPointCheck({ evaluatedAtMs, nowMs }: PointCheckInput): PointCheck {
  const place = { countryCode: null, rule: undefined };
  const verdictInput = { ...place, zones: [], coverage: null, evaluatedAtMs, nowMs };
  const verdict = computeVerdict(verdictInput);
  return { ...place, verdict, verdictInput, nearbyZones: [], areNearbyZonesComplete: false };
}

/** Checks a point against exact geometry. It reads only `input`, so it gives the same result online and offline. */
export function checkPoint(input: PointCheckInput): PointCheck {
  const { point, cells, rules, evaluatedAtMs, nowMs } = input;
  if (!isValidPoint(point)) return createInvalidPointCheck(input);

  const ownCell = cells.get(getCellKey(getCellAt(point)));
  // Without the point's own cell, a zone of another cell can still extend to the point.
  const candidates = searchZones(ownCell ? [ownCell] : [...cells.values()], getBoundsAround(point, 0));
  const zones = listContainingZones(candidates, point);
  const zonesAround = listRestrictingZonesAround(input, zones);
  const countryCode = getCountryCode(point);
  const rule = rules.find((candidate) => candidate.countryCode === countryCode);
  const verdictInput = {
    zones,
    coverage: ownCell ?? null,
    countryCode,
    rule,
    evaluatedAtMs,
    nowMs,
    isPositionAmbiguous: isPositionAmbiguous(input, zonesAround, countryCode),
  };
  return {
    verdict: computeVerdict(verdictInput),
    verdictInput,
    countryCode,
    rule,
    nearbyZones: zonesAround.filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M),
    areNearbyZonesComplete: areCellsCurrent(input, NEARBY_RADIUS_M, countryCode),
  };
}
