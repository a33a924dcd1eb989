import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ListSection';
import { ZoneRow } from '@/features/legality/components/ZoneRow';
import type { PointCheck } from '@/features/legality/point-check';
import { useFormatter } from '@/hooks/use-formatter';

import { useNearestZoneStat } from '../hooks/use-nearest-zone-stat';
import { findNearestZone, isSurroundingAreaKnown } from '../room-to-fly';

interface RoomToFlyProps {
  check: PointCheck;
  accuracyM?: number | null;
  timeZone: string;
}

/** Names the nearest zone. Renders nothing when there is none within reach. */
export function RoomToFly({ check, accuracyM, timeZone }: RoomToFlyProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = useNearestZoneStat(check).value;
  const nearest = findNearestZone(check);
  if (!nearest) return null;

  const notes = [
    accuracyM && t('planning.room.accuracy', { accuracy: formatDistance(Math.ceil(accuracyM)) }),
    !isSurroundingAreaKnown(check) && t('planning.room.incomplete'),
  ];
  return (
    <ListSection title={t('planning.room.title')} footer={notes.filter(Boolean).join(' ')}>
      <ZoneRow zone={nearest.zone} position={position} timeZone={timeZone} />
    </ListSection>
  );
}
