import type { ZoneSummary } from '@/services/api-schema.gen';

/** Returns the union by id and version. Every version of a zone is kept, so the strictest one decides the verdict. */
export function mergeZones(zones: readonly ZoneSummary[], otherZones: readonly ZoneSummary[]): ZoneSummary[] {
  const isInZones = (zone: ZoneSummary) => zones.some(({ id, version }) => id === zone.id && version === zone.version);
  return [...zones, ...otherZones.filter((zone) => !isInZones(zone))];
}
