import type { CountryRule, Spot } from '@/services/api-schema.gen';

import { computeVerdict, type Verdict, type VerdictInput, type ZoneCoverage } from './verdict';

export interface SpotWithCoverage extends Pick<Spot, 'zones' | 'countryCode'> {
  /** Null when `zones` did not come from a response that carries `publishedCountryCodes`. */
  coverage: ZoneCoverage | null;
}

export function computeSpotVerdict(
  { zones, countryCode, coverage }: SpotWithCoverage,
  rules: readonly CountryRule[],
  times: Pick<VerdictInput, 'evaluatedAtMs' | 'nowMs'>,
): Verdict {
  const rule = rules.find((candidate) => candidate.countryCode === countryCode);
  return computeVerdict({ zones, coverage, countryCode, rule, ...times });
}
