import CheckIcon from 'lucide-react-native/icons/check';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import { useRecord } from '@/features/offline/hooks/use-records';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { OutdatedBanner } from '../components/OutdatedBanner';
import { SubmissionContent } from '../components/SubmissionContent';
import { isRecordGone, UnloadedScreen } from '../components/UnloadedScreen';
import { usePinnedVersion } from '../hooks/use-pinned-version';
import { useReviewSpot, type ReviewSpot } from '../hooks/use-review-queries';
import { useSpotDecision, type SpotDecisionState } from '../hooks/use-spot-decision';

function DecisionForm({ decision, isOwnSpot }: { decision: SpotDecisionState; isOwnSpot: boolean }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { reasonField, hasReason, sentAction, sendDecision } = decision;
  return (
    <>
      {isOwnSpot && <Banner icon={UserIcon} message={t('errors.self_review')} />}
      <TextField
        {...reasonField}
        label={t('review.spot.reason')}
        placeholder={t('review.spot.reasonPlaceholder')}
        returnKeyType="done"
      />
      <View style={tw`flex-row gap-2`}>
        <Button
          variant="destructive"
          icon={XIcon}
          label={t('review.spot.reject')}
          disabled={!hasReason || sentAction !== null}
          isLoading={sentAction === 'reject'}
          onPress={() => sendDecision('reject')}
          style={tw`flex-1 px-3`}
        />
        <Button
          icon={CheckIcon}
          label={t('review.spot.approve')}
          disabled={isOwnSpot || sentAction !== null}
          isLoading={sentAction === 'approve'}
          onPress={() => sendDecision('approve')}
          style={tw`flex-1 px-3`}
        />
      </View>
    </>
  );
}

function SpotReview({ latest, isGone, onClose }: { latest: ReviewSpot; isGone: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { shown: spot, isOutdated, showLatest } = usePinnedVersion(latest);
  const decision = useSpotDecision({ spotId: spot.id, name: spot.name, version: spot.version }, onClose);
  const isOwnSpot = useRecord('spots', spot.id) !== undefined;

  function renderFooter() {
    // The reviewer's own decision also changes the spot, while the screen is closing.
    const isUndecided = decision.sentAction === null;
    if (isUndecided && (isGone || latest.status !== 'pending')) {
      const action = { label: t('review.spot.backToQueue'), onPress: onClose };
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

export function ReviewSpotScreen({ route, navigation }: RootScreenProps<'ReviewSpot'>) {
  const { t } = useTranslation();
  const query = useReviewSpot(route.params.spotId);
  if (query.data) {
    return <SpotReview latest={query.data} isGone={isRecordGone(query.error)} onClose={() => navigation.goBack()} />;
  }
  const goneText = { title: t('review.spot.goneTitle'), message: t('review.spot.goneMessage') };
  return <UnloadedScreen title={t('review.spot.title')} query={query} goneText={goneText} />;
}
