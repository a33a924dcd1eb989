import { DAY_MS, floorToMinute } from '@/features/legality/time-units';
import { computeVerdict, type Verdict, type VerdictInput, type VerdictStatus } from '@/features/legality/verdict';
import type { ZoneSummary } from '@/services/api-schema.gen';

const ANNOUNCEMENT_HORIZON_MS = DAY_MS;
const STATUS_SEVERITIES: Record<VerdictStatus, number> = { allowed: 0, unknown: 0, restricted: 1, prohibited: 2 };

export interface Announcement {
  /** `closes` is a start that makes the verdict stricter, and `opens` an end that makes it allowed. */
  type: 'closes' | 'starts' | 'opens' | 'ends';
  zone: ZoneSummary;
  atMs: number;
}

function listWindowEdgesMs({ zones, evaluatedAtMs }: VerdictInput): number[] {
  const edgesMs = zones
    .flatMap(({ validFrom, validTo }) => [floorToMinute(Date.parse(validFrom ?? '')), Date.parse(validTo ?? '')])
    .filter((edgeMs) => edgeMs > evaluatedAtMs && edgeMs <= evaluatedAtMs + ANNOUNCEMENT_HORIZON_MS);
  return [...new Set(edgesMs)].sort((first, second) => first - second);
}

/** Lists the zones of `verdict` for which `other` has no part of the same type. */
function listZonesMissingFrom(verdict: Verdict, other: Verdict): ZoneSummary[] {
  return verdict.zones.filter(
    (zone) => !other.zones.some(({ groupId, type }) => groupId === zone.groupId && type === zone.type),
  );
}

/** Lists the zones at the point that start or end within 24 hours of the evaluated time, earliest first. */
export function listAnnouncements(input: VerdictInput): Announcement[] {
  return listWindowEdgesMs(input).flatMap((atMs): Announcement[] => {
    const before = computeVerdict({ ...input, evaluatedAtMs: atMs - 1 });
    const after = computeVerdict({ ...input, evaluatedAtMs: atMs });
    const startType = STATUS_SEVERITIES[after.status] > STATUS_SEVERITIES[before.status] ? 'closes' : 'starts';
    const endType = after.status === 'allowed' && before.status !== 'allowed' ? 'opens' : 'ends';
    return [
      ...listZonesMissingFrom(after, before).map((zone) => ({ type: startType, zone, atMs }) as const),
      ...listZonesMissingFrom(before, after).map((zone) => ({ type: endType, zone, atMs }) as const),
    ];
  });
}
