import type { PointCheck } from './point-check';

/** Returns the download that an unknown verdict requires, or null. `error` is that of the check's downloads. */
export function findMissingData({ verdict }: PointCheck, error: Error | null): 'zones' | 'rules' | null {
  if (verdict.unknownReason === 'noZoneData' || verdict.unknownReason === 'outdatedZoneData') return 'zones';
  return verdict.unknownReason === 'noCountryRule' && error ? 'rules' : null;
}
