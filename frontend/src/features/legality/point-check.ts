import type { CountryRule, Zone, ZoneSummary } from '@/services/api-schema.gen';

import type { CheckedPoint } from './checked-point';
import { isValidPoint, listContainingZones } from './containment';
import { getCountryCode, listNeighbourCountryCodes } from './country';
import { getBoundsAround } from './geodesy';
import { getCellAt, getCellKey, listCellsInBounds, type GridCell } from './grid';
import { mergeZones } from './merge-zones';
import { computeVerdict, isCoverageCurrent, isZoneActive, type Verdict, type VerdictInput } from './verdict';
import { listZonesWithin, type NearbyZone } from './zone-distance';
import { searchZones, type IndexedCell } from './zone-index';

export const NEARBY_RADIUS_M = 2_000;
/** How far a check without its own cell looks for saved zones that extend to the point. */
export const FALLBACK_RADIUS_M = 20_000;
/** A position with a larger accuracy radius is never allowed. */
const MAX_ACCURACY_M = 10_000;
/** Near a pole, a short distance spans every column of the grid. */
const MAX_CELL_COUNT = 32;

export type PointWithAccuracy = Pick<CheckedPoint, 'lat' | 'lng' | 'accuracyM' | 'spotZones'>;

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

function listLoadedCells(point: PointWithAccuracy, cells: PointCheckInput['cells']): IndexedCell[] {
  return listCellsForCheck(point).flatMap((cell) => cells.get(getCellKey(cell)) ?? []);
}

function areCellsCurrent({ point, cells, nowMs }: PointCheckInput, radiusM: number, countryCode: string | null) {
  const isPublishedIn = (cell: IndexedCell | undefined) => cell?.publishedCountryCodes.includes(countryCode ?? '');
  const isPublished = isPublishedIn(cells.get(getCellKey(getCellAt(point))));
  return listCellsInBounds(getBoundsAround(point, radiusM)).every((gridCell) => {
    const cell = cells.get(getCellKey(gridCell));
    return cell !== undefined && isCoverageCurrent(cell, nowMs) && isPublishedIn(cell) === isPublished;
  });
}

/**
 * Lists the zones at the point. A zone can extend into a neighbouring cell, so a cell that was fetched after `ownCell`,
 * or any cell without `ownCell`, can hold a zone that `ownCell` lacks.
 */
function listZonesAtPoint({ point, cells }: PointCheckInput, ownCell: IndexedCell | undefined): Zone[] {
  const sourceCells = ownCell
    ? [ownCell, ...listLoadedCells(point, cells).filter(({ fetchedAtMs }) => fetchedAtMs > ownCell.fetchedAtMs)]
    : [...cells.values()];
  return listContainingZones(searchZones(sourceCells, getBoundsAround(point, 0)), point);
}

/** Adds the zones of a spot at the point, unless `ownCell` is known to be fetched after them. */
function collectZones(input: PointCheckInput): Pick<VerdictInput, 'zones' | 'coverage'> {
  const { spotZones } = input.point;
  const ownCell = input.cells.get(getCellKey(getCellAt(input.point)));
  const cellZones = listZonesAtPoint(input, ownCell);
  const isCellLater = ownCell && spotZones?.coverage && ownCell.fetchedAtMs >= spotZones.coverage.fetchedAtMs;
  if (!spotZones || isCellLater) return { zones: cellZones, coverage: ownCell ?? null };
  return { zones: mergeZones(spotZones.zones, cellZones), coverage: spotZones.coverage ?? ownCell ?? null };
}

/** Lists the zones within the search radius, active or not, apart from `containingZones`. */
function listZonesAround({ point, cells }: PointCheckInput, containingZones: readonly ZoneSummary[]): NearbyZone[] {
  const radiusM = getSearchRadiusM(point);
  const zones = searchZones(listLoadedCells(point, cells), getBoundsAround(point, radiusM));
  const otherZones = zones.filter((zone) => !containingZones.some(({ id }) => id === zone.id));
  return listZonesWithin(otherZones, point, radiusM);
}

function isPositionAmbiguous(input: PointCheckInput, countryCode: string | null): boolean {
  const { accuracyM } = input.point;
  if (!accuracyM) return false;
  return (
    accuracyM > MAX_ACCURACY_M ||
    !areCellsCurrent(input, accuracyM, countryCode) ||
    listNeighbourCountryCodes(input.point, accuracyM).length > 0
  );
}

function createInvalidPointCheck({ evaluatedAtMs, nowMs }: PointCheckInput): PointCheck {
  const country = { countryCode: null, rule: undefined };
  const verdictInput = { ...country, zones: [], coverage: null, evaluatedAtMs, nowMs };
  const verdict = computeVerdict(verdictInput);
  return { ...country, verdict, verdictInput, nearbyZones: [], areNearbyZonesComplete: false };
}

/** Checks a point against exact geometry. It reads only `input`, so it gives the same result online and offline. */
export function checkPoint(input: PointCheckInput): PointCheck {
  const { point, rules, evaluatedAtMs, nowMs } = input;
  if (!isValidPoint(point)) return createInvalidPointCheck(input);

  const { zones, coverage } = collectZones(input);
  const zonesAround = listZonesAround(input, zones);
  const countryCode = getCountryCode(point);
  const rule = rules.find((candidate) => candidate.countryCode === countryCode);
  const verdictInput = {
    zones,
    coverage,
    countryCode,
    rule,
    evaluatedAtMs,
    nowMs,
    zonesWithinAccuracy: zonesAround
      .filter(({ distanceM }) => distanceM <= (point.accuracyM ?? 0))
      .map(({ zone }) => zone),
    isPositionAmbiguous: isPositionAmbiguous(input, countryCode),
  };
  return {
    verdict: computeVerdict(verdictInput),
    verdictInput,
    countryCode,
    rule,
    nearbyZones: zonesAround.filter(
      ({ zone, distanceM }) =>
        distanceM <= NEARBY_RADIUS_M && zone.type !== 'advisory' && isZoneActive(zone, evaluatedAtMs),
    ),
    areNearbyZonesComplete: areCellsCurrent(input, NEARBY_RADIUS_M, countryCode),
  };
}
