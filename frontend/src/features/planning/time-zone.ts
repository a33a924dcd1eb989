import lookUpTimeZone from '@photostructure/tz-lookup';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { isValidPoint } from '@/features/legality/containment';
import { DAY_MS, floorToMinute, MINUTE_MS } from '@/features/legality/time-units';

/** A calendar date and a time of day without a time zone, as YYYY-MM-DD and HH:mm. */
export interface LocalDateTime {
  date: string;
  time: string;
}

/** Creating a format is slow on Hermes, and one render converts many times. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const digits = '2-digit';
  const fields = { year: 'numeric', month: digits, day: digits, hour: digits, minute: digits } as const;
  const format =
    formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...fields, hourCycle: 'h23', timeZone });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns the IANA time zone at `point`, or UTC when the time zone database of the device is too old to have it. */
export function getTimeZone(point: MapPoint): string {
  if (!isValidPoint(point)) return 'UTC';
  const timeZone = lookUpTimeZone(point.lat, point.lng);
  try {
    getNumericFormat(timeZone);
    return timeZone;
  } catch {
    return 'UTC';
  }
}

export function convertToLocal(timeMs: number, timeZone: string): LocalDateTime {
  const [day, month, year, hour, minute] = getNumericFormat(timeZone).format(timeMs).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const parseAsUtc = ({ date, time }: LocalDateTime) => Date.parse(`${date}T${time}:00Z`);

export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  return parseAsUtc(convertToLocal(timeMs, timeZone)) - floorToMinute(timeMs);
}

/** A local time that a clock change repeats is its first occurrence, and one that it skips moves forward. */
export function convertToInstant(local: LocalDateTime, timeZone: string): number {
  const localMs = parseAsUtc(local);
  const applyOffsetAt = (timeMs: number) => localMs - getUtcOffsetMs(timeMs, timeZone);
  const candidates = [applyOffsetAt(localMs - DAY_MS), applyOffsetAt(localMs + DAY_MS)] as const;
  return candidates.find((candidate) => applyOffsetAt(candidate) === candidate) ?? candidates[0];
}

/** Formats the offset of `timeZone` at `timeMs`, as in "UTC+5:30". */
export function formatUtcOffset(timeMs: number, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMs(timeMs, timeZone) / MINUTE_MS;
  if (offsetMinutes === 0) return 'UTC';
  const minutes = Math.abs(offsetMinutes) % 60;
  const hours = (Math.abs(offsetMinutes) - minutes) / 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}
