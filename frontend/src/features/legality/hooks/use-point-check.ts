import { useEffect, useMemo, useState } from 'react';

import { useCountryRules } from '@/features/rules/hooks/use-country-rules';

import { getCellAt, getCellKey } from '../grid';
import {
  checkPoint,
  FALLBACK_RADIUS_M,
  listCellsForCheck,
  type PointCheck,
  type PointWithAccuracy,
} from '../point-check';
import { MINUTE_MS } from '../time-units';
import { useCurrentTimeMs, useEvaluationTimeMs } from './use-current-time';
import { useSavedZoneCells, useZoneCells } from './use-zone-cells';

/** How long a check waits for a download before it answers from saved data. */
const DOWNLOAD_TIMEOUT_MS = 2_500;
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

/** Returns true once `isSet` has been true for `key`. */
function useLatch(key: object, isSet: boolean): boolean {
  const [latchedKey, setLatchedKey] = useState<object | null>(null);
  if (isSet && latchedKey !== key) setLatchedKey(key);
  return isSet || latchedKey === key;
}

/** Loads the cells of `point`. Without its own cell, the saved cells within FALLBACK_RADIUS_M are added. */
function useCellsForCheck(point: PointWithAccuracy, hasTimedOut: boolean) {
  const ownKey = getCellKey(getCellAt(point));
  const requiredCells = useMemo(() => listCellsForCheck(point), [point]);
  const required = useZoneCells(requiredCells, { refetchInterval: CHECK_REFETCH_INTERVAL_MS });
  const error = required.errors.get(ownKey) ?? null;
  const hasOwnCell = required.cells.has(ownKey);
  // A refetch clears `error`, which must not remove the zones of the fallback.
  const hasFailed = useLatch(point, error !== null);
  const needsFallback = !hasOwnCell && (hasFailed || hasTimedOut);
  const fallback = useSavedZoneCells(
    useMemo(() => (needsFallback ? listCellsForCheck(point, FALLBACK_RADIUS_M) : []), [needsFallback, point]),
  );
  const cells = useMemo(() => new Map([...fallback.cells, ...required.cells]), [fallback.cells, required.cells]);
  return {
    cells,
    error,
    isFetching: required.isFetching || fallback.isReading,
    hasOwnCellOrFallback: hasOwnCell || (needsFallback && !fallback.isReading),
  };
}

/** Checks `point` for now, or for `plannedAtMs` while that is in the future. */
export function usePointCheck(
  { lat, lng, accuracyM, spotZones }: PointWithAccuracy,
  plannedAtMs?: number | null,
): PointCheckState {
  const point = useMemo(() => ({ lat, lng, accuracyM, spotZones }), [lat, lng, accuracyM, spotZones]);
  const hasTimedOut = useHasTimedOut(point, DOWNLOAD_TIMEOUT_MS);
  const zoneCells = useCellsForCheck(point, hasTimedOut);
  const rules = useCountryRules();
  const nowMs = useCurrentTimeMs();
  const evaluatedAtMs = useEvaluationTimeMs(plannedAtMs);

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
  // The components of an answer refetch failed queries when they mount, so a return to loading would repeat endlessly.
  const hasAnswered = useLatch(point, !isProvisional || !(lacksData || (isFetching && !hasTimedOut)));
  // The coverage of a spot can give "allowed" before any cell has been read.
  const isUnconfirmed = check.verdict.status === 'allowed' && !zoneCells.hasOwnCellOrFallback;
  return {
    check: hasAnswered && !isUnconfirmed ? check : null,
    error: zoneCells.error ?? rules.error,
    isFetching,
  };
}
