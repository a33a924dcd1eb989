import type { ZoneSource } from '@/services/api-schema.gen';

import type { PointCheck } from './point-check';

const KINDS_BY_PRIORITY: ZoneSource['kind'][] = ['official', 'reviewer', 'estimated'];

/** Lists the sources that cover the checked country or own one of the zones found, official ones first. */
export function listUsedSources(sources: readonly ZoneSource[], check: PointCheck): ZoneSource[] {
  const zones = [...check.verdictInput.zones, ...check.nearbyZones.map(({ zone }) => zone)];
  const coversPoint = ({ countryCodes, kind }: ZoneSource) =>
    countryCodes.length === 0 ? kind !== 'reviewer' : countryCodes.includes(check.countryCode ?? '');
  return sources
    .filter(
      (source) =>
        zones.some((zone) => zone.sourceId === source.id) ||
        (check.verdict.fetchedAtMs !== null && coversPoint(source)),
    )
    .sort((first, second) => KINDS_BY_PRIORITY.indexOf(first.kind) - KINDS_BY_PRIORITY.indexOf(second.kind));
}
