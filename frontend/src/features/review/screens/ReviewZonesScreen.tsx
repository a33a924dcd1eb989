import HexagonIcon from 'lucide-react-native/icons/hexagon';
import PenToolIcon from 'lucide-react-native/icons/pen-tool';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { useAgeText } from '@/features/legality/hooks/use-age-text';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { useSourceTranslation } from '@/features/legality/hooks/use-source-translation';
import { getZoneIcon } from '@/features/legality/icons';
import { getZoneStatus, isZoneActive } from '@/features/legality/verdict';
import type { RootScreenProps } from '@/navigation/route-params';
import type { ZoneSummary } from '@/services/api-schema.gen';

import { PagedList } from '../components/PagedList';
import { useReviewedZones } from '../hooks/use-review-queries';

function ReviewedZoneCard({ zone, onPress }: { zone: ZoneSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const getAgeText = useAgeText();
  const { translateZone } = useSourceTranslation();
  const isActive = isZoneActive(zone, useCurrentTimeMs());
  const details = [
    t(`legality.zoneType.${zone.type}`),
    !isActive && t('review.zones.inactive'),
    t('review.zones.changed', { age: getAgeText(Date.parse(zone.updatedAt)) }),
  ];
  return (
    <Card>
      <ListRow
        icon={getZoneIcon(zone)}
        tone={getZoneStatus(zone.type)}
        title={translateZone(zone).name}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </Card>
  );
}

export function ReviewZonesScreen({ navigation }: RootScreenProps<'ReviewZones'>) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('review.zones.title')}
      footer={
        <Button icon={PenToolIcon} label={t('review.zones.draw')} onPress={() => navigation.navigate('ZoneEditor')} />
      }
    >
      <PagedList
        query={useReviewedZones()}
        renderCard={(zone) => (
          <ReviewedZoneCard zone={zone} onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })} />
        )}
        emptyState={
          <EmptyState
            icon={HexagonIcon}
            title={t('review.zones.emptyTitle')}
            message={t('review.zones.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
