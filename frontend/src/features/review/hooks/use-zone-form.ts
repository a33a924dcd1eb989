import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import type { ApiError } from '@/services/api-error';
import type { Zone, ZoneInput } from '@/services/api-schema.gen';
import { requestConfirmation } from '@/services/dialog';
import { getServerTimeMs } from '@/services/server-clock';

import { deleteZone, saveZone } from '../services/review.api';
import { parseGeometryRefusal } from '../zone-geometry';
import { getZoneValues, isRestrictionLifted, zoneFormSchema } from '../zone-values';
import { useCloseEditor } from './use-close-editor';
import { useReviewMutation } from './use-review-mutation';
import { useZoneShape } from './use-zone-shape';

export type ZoneForm = ReturnType<typeof useZoneForm>['form'];

/** Edits one version of `zone`, or a new zone. */
export function useZoneForm(zone?: Zone) {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  // A retry after a lost response must not create a second zone.
  const [zoneId] = useState(() => zone?.id ?? createId());
  const [step, setStep] = useState<'outline' | 'details'>('outline');
  const shape = useZoneShape(zone?.geometry);
  const form = useForm({ resolver: zodResolver(zoneFormSchema), defaultValues: getZoneValues(zone) });
  const closeEditor = useCloseEditor(form.formState.isDirty || shape.canUndo);

  function showGeometryRefusal({ code, fields }: ApiError, { geometry }: ZoneInput) {
    if (code !== 'invalid_geometry') return;
    shape.setRefusal({ rings: geometry.coordinates, problem: parseGeometryRefusal(fields.geometry ?? '') });
    setStep('outline');
  }

  const saving = useReviewMutation({
    send: (input: ZoneInput) => saveZone(zoneId, input),
    eventTypes: ['zones'],
    getSuccessMessage: () => t('review.zone.saved'),
    onSuccess: () => closeEditor(),
    onRefusal: showGeometryRefusal,
    resubmit() {
      // The outline can be invalid during its own step.
      if (step === 'details') void submitZone();
    },
  });
  const deletion = useReviewMutation({
    send: (version: number) => deleteZone(zoneId, version),
    eventTypes: ['zones'],
    getSuccessMessage: () => t('review.zone.deleted'),
    onSuccess: () => closeEditor(),
  });

  function requestZoneConfirmation(action: 'delete' | 'lift', { name }: Zone): Promise<boolean> {
    return requestConfirmation({
      title: t(`review.zone.${action}.title`, { name }),
      message: t(`review.zone.${action}.message`),
      confirmLabel: t(`review.zone.${action}.confirm`),
      isDestructive: true,
    });
  }

  const submitZone = form.handleSubmit(async (values) => {
    const isLifted = zone && isRestrictionLifted(zone, values, getServerTimeMs());
    if (isLifted && !(await requestZoneConfirmation('lift', zone))) return;
    saving.sendInput({ ...values, geometry: { type: 'Polygon', coordinates: shape.rings }, version: zone?.version });
  });

  async function confirmDeletion(storedZone: Zone) {
    if (await requestZoneConfirmation('delete', storedZone)) deletion.sendInput(storedZone.version);
  }

  const isSending = saving.isSending || deletion.isSending;
  return { zoneId, step, setStep, shape, form, submitZone, confirmDeletion, isSending };
}
