import TimerIcon from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useSourceTranslation } from '@/features/legality/hooks/use-source-translation';
import type { PointCheck } from '@/features/legality/point-check';
import { MINUTE_MS } from '@/features/legality/time-units';
import { getZoneStatus } from '@/features/legality/verdict';
import { useFormatter } from '@/hooks/use-formatter';

import { listAnnouncements } from '../announcements';

export function ZoneAnnouncements({ check, timeZone }: { check: PointCheck; timeZone: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { translateZone } = useSourceTranslation();
  const { evaluatedAtMs, nowMs } = check.verdictInput;
  const reference = evaluatedAtMs > nowMs ? 'afterPlannedTime' : 'fromNow';

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const parts = [hours > 0 && t('planning.hours', { hours }), minutes > 0 && t('planning.minutes', { minutes })];
    return parts.filter(Boolean).join(' ');
  }

  return listAnnouncements(check.verdictInput).map(({ type, zone, atMs }) => {
    const isStart = type === 'closes' || type === 'starts';
    const dateText = t(isStart ? 'legality.zone.from' : 'legality.zone.until', {
      date: formatDateTime(atMs, timeZone),
    });
    return (
      <Banner
        key={`${zone.id}-${type}`}
        icon={TimerIcon}
        tone={isStart ? getZoneStatus(zone.type) : 'accent'}
        title={t(`planning.announcement.${reference}.${type}`, { duration: formatDuration(atMs - evaluatedAtMs) })}
        message={`${translateZone(zone).name} · ${dateText}`}
      />
    );
  });
}
