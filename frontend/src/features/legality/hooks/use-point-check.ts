import { useEffect, useMemo, useState } from 'react';

import { useCountryRules } from '@/features/rules/hooks/use-country-rules';

import { getCellAt, getCellKey } from '../grid';
import { checkPoint, listCellsForCheck, type PointCheck, type PointWithAccuracy } from '../point-check';
import { MINUTE_MS } from '../time-units';
import { useCurrentTimeMs, useEvaluationTimeMs } from './use-current-time';
import { useZoneCells, type ZoneCells } from './use-zone-cells';

/** How long a check waits for a download before it answers from saved data. */
const DOWNLOAD_TIMEOUT_MS = 2_500;
/** How far a check without its own cell looks for saved zones that extend to the point. */
const FALLBACK_RADIUS_M = 20_000;
/** Bounds the age of an open check while the live connection is down. */
export const CHECK_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export interface PointCheckState {
  /** Null while the data is loading. */
  check: PointCheck | null;
  /** Why the zones or the rules could not be downloaded. `check` then uses saved data, if any. */
  error: Error | null;
  isFetching: boolean;
}

/** Returns true from `timeoutMs` after `key` last changed. */
function useHasTimedOut(key: object, timeoutMs: number): boolean {
  const [timedOutKey, setTimedOutKey] = useState<object | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setTimedOutKey(key), timeoutMs);
    return () => clearTimeout(timer);
  }, [key, timeoutMs]);
  return timedOutKey === key;
}

/**
 * Returns true once `isSet` has been true for `key`. The components of an answer refetch failed queries when they
 * mount, so an answer that returned to loading would unmount and mount them without end.
 */
function useLatch(key: object, isSet: boolean): boolean {
  const [latchedKey, setLatchedKey] = useState<object | null>(null);
  if (isSet && latchedKey !== key) setLatchedKey(key);
  return isSet || latchedKey === key;
}

function useCellsForCheck(point: PointWithAccuracy): ZoneCells & { error: Error | null } {
  const ownKey = getCellKey(getCellAt(point));
  const requiredCells = useMemo(() => listCellsForCheck(point), [point]);
  const required = useZoneCells(requiredCells, { refetchInterval: CHECK_REFETCH_INTERVAL_MS });
  const error = required.errors.get(ownKey) ?? null;
  const needsFallback = error !== null && !required.cells.has(ownKey);
  const fallback = useZoneCells(
    useMemo(() => {
      const cells = needsFallback ? listCellsForCheck(point, FALLBACK_RADIUS_M) : [];
      // A second observer of the failed cell would fetch it again.
      const requiredKeys = requiredCells.map(getCellKey);
      return cells.filter((cell) => !requiredKeys.includes(getCellKey(cell)));
    }, [needsFallback, point, requiredCells]),
  );
  const cells = useMemo(() => new Map([...fallback.cells, ...required.cells]), [fallback.cells, required.cells]);
  return { ...required, cells, error, isFetching: required.isFetching || fallback.isFetching };
}

/** Checks `point` for now, or for `plannedAtMs` while that is in the future. */
export function usePointCheck(
  { lat, lng, accuracyM, spotZones }: PointWithAccuracy,
  plannedAtMs?: number | null,
): PointCheckState {
  const point = useMemo(() => ({ lat, lng, accuracyM, spotZones }), [lat, lng, accuracyM, spotZones]);
  const zoneCells = useCellsForCheck(point);
  const rules = useCountryRules();
  const nowMs = useCurrentTimeMs();
  const evaluatedAtMs = useEvaluationTimeMs(plannedAtMs);
  const hasTimedOut = useHasTimedOut(point, DOWNLOAD_TIMEOUT_MS);

  const { cells } = zoneCells;
  const check = useMemo(
    () => checkPoint({ point, cells, rules: rules.data ?? [], evaluatedAtMs, nowMs }),
    [point, cells, rules.data, evaluatedAtMs, nowMs],
  );

  const isFetching = zoneCells.isFetching || rules.isFetching;
  const lacksData =
    (!check.verdictInput.coverage && !zoneCells.error && zoneCells.isFetching) || (rules.isFetching && !rules.data);
  // A saved restriction shows at once, but a saved "allowed" waits for the download that may overturn it.
  const isProvisional = check.verdict.status === 'allowed' || check.verdict.status === 'unknown';
  const hasAnswered = useLatch(point, !isProvisional || !(lacksData || (isFetching && !hasTimedOut)));
  return {
    check: hasAnswered ? check : null,
    error: zoneCells.error ?? rules.error,
    isFetching,
  };
}
