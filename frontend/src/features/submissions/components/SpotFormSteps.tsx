import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useRecord } from '@/features/offline/hooks/use-records';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

import type { SpotDraftHandle } from '../hooks/use-spot-draft';
import { useSpotForm } from '../hooks/use-spot-form';
import type { SpotDraft } from '../spot-draft';
import { DetailsStep } from './DetailsStep';
import { LocationStep } from './LocationStep';
import { PhotosStep } from './PhotosStep';
import { StepButtons } from './StepButtons';

interface SpotFormStepsProps {
  title: string;
  initialDraft: SpotDraft;
  draftHandle: SpotDraftHandle;
  startPoint?: MapPoint;
}

function SubmitNote({ hasChanges, isPublished }: { hasChanges: boolean; isPublished: boolean }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const unpublishedNote = useIsOnline() ? 'review' : 'offline';
  const changedNote = isPublished ? 'published' : unpublishedNote;
  return (
    <Text variant="secondary" color={hasChanges && isPublished ? 'restricted' : 'textMuted'} style={tw`text-center`}>
      {t(`submissions.submitNote.${hasChanges ? changedNote : 'unchanged'}`)}
    </Text>
  );
}

export function SpotFormSteps({ title, initialDraft, draftHandle, startPoint }: SpotFormStepsProps) {
  const { t } = useTranslation();
  const { form, values, photos, step, setStep, hasChanges, ...actions } = useSpotForm(initialDraft, draftHandle);
  const frameProps = { title, dismissal: 'close', onDismiss: actions.closeForm } as const;
  const spotId = initialDraft.recordId;
  // A reviewer can decide while the form is open.
  const storedSpot = useRecord('spots', spotId)?.record;
  const rejectReason = storedSpot?.rejectReason;

  if (step === 'location' || !values.point) {
    return (
      <StackScreen {...frameProps}>
        <LocationStep spotId={spotId} initialPoint={values.point ?? startPoint} onConfirm={actions.confirmLocation} />
      </StackScreen>
    );
  }
  if (step === 'details') {
    const label = t('submissions.details.next');
    return (
      <StackScreen
        {...frameProps}
        footer={<StepButtons label={label} onPress={actions.confirmDetails} onBack={() => setStep('location')} />}
      >
        <DetailsStep form={form} spotId={spotId} point={values.point} rejectReason={rejectReason} />
      </StackScreen>
    );
  }
  const footer = (
    <>
      <SubmitNote hasChanges={hasChanges} isPublished={storedSpot?.status === 'approved'} />
      <StepButtons
        label={t('submissions.submit')}
        disabled={!hasChanges || photos.isProcessing}
        isLoading={form.formState.isSubmitting}
        onPress={actions.submitForm}
        onBack={() => setStep('details')}
      />
    </>
  );
  return (
    <StackScreen {...frameProps} footer={footer}>
      <PhotosStep photos={photos} rejectReason={rejectReason} />
    </StackScreen>
  );
}
