import type { Language } from './api-schema.gen';
import type { UnitSystem } from './preferences';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const LONG_UNITS = {
  metric: { symbol: 'km', lengthM: 1000, minDistanceM: 1000 },
  imperial: { symbol: 'mi', lengthM: METRES_PER_MILE, minDistanceM: METRES_PER_MILE / 5 },
};
export const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR', de: 'de-DE' };

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, units: UnitSystem) {
  const localeTag = LOCALE_TAGS[language];
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  const longUnit = LONG_UNITS[units];
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;

  const formatNumber = (value: number) => numberFormat.format(value);

  /** Rounds down, so a displayed limit never exceeds the legal one. */
  function formatAltitude(altitudeM: number): string {
    const [value, unit] = units === 'metric' ? [altitudeM, 'm'] : [altitudeM / METRES_PER_FOOT, 'ft'];
    return `${formatNumber(Math.floor(value))} ${unit}`;
  }

  function formatDistance(distanceM: number): string {
    if (distanceM < longUnit.minDistanceM) return formatAltitude(distanceM);
    const value = distanceM / longUnit.lengthM;
    return `${formatNumber(value < 10 ? value : Math.round(value))} ${longUnit.symbol}`;
  }

  /** Rounds down, so the displayed distance to a zone never exceeds the real one. */
  function formatClearance(distanceM: number): string {
    if (distanceM < longUnit.minDistanceM) return formatAltitude(distanceM);
    return `${formatNumber(Math.floor((10 * distanceM) / longUnit.lengthM) / 10)} ${longUnit.symbol}`;
  }

  return {
    formatNumber,
    formatAltitude,
    formatDistance,
    formatClearance,
    formatWeight: (weightG: number) => `${formatNumber(weightG)} g`,
    /** Formats an instant as a date in `timeZone`, which defaults to that of the device. */
    formatDate: (instant: string | number, timeZone?: string) =>
      new Date(instant).toLocaleDateString(localeTag, { ...dateOptions, timeZone }),
    formatTime: (instant: string | number, timeZone?: string) =>
      new Date(instant).toLocaleTimeString(localeTag, { ...timeOptions, timeZone }),
    formatDateTime: (instant: string | number, timeZone?: string) =>
      new Date(instant).toLocaleString(localeTag, { ...dateOptions, ...timeOptions, timeZone }),
    /** Formats a YYYY-MM-DD value. It is parsed and printed in UTC, so no time zone shifts it. */
    formatCalendarDate: (date: string) =>
      new Date(date).toLocaleDateString(localeTag, { ...dateOptions, timeZone: 'UTC' }),
  };
}
