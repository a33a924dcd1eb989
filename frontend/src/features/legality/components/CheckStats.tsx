import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useLightStats } from '@/features/planning/hooks/use-light-stats';
import { useNearestZoneStat } from '@/features/planning/hooks/use-nearest-zone-stat';
import { findNearestZone } from '@/features/planning/room-to-fly';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import type { PointCheck } from '../point-check';
import { computeVerdict } from '../verdict';

/** Only a limit that combines the country's default with the zones is the pilot's maximum. */
function getAltitudeLabelKey({ verdict, rule }: PointCheck) {
  if (verdict.maxAltitudeM !== null && !rule) return 'legality.zoneLimit';
  if (verdict.status !== 'unknown') return 'legality.maxAltitude';
  return verdict.maxAltitudeM === (rule?.defaultMaxAltitudeM ?? null) ? 'legality.generalLimit' : 'legality.zoneLimit';
}

/** The three figures below the verdict. A prohibited point has none, and neither has one where only the light is known. */
export function CheckStats({ point, check, timeZone }: { point: MapPoint; check: PointCheck; timeZone: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  const nearestZoneStat = useNearestZoneStat(check);
  const { nextEventStat } = useLightStats(point, check.verdictInput.evaluatedAtMs, timeZone);
  const { status, maxAltitudeM } = check.verdict;
  const isOnlyLightKnown = maxAltitudeM === null && !findNearestZone(check);
  if (status === 'prohibited' || isOnlyLightKnown) return null;

  const altitudeStat = {
    label: t(getAltitudeLabelKey(check)),
    value: maxAltitudeM === null ? t('legality.noValue') : formatAltitude(maxAltitudeM),
  };
  const isLoweredByAdjacentZone =
    maxAltitudeM !== computeVerdict({ ...check.verdictInput, zonesWithinAccuracy: [] }).maxAltitudeM;
  return (
    <Card style={tw`gap-2 px-3.5 py-3`}>
      <StatRow stats={[altitudeStat, nearestZoneStat, nextEventStat]} />
      {isLoweredByAdjacentZone && (
        <Text variant="secondary" color="textMuted">
          {t('legality.limitOfAdjacentZone')}
        </Text>
      )}
    </Card>
  );
}
