import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { TextField } from '@/components/TextField';
import type { RootScreenProps } from '@/navigation/route-params';

import { OfflineNote } from '../components/OfflineNote';
import { OutdatedBanner } from '../components/OutdatedBanner';
import { MAX_REASON_LENGTH, useSpotDecision } from '../hooks/use-spot-decision';

/** This screen and the spot detail below it, which no longer loads once the spot is unpublished. */
const CLOSED_SCREEN_COUNT = 2;

export function UnpublishSpotScreen({ route: { params } }: RootScreenProps<'UnpublishSpot'>) {
  const { t } = useTranslation();
  const decision = useSpotDecision(params, CLOSED_SCREEN_COUNT);
  const footer = decision.isVersionRefused ? (
    <OutdatedBanner subject="spot" onShowLatest={decision.closeScreen} />
  ) : (
    <>
      <OfflineNote />
      <Button
        variant="destructive"
        icon={EyeOffIcon}
        label={t('review.unpublish.confirm')}
        disabled={!decision.hasReason}
        isLoading={decision.sentAction !== null}
        onPress={() => decision.sendDecision('unpublish')}
      />
    </>
  );
  return (
    <StackScreen title={t('review.unpublish.title')} dismissal="close" footer={footer}>
      <ScreenScrollView>
        <Banner icon={EyeOffIcon} tone="restricted" title={params.name} message={t('review.unpublish.message')} />
        <TextField
          {...decision.reasonField}
          label={t('review.unpublish.reason')}
          characterLimit={MAX_REASON_LENGTH}
          multiline
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
