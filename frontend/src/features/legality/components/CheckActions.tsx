import CopyIcon from 'lucide-react-native/icons/copy';
import FlagIcon from 'lucide-react-native/icons/flag';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { openZoneReport } from '@/features/reports/open-report';
import { formatCoordinates } from '@/features/search/coordinates';
import { copyCoordinates, shareCheck } from '@/features/spots/sharing';

export function CheckActions({ point }: { point: MapPoint }) {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(point);
  return (
    <ListSection>
      <ListRow
        icon={MapPinIcon}
        title={coordinates}
        aria-label={t('legality.copyCoordinates', { coordinates })}
        trailingIcon={CopyIcon}
        onPress={() => copyCoordinates(point)}
      />
      <ListRow icon={ShareIcon} title={t('legality.share')} trailingIcon={null} onPress={() => shareCheck(point)} />
      <ListRow icon={FlagIcon} tone="unknown" title={t('legality.report')} onPress={() => openZoneReport(point)} />
    </ListSection>
  );
}
