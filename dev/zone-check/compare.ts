import { ZONE_TYPES_BY_SEVERITY } from '@/features/legality/verdict';
import type { Zone, ZoneType } from '@/services/api-schema.gen';

import type { ExpectedVolume } from './samples';

/** The height limit of all nine sample countries. */
const DEFAULT_MAX_ALTITUDE_M = 120;
const FLOOR_REFERENCES: Record<string, string> = { AGL: 'ground', AMSL: 'sea_level' };

function describeVolume({ identifier, name, lowerLimitM, lowerReference }: ExpectedVolume): string {
  const reference = FLOOR_REFERENCES[lowerReference ?? ''] ?? 'unknown';
  const floor = lowerLimitM ? `${Math.floor(lowerLimitM)} m ${reference}` : 'surface';
  return `${identifier.trim()} "${name.trim().replace(/\s+/g, ' ')}" from ${floor}`;
}

function describeZone({ groupId, sourceId, name, floor }: Zone): string {
  // A groupId is "<sourceId>:<identifier>", with "#<digest>" after an identifier that the file repeats.
  const [identifier] = groupId.slice(sourceId.length + 1).split('#');
  return `${identifier} "${name}" from ${floor ? `${floor.altitudeM} m ${floor.reference}` : 'surface'}`;
}

/** Returns the least strict type that is safe for `volume`. */
function getMinimumType({ restriction, lowerLimitM, lowerReference }: ExpectedVolume): ZoneType {
  const isOutOfReach = lowerReference === 'AGL' && (lowerLimitM ?? 0) >= DEFAULT_MAX_ALTITUDE_M;
  if (restriction === 'NO_RESTRICTION' || isOutOfReach) return 'advisory';
  return restriction === 'PROHIBITED' && !lowerLimitM ? 'prohibited' : 'nature';
}

function isStrictEnough(zone: Zone, volume: ExpectedVolume): boolean {
  const { restriction, lowerLimitM, lowerReference } = volume;
  const heightLimitM = restriction !== 'NO_RESTRICTION' && lowerReference === 'AGL' ? lowerLimitM : null;
  if (heightLimitM && (zone.maxAltitudeM ?? Infinity) > heightLimitM) return false;
  return ZONE_TYPES_BY_SEVERITY.indexOf(zone.type) <= ZONE_TYPES_BY_SEVERITY.indexOf(getMinimumType(volume));
}

/** Returns one line for each difference between the zones that contain a point and the expected volumes. */
export function listDifferences(zones: readonly Zone[], volumes: readonly ExpectedVolume[]): string[] {
  const expectedDescriptions = volumes.map(describeVolume);
  const differences = zones
    .map(describeZone)
    .filter((description) => !expectedDescriptions.includes(description))
    .map((description) => `unexpected ${description}`);
  for (const volume of volumes) {
    const description = describeVolume(volume);
    const matches = zones.filter((zone) => describeZone(zone) === description);
    if (matches.length === 0) differences.push(`missing ${description}`);
    else if (!matches.some((zone) => isStrictEnough(zone, volume))) differences.push(`too lenient ${description}`);
  }
  return differences;
}
