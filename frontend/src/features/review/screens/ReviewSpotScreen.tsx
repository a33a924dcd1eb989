import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useRecord } from '@/features/offline/hooks/use-records';
import type { RootScreenProps } from '@/navigation/route-params';

import { DecisionForm } from '../components/DecisionForm';
import { OutdatedBanner } from '../components/OutdatedBanner';
import { SubmissionContent } from '../components/SubmissionContent';
import { isRecordGone, UnloadedScreen } from '../components/UnloadedScreen';
import { usePinnedVersion } from '../hooks/use-pinned-version';
import { useReviewSpot, type ReviewSpot } from '../hooks/use-review-queries';
import { useSpotDecision } from '../hooks/use-spot-decision';

function SpotReview({ latest, isGone }: { latest: ReviewSpot; isGone: boolean }) {
  const { t } = useTranslation();
  const { shown: spot, isOutdated, showLatest } = usePinnedVersion(latest);
  const decision = useSpotDecision({ spotId: spot.id, name: spot.name, version: spot.version });
  const isOwnSpot = useRecord('spots', spot.id) !== undefined;

  function renderFooter() {
    // The reviewer's own decision also changes the spot, while the screen is closing.
    const isUndecided = decision.sentAction === null;
    if (isUndecided && (isGone || latest.status !== 'pending')) {
      const action = { label: t('review.spot.backToQueue'), onPress: decision.closeScreen };
      return (
        <Banner
          icon={CheckIcon}
          title={t('review.spot.goneTitle')}
          message={t('review.spot.goneMessage')}
          action={action}
        />
      );
    }
    if (isUndecided && isOutdated) return <OutdatedBanner subject="spot" onShowLatest={showLatest} />;
    return <DecisionForm decision={decision} isOwnSpot={isOwnSpot} />;
  }

  return (
    <StackScreen title={t('review.spot.title')} footer={renderFooter()}>
      <ScreenScrollView key={spot.version}>
        <SubmissionContent spot={spot} />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function ReviewSpotScreen({ route }: RootScreenProps<'ReviewSpot'>) {
  const { t } = useTranslation();
  const query = useReviewSpot(route.params.spotId);
  if (query.data) return <SpotReview latest={query.data} isGone={isRecordGone(query.error)} />;
  const goneText = { title: t('review.spot.goneTitle'), message: t('review.spot.goneMessage') };
  return <UnloadedScreen title={t('review.spot.title')} query={query} goneText={goneText} />;
}
