import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import { useFormatter } from '@/hooks/use-formatter';
import type { Zone, ZoneSummary } from '@/services/api-schema.gen';

import { useSourceTranslation } from '../hooks/use-source-translation';
import { getZoneIcon } from '../icons';
import { getZoneStatus } from '../verdict';

const MAX_NOTES_LENGTH = 140;

interface ZoneRowProps {
  zone: ZoneSummary | Zone;
  /** The time zone in which the zone's dates are shown. Defaults to that of the device. */
  timeZone?: string;
  isUpcoming?: boolean;
  /** Precedes the other details, as in "400 m NE". */
  position?: string;
  showsNotes?: boolean;
}

/** Navigation params are kept in the navigation state, so they carry no geometry. */
function omitGeometry(zone: ZoneSummary | Zone): ZoneSummary {
  const summary: ZoneSummary & Partial<Zone> = { ...zone };
  delete summary.geometry;
  return summary;
}

function shortenNotes(notes: string): string {
  const characters = [...notes.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_NOTES_LENGTH).join('') + (characters.length > MAX_NOTES_LENGTH ? '…' : '');
}

export function ZoneRow({ zone, timeZone, isUpcoming, position, showsNotes }: ZoneRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAltitude, formatDateTime } = useFormatter();
  const isEstimated = useZoneSources().some(({ id, kind }) => id === zone.sourceId && kind === 'estimated');
  const { name, authority, notes } = useSourceTranslation().translateZone(zone);
  const { type, maxAltitudeM, floor, validFrom, validTo } = zone;

  const details = [
    position,
    t(`legality.zoneType.${type}`),
    type !== 'prohibited' && maxAltitudeM !== null && t('legality.upTo', { altitude: formatAltitude(maxAltitudeM) }),
    floor && t('legality.zone.hasFloor'),
    isUpcoming && validFrom && t('legality.zone.from', { date: formatDateTime(validFrom, timeZone) }),
    !isUpcoming && validTo && t('legality.zone.until', { date: formatDateTime(validTo, timeZone) }),
    authority,
    isEstimated && t('legality.zone.approximate'),
  ];
  const lines = [details.filter(Boolean).join('\u00a0· '), showsNotes && shortenNotes(notes)];
  return (
    <ListRow
      icon={getZoneIcon(zone)}
      tone={getZoneStatus(type)}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('ZoneDetail', { zone: omitGeometry(zone), timeZone })}
    />
  );
}
