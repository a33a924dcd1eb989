import { getPosition, getTimes } from 'suncalc';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { DAY_MS, MINUTE_MS } from '@/features/legality/time-units';

import { convertToInstant, convertToLocal, getUtcOffsetMs } from './time-zone';

export type LightPhase = 'night' | 'twilight' | 'golden' | 'day';

const PHASE_SAMPLE_COUNT = 48;
/** The altitudes of the sun, in degrees, at which each phase begins. */
const MIN_SUN_ALTITUDES: [LightPhase, number][] = [
  ['day', 6],
  ['golden', -0.833],
  ['twilight', -6],
];

export interface DayLight {
  /** Each time is null when the sun does not pass that altitude on the day. */
  sunriseMs: number | null;
  goldenHourMs: number | null;
  sunsetMs: number | null;
  polarState: 'polarDay' | 'polarNight' | null;
  /** Evenly spaced from local midnight to the next midnight. */
  phases: LightPhase[];
  /** The share of the local day that has passed. */
  dayFraction: number;
}

function getLightPhase({ lat, lng }: MapPoint, timeMs: number): LightPhase {
  const { altitude } = getPosition(new Date(timeMs), lat, lng);
  return MIN_SUN_ALTITUDES.find(([, minAltitude]) => altitude >= minAltitude)?.[0] ?? 'night';
}

/** Computes the light of the calendar day in `timeZone` that contains `timeMs`. */
export function computeDayLight(point: MapPoint, timeMs: number, timeZone: string): DayLight {
  const utcOffsetMinutes = getUtcOffsetMs(timeMs, timeZone) / MINUTE_MS;
  const times = getTimes(new Date(timeMs), point.lat, point.lng, 0, utcOffsetMinutes);
  const midnightMs = convertToInstant({ ...convertToLocal(timeMs, timeZone), time: '00:00' }, timeZone);
  const polarNight = times.alwaysDown ? 'polarNight' : null;
  return {
    sunriseMs: times.sunrise?.getTime() ?? null,
    goldenHourMs: times.goldenHour?.getTime() ?? null,
    sunsetMs: times.sunset?.getTime() ?? null,
    polarState: times.alwaysUp ? 'polarDay' : polarNight,
    phases: Array.from({ length: PHASE_SAMPLE_COUNT + 1 }, (_, index) =>
      getLightPhase(point, midnightMs + (index * DAY_MS) / PHASE_SAMPLE_COUNT),
    ),
    dayFraction: Math.min(1, (timeMs - midnightMs) / DAY_MS),
  };
}
