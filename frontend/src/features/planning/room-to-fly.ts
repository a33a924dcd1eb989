import type { PointCheck } from '@/features/legality/point-check';
import { hasRuleExpired } from '@/features/legality/verdict';
import type { NearbyZone } from '@/features/legality/zone-distance';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getCompassPoint(bearing: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round((bearing + 360) / 45) % COMPASS_POINTS.length] ?? 'n';
}

/** Returns the nearest zone that limits the pilot's room. A prohibited point has no room, and so no such zone. */
export function findNearestZone({ verdict, nearbyZones }: PointCheck): NearbyZone | undefined {
  if (verdict.status === 'prohibited') return undefined;
  if (verdict.status !== 'restricted') return nearbyZones[0];
  // Controlled airspace is often published as a grid, whose next square is no news to a pilot who is inside one.
  return nearbyZones.find(
    ({ zone }) =>
      zone.type === 'prohibited' ||
      (zone.type === 'restricted' && !verdict.zones.some(({ groupId }) => groupId === zone.groupId)),
  );
}

/** The absence of a nearby zone means something only where all zones are known. */
export function isSurroundingAreaKnown({ areNearbyZonesComplete, verdictInput, rule }: PointCheck): boolean {
  if (!areNearbyZonesComplete || !rule?.published || hasRuleExpired(rule, verdictInput.evaluatedAtMs)) return false;
  return verdictInput.coverage?.publishedCountryCodes.includes(rule.countryCode) ?? false;
}
