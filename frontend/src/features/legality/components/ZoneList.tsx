import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ListSection';

import type { Verdict } from '../verdict';
import { ZoneRow } from './ZoneRow';

interface ZoneListProps {
  verdict: Verdict;
  title?: string;
  timeZone?: string;
  showsNotes?: boolean;
}

/** The active zones of a verdict and those that start later. Renders nothing without zones. */
export function ZoneList({ verdict, title, timeZone, showsNotes = true }: ZoneListProps) {
  const { t } = useTranslation();
  return (
    <>
      {verdict.zones.length > 0 && (
        <ListSection
          title={title ?? t('legality.restrictions')}
          footer={verdict.fetchedAtMs === null ? t('legality.incompleteZones') : undefined}
        >
          {verdict.zones.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} timeZone={timeZone} showsNotes={showsNotes} />
          ))}
        </ListSection>
      )}
      {verdict.upcomingZones.length > 0 && (
        <ListSection title={t('legality.upcomingZones')}>
          {verdict.upcomingZones.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} timeZone={timeZone} isUpcoming />
          ))}
        </ListSection>
      )}
    </>
  );
}
