import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { useLightStats } from '@/features/planning/hooks/use-light-stats';
import { useNearestZoneStat } from '@/features/planning/hooks/use-nearest-zone-stat';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import type { PointCheck } from '../point-check';

/** The three figures below the verdict. A prohibited point has none, because nothing is left to plan there. */
export function CheckStats({ point, check, timeZone }: { point: MapPoint; check: PointCheck; timeZone: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  const nearestZoneStat = useNearestZoneStat(check);
  const { nextEventStat } = useLightStats(point, check.verdictInput.evaluatedAtMs, timeZone);
  const { status, maxAltitudeM } = check.verdict;
  if (status === 'prohibited') return null;

  const altitudeStat = {
    label: t(status === 'unknown' ? 'legality.generalLimit' : 'legality.maxAltitude'),
    value: maxAltitudeM === null ? t('legality.noValue') : formatAltitude(maxAltitudeM),
  };
  return (
    <Card style={tw`px-3.5 py-3`}>
      <StatRow stats={[altitudeStat, nearestZoneStat, nextEventStat]} />
    </Card>
  );
}
