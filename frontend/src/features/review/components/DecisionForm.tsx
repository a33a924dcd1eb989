import CheckIcon from 'lucide-react-native/icons/check';
import UserIcon from 'lucide-react-native/icons/user';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useTheme } from '@/hooks/use-theme';

import type { SpotDecisionState } from '../hooks/use-spot-decision';
import { OfflineNote } from './OfflineNote';

export function DecisionForm({ decision, isOwnSpot }: { decision: SpotDecisionState; isOwnSpot: boolean }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { reasonField, hasReason, sentAction, sendDecision } = decision;
  return (
    <>
      {isOwnSpot && <Banner icon={UserIcon} message={t('errors.self_review')} />}
      <OfflineNote />
      <TextField
        {...reasonField}
        label={t('review.spot.reason')}
        placeholder={t('review.spot.reasonPlaceholder')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={tw`max-h-28 min-h-12 px-3.5 py-3`}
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
