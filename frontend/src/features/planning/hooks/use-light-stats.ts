import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { useFormatter } from '@/hooks/use-formatter';

import { computeDayLight } from '../light';

/** Returns the light of the day with its figures, and the one figure that matters most at `timeMs`. */
export function useLightStats({ lat, lng }: MapPoint, timeMs: number, timeZone: string) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const light = useMemo(() => computeDayLight({ lat, lng }, timeMs, timeZone), [lat, lng, timeMs, timeZone]);

  const formatEvent = (eventMs: number | null) =>
    eventMs === null ? t('legality.noValue') : formatTime(eventMs, timeZone);
  // In a high-latitude winter the sun rises, but never above the golden hour's altitude.
  const isGoldenAllDay = light.goldenHourMs === null && light.sunriseMs !== null;
  const sunriseStat = { label: t('planning.light.sunrise'), value: formatEvent(light.sunriseMs) };
  const sunsetStat = { label: t('planning.light.sunset'), value: formatEvent(light.sunsetMs) };
  const goldenHourStat = {
    label: t('planning.light.goldenHour'),
    value: isGoldenAllDay ? t('planning.light.allDay') : formatEvent(light.goldenHourMs),
  };
  const polarStat = light.polarState && {
    label: t('planning.light.title'),
    value: t(`planning.light.${light.polarState}`),
  };
  const isBeforeSunrise = light.sunriseMs !== null && timeMs < light.sunriseMs;
  return {
    light,
    stats: [sunriseStat, goldenHourStat, sunsetStat],
    nextEventStat: polarStat ?? (isBeforeSunrise ? sunriseStat : sunsetStat),
  };
}
