import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { saveRecord } from '@/features/offline/records';
import type { RootScreenProps } from '@/navigation/route-params';
import { requestChoice } from '@/services/dialog';
import { playOutcomeHaptic } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { logError, runInBackground } from '@/services/logger';
import { showErrorToast, showToast } from '@/services/toast';

import { FORM_STEPS, type SpotDraft } from '../spot-draft';
import { areSpotValuesEqual, submissionSchema, type SpotValues, type Submission } from '../spot-values';
import { usePhotoField } from './use-photo-field';
import type { SpotDraftHandle } from './use-spot-draft';

export type SpotForm = UseFormReturn<SpotValues, unknown, Submission>;

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function requestDraftChoice() {
  return requestChoice<'keep' | 'discard'>({
    title: i18n.t('submissions.draft.closeTitle'),
    message: i18n.t('submissions.draft.closeMessage'),
    cancelLabel: i18n.t('common.keepEditing'),
    choices: [
      { value: 'keep', label: i18n.t('submissions.draft.keep'), variant: 'primary' },
      { value: 'discard', label: i18n.t('common.discard'), variant: 'destructive' },
    ],
  });
}

/** Holds the values and the step of the form, saves them as a draft on every change, and submits or closes it. */
export function useSpotForm(initialDraft: SpotDraft, { saveDraft, discardDraft }: SpotDraftHandle) {
  const navigation = useNavigation<RootScreenProps<'SpotForm'>['navigation']>();
  const { recordId, baseValues } = initialDraft;
  const form: SpotForm = useForm({
    resolver: zodResolver(submissionSchema),
    defaultValues: initialDraft.values,
    mode: 'onTouched',
  });
  const values = useWatch({ control: form.control }) as SpotValues;
  const photos = usePhotoField(form);
  const [step, setStep] = useState(initialDraft.step);
  const isClosing = useRef(false);
  const hasChanges = !areSpotValuesEqual(values, baseValues);
  const previousStep = FORM_STEPS[FORM_STEPS.indexOf(step) - 1];

  const draft = useMemo(
    () => (hasChanges ? { recordId, baseValues, step, values } : null),
    [hasChanges, recordId, baseValues, step, values],
  );

  useEffect(() => {
    if (!isClosing.current) runInBackground('save spot draft', saveDraft(draft));
  }, [saveDraft, draft]);

  /** The write after each change only logs its failure. This one shows it, and returns false. */
  async function keepDraft(): Promise<boolean> {
    try {
      // A photo can arrive while the dialog is open, so `draft` can be outdated.
      await saveDraft({ recordId, baseValues, step, values: form.getValues() });
      return true;
    } catch (error) {
      logError('keep spot draft', error);
      showToast({ message: i18n.t('submissions.draft.saveFailed'), isError: true });
      return false;
    }
  }

  async function closeForm() {
    // Photos reach the draft only after they are encoded, so closing sooner would lose them.
    if (photos.isProcessing) return showToast({ message: i18n.t('submissions.photos.wait') });
    const choice = hasChanges ? await requestDraftChoice() : 'keep';
    if (!choice) return;
    if (choice === 'keep' && draft && !(await keepDraft())) return;
    isClosing.current = true;
    if (choice === 'discard') runInBackground('discard spot draft', discardDraft());
    navigation.goBack();
  }

  // Android back and the iOS swipe return to the previous step. Other removals pass, because the draft is on disk.
  usePreventRemove(hasChanges || photos.isProcessing || previousStep !== undefined, ({ data: { action } }) => {
    if (isClosing.current || !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (previousStep) setStep(previousStep);
    else runInBackground('close spot form', closeForm());
  });

  async function queueSubmission(submission: Submission) {
    try {
      await saveRecord('spots', recordId, submission);
    } catch (error) {
      logError('queue spot', error);
      showErrorToast(error);
      return;
    }
    isClosing.current = true;
    runInBackground('delete spot draft', saveDraft(null));
    playOutcomeHaptic('success');
    navigation.popTo('MySubmissions');
  }

  function confirmLocation(point: MapPoint) {
    form.setValue('point', point);
    setStep('details');
  }

  async function confirmDetails() {
    // Only a touched field is validated again while the user corrects it.
    form.setValue('name', values.name, { shouldTouch: true });
    if (await form.trigger(['name', 'description', 'styles'], { shouldFocus: true })) setStep('photos');
  }

  const submitForm = () => form.handleSubmit(queueSubmission)();
  return { form, values, photos, step, setStep, hasChanges, closeForm, confirmLocation, confirmDetails, submitForm };
}
