import InboxIcon from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { VerdictBadge } from '@/features/legality/components/VerdictBadge';
import { useAgeText } from '@/features/legality/hooks/use-age-text';
import { useSpotVerdict } from '@/features/legality/hooks/use-spot-verdicts';
import { SpotRow } from '@/features/spots/components/SpotRow';
import type { RootScreenProps } from '@/navigation/route-params';

import { PagedList } from '../components/PagedList';
import { usePendingSpots, type ReviewSpot } from '../hooks/use-review-queries';

function PendingSpotRow({ spot, onPress }: { spot: ReviewSpot; onPress: () => void }) {
  const getAgeText = useAgeText();
  const verdict = useSpotVerdict(spot);
  const badge = (
    <>
      <VerdictBadge verdict={verdict} />
      <Text variant="secondary" color="textMuted">
        {getAgeText(Date.parse(spot.submittedAt))}
      </Text>
    </>
  );
  return <SpotRow spot={spot} badge={badge} onPress={onPress} />;
}

export function ReviewQueueScreen({ navigation }: RootScreenProps<'ReviewQueue'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('review.queue.title')}>
      <PagedList
        query={usePendingSpots()}
        renderCard={(spot) => (
          <PendingSpotRow spot={spot} onPress={() => navigation.navigate('ReviewSpot', { spotId: spot.id })} />
        )}
        emptyState={
          <EmptyState icon={InboxIcon} title={t('review.queue.emptyTitle')} message={t('review.queue.emptyMessage')} />
        }
      />
    </StackScreen>
  );
}
