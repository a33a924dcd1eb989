import { getServerTimeMs } from '@/services/server-clock';

import type { ZoneCoverage } from './verdict';

/** Call it when the response that carries `publishedCountryCodes` arrives, and cache the result with its zones. */
export function createCoverage(publishedCountryCodes: readonly string[]): ZoneCoverage {
  return { publishedCountryCodes, fetchedAtMs: getServerTimeMs() };
}
