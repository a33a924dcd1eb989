import type { CountryRule, ZoneSummary, ZoneType } from '@/services/api-schema.gen';

import { DAY_MS, floorToMinute, HOUR_MS } from './time-units';

export type VerdictStatus = 'allowed' | 'restricted' | 'prohibited' | 'unknown';

export type UnknownReason =
  | 'noZoneData'
  | 'outdatedZoneData'
  | 'noCountry'
  | 'noCountryRule'
  | 'unpublishedRule'
  | 'expiredOfficialZones'
  | 'inaccuratePosition';

/** Records that a list of zones is complete for a point, and what the server had published when it sent the list. */
export interface ZoneCoverage {
  publishedCountryCodes: readonly string[];
  fetchedAtMs: number;
}

export interface VerdictInput {
  /** The zones that contain the point, active or not. */
  zones: readonly ZoneSummary[];
  /** Null when other zones may contain the point too. */
  coverage: ZoneCoverage | null;
  countryCode: string | null;
  rule: CountryRule | undefined;
  /** The time of the flight. Zone windows and `publishedUntil` are compared with it. */
  evaluatedAtMs: number;
  /** The age of `coverage` is measured from it. */
  nowMs: number;
  /** The other zones that the accuracy radius of the point reaches, active or not. */
  zonesWithinAccuracy?: readonly ZoneSummary[];
  /** True when the accuracy radius of the point reaches another country or an area whose zones are unknown. */
  isPositionAmbiguous?: boolean;
}

export interface Verdict {
  status: VerdictStatus;
  /** The active zones, strictest first, with one entry for the parts of a zone. */
  zones: ZoneSummary[];
  /** The zones that start after the evaluated time. */
  upcomingZones: ZoneSummary[];
  /** In metres above ground. Null when flying is prohibited or no limit is known. */
  maxAltitudeM: number | null;
  unknownReason: UnknownReason | null;
  /** Null when the zones of the point are not completely known. */
  fetchedAtMs: number | null;
}

export const MAX_ZONE_DATA_AGE_MS = 28 * DAY_MS;
/** A fetch time further in the future means that the device clock was set back, so the age is unknown. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

export const ZONE_TYPES_BY_SEVERITY: readonly ZoneType[] = [
  'prohibited',
  'restricted',
  'controlled',
  'nature',
  'advisory',
];

type ZoneWindow = Pick<ZoneSummary, 'validFrom' | 'validTo'>;

/** Returns the status that a zone of `type` causes. An advisory zone causes none, and is drawn like `unknown`. */
export function getZoneStatus(type: ZoneType): Exclude<VerdictStatus, 'allowed'> {
  if (type === 'advisory') return 'unknown';
  return type === 'prohibited' ? 'prohibited' : 'restricted';
}

/** The app's clock advances by minutes, so a zone is active for the whole minute in which it starts. */
function startsAfter({ validFrom }: ZoneWindow, timeMs: number): boolean {
  return validFrom !== null && floorToMinute(Date.parse(validFrom)) > timeMs;
}

/** A null or unreadable limit is unbounded. */
export function isZoneActive(zone: ZoneWindow, timeMs: number): boolean {
  const hasEnded = zone.validTo !== null && Date.parse(zone.validTo) <= timeMs;
  return !startsAfter(zone, timeMs) && !hasEnded;
}

export function isCoverageCurrent({ fetchedAtMs }: ZoneCoverage, nowMs: number): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_ZONE_DATA_AGE_MS;
}

export function hasRuleExpired({ publishedUntil }: CountryRule, timeMs: number): boolean {
  return publishedUntil !== null && !(timeMs < floorToMinute(Date.parse(publishedUntil)));
}

function compareStrictness(first: ZoneSummary, second: ZoneSummary): number {
  return (
    ZONE_TYPES_BY_SEVERITY.indexOf(first.type) - ZONE_TYPES_BY_SEVERITY.indexOf(second.type) ||
    (first.maxAltitudeM ?? Number.MAX_SAFE_INTEGER) - (second.maxAltitudeM ?? Number.MAX_SAFE_INTEGER) ||
    (first.id < second.id ? -1 : 1)
  );
}

function listStrictestParts(zones: readonly ZoneSummary[]): ZoneSummary[] {
  return [...zones]
    .sort(compareStrictness)
    .filter((zone, index, sorted) => sorted.findIndex(({ groupId }) => groupId === zone.groupId) === index);
}

/** Returns why a point outside all restricting zones cannot be called allowed, or null when it can. */
function findUnknownReason(input: VerdictInput, reachedZones: readonly ZoneSummary[]): UnknownReason | null {
  const { coverage, countryCode, rule } = input;
  if (!coverage) return 'noZoneData';
  if (!isCoverageCurrent(coverage, input.nowMs)) return 'outdatedZoneData';
  if (countryCode === null) return 'noCountry';
  if (rule?.countryCode !== countryCode) return 'noCountryRule';
  if (hasRuleExpired(rule, input.evaluatedAtMs)) return 'expiredOfficialZones';
  if (!rule.published) return 'unpublishedRule';
  // Zones that were fetched before the country was published lack its official zones.
  if (!coverage.publishedCountryCodes.includes(countryCode)) return 'outdatedZoneData';
  const reachesRestriction = reachedZones.some(({ type }) => type !== 'advisory');
  return input.isPositionAmbiguous || reachesRestriction ? 'inaccuratePosition' : null;
}

function findAltitudeLimitM(zones: readonly ZoneSummary[], rule: CountryRule | undefined): number | null {
  const limits = [...zones.map((zone) => zone.maxAltitudeM), rule?.defaultMaxAltitudeM ?? null];
  const knownLimits = limits.filter((limit) => limit !== null);
  return knownLimits.length > 0 ? Math.min(...knownLimits) : null;
}

/** The only implementation of the verdict rule. Pins, rows, the spot detail and the check all call it. */
export function computeVerdict(input: VerdictInput): Verdict {
  const activeZones = input.zones.filter((zone) => isZoneActive(zone, input.evaluatedAtMs));
  const reachedZones = input.zonesWithinAccuracy?.filter((zone) => isZoneActive(zone, input.evaluatedAtMs)) ?? [];
  const zoneStatuses = activeZones.map((zone) => getZoneStatus(zone.type));
  const zoneStatus = (['prohibited', 'restricted'] as const).find((status) => zoneStatuses.includes(status));
  const unknownReason = zoneStatus ? null : findUnknownReason(input, reachedZones);
  return {
    status: zoneStatus ?? (unknownReason ? 'unknown' : 'allowed'),
    zones: listStrictestParts(activeZones),
    upcomingZones: listStrictestParts(input.zones.filter((zone) => startsAfter(zone, input.evaluatedAtMs))),
    maxAltitudeM:
      zoneStatus === 'prohibited' ? null : findAltitudeLimitM([...activeZones, ...reachedZones], input.rule),
    unknownReason,
    fetchedAtMs: input.coverage?.fetchedAtMs ?? null,
  };
}
