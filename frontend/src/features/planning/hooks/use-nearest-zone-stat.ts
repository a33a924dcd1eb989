import { useTranslation } from 'react-i18next';

import { NEARBY_RADIUS_M, type PointCheck } from '@/features/legality/point-check';
import { useFormatter } from '@/hooks/use-formatter';

import { findNearestZone, getCompassPoint, isSurroundingAreaKnown } from '../room-to-fly';

/** Words the distance and direction to the nearest zone, as in "1.3 km E". */
export function useNearestZoneStat(check: PointCheck): { label: string; value: string } {
  const { t } = useTranslation();
  const { formatClearance } = useFormatter();
  const nearest = findNearestZone(check);
  const isNoFlyZone = nearest ? nearest.zone.type === 'prohibited' : check.verdict.status === 'restricted';
  const label = t(isNoFlyZone ? 'planning.room.noFlyZone' : 'planning.room.nearestZone');
  if (!nearest) {
    return {
      label,
      value: isSurroundingAreaKnown(check) ? `> ${formatClearance(NEARBY_RADIUS_M)}` : t('legality.noValue'),
    };
  }
  const direction = t(`planning.compass.${getCompassPoint(nearest.bearing)}`);
  return { label, value: `${formatClearance(nearest.distanceM)} ${direction}` };
}
