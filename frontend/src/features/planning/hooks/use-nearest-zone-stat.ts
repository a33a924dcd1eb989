import { useTranslation } from 'react-i18next';

import { NEARBY_RADIUS_M, type PointCheck } from '@/features/legality/point-check';
import { useFormatter } from '@/hooks/use-formatter';

import { findNearestZone, getCompassPoint, isSurroundingAreaKnown } from '../room-to-fly';

/** Words the distance and direction to the nearest zone, as in "1.3 km E". */
export function useNearestZoneStat(check: PointCheck): { label: string; value: string } {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const nearest = findNearestZone(check);
  const isNoFlyZone = nearest ? nearest.zone.type === 'prohibited' : check.verdict.status === 'restricted';
  const label = t(isNoFlyZone ? 'planning.room.noFlyZone' : 'planning.room.nearestZone');
  if (!nearest) {
    return {
      label,
      value: isSurroundingAreaKnown(check) ? `> ${formatDistance(NEARBY_RADIUS_M)}` : t('legality.noValue'),
    };
  }
  // The formatter rounds kilometres to the nearest tenth, which would overstate the room.
  const distanceM = nearest.distanceM < 1000 ? nearest.distanceM : Math.floor(nearest.distanceM / 100) * 100;
  return { label, value: `${formatDistance(distanceM)} ${t(`planning.compass.${getCompassPoint(nearest.bearing)}`)}` };
}
