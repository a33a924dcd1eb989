import { useMemo } from 'react';

import { useCountryRules } from '@/features/rules/hooks/use-country-rules';

import { computeSpotVerdict, type SpotWithCoverage } from '../spot-verdict';
import type { Verdict } from '../verdict';
import { useCurrentTimeMs } from './use-current-time';

/** Adds its verdict to each spot, for now or for `plannedAtMs`. */
export function useSpotVerdicts<Item extends SpotWithCoverage>(
  spots: readonly Item[],
  plannedAtMs?: number,
): (Item & { verdict: Verdict })[] {
  const rules = useCountryRules().data;
  const nowMs = useCurrentTimeMs();
  return useMemo(() => {
    const times = { nowMs, evaluatedAtMs: plannedAtMs ?? nowMs };
    return spots.map((spot) => ({ ...spot, verdict: computeSpotVerdict(spot, rules ?? [], times) }));
  }, [spots, rules, nowMs, plannedAtMs]);
}

export function useSpotVerdict(spot: SpotWithCoverage): Verdict {
  const rules = useCountryRules().data;
  const nowMs = useCurrentTimeMs();
  return useMemo(() => computeSpotVerdict(spot, rules ?? [], { nowMs, evaluatedAtMs: nowMs }), [spot, rules, nowMs]);
}
