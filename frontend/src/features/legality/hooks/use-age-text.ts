import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time-units';
import { useCurrentTimeMs } from './use-current-time';

/** Returns a function that words the age of an instant, as in "2 days ago". Hermes has no Intl.RelativeTimeFormat. */
export function useAgeText(): (timeMs: number) => string {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  return (timeMs) => {
    const ageMs = nowMs - timeMs;
    if (ageMs >= DAY_MS) return t('legality.age.days', { count: Math.floor(ageMs / DAY_MS) });
    if (ageMs >= HOUR_MS) return t('legality.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    if (ageMs >= MINUTE_MS) return t('legality.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    return t('legality.age.now');
  };
}
