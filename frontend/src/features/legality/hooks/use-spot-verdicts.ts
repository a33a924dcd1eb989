import { useMemo } from 'react';

import { useCountryRules } from '@/features/rules/hooks/use-country-rules';

import { computeSpotVerdict, type SpotWithCoverage } from '../spot-verdict';
import type { Verdict } from '../verdict';
import { useCurrentTimeMs, useEvaluationTimeMs } from './use-current-time';

/** Adds its verdict to each spot, for now, or for `plannedAtMs` while that is in the future. */
export function useSpotVerdicts<Item extends SpotWithCoverage>(
  spots: readonly Item[],
  plannedAtMs?: number | null,
): (Item & { verdict: Verdict })[] {
  const rules = useCountryRules().data;
  const nowMs = useCurrentTimeMs();
  const evaluatedAtMs = useEvaluationTimeMs(plannedAtMs);
  return useMemo(
    () => spots.map((spot) => ({ ...spot, verdict: computeSpotVerdict(spot, rules ?? [], { nowMs, evaluatedAtMs }) })),
    [spots, rules, nowMs, evaluatedAtMs],
  );
}

export function useSpotVerdict(spot: SpotWithCoverage): Verdict {
  const rules = useCountryRules().data;
  const nowMs = useCurrentTimeMs();
  return useMemo(() => computeSpotVerdict(spot, rules ?? [], { nowMs, evaluatedAtMs: nowMs }), [spot, rules, nowMs]);
}
