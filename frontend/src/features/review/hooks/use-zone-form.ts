import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { ApiError } from '@/services/api-error';
import type { Zone, ZoneInput } from '@/services/api-schema.gen';
import { requestConfirmation } from '@/services/dialog';

import { deleteZone, saveZone } from '../services/review.api';
import { getZoneValues, zoneFormSchema } from '../zone-values';
import { useReviewMutation } from './use-review-mutation';
import { useZoneShape } from './use-zone-shape';

export type ZoneForm = ReturnType<typeof useZoneForm>['form'];

/** Edits one version of `zone`, or a new zone. */
export function useZoneForm(zone?: Zone) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useDependencies();
  // A retry after a lost response must not create a second zone.
  const [zoneId] = useState(() => zone?.id ?? createId());
  const shape = useZoneShape(zone?.geometry);
  const form = useForm({ resolver: zodResolver(zoneFormSchema), defaultValues: getZoneValues(zone) });
  const allowRemoval = useDiscardGuard(form.formState.isDirty || shape.canUndo);
  const saving = useReviewMutation({
    send: (input: ZoneInput) => saveZone(zoneId, input),
    eventTypes: ['zones'],
    getSuccessMessage: () => t('review.zone.saved'),
  });
  const deletion = useReviewMutation({
    send: (version: number) => deleteZone(zoneId, version),
    eventTypes: ['zones'],
    getSuccessMessage: () => t('review.zone.deleted'),
  });

  function closeEditor() {
    allowRemoval();
    navigation.goBack();
  }

  const submitZone = form.handleSubmit((values) => {
    const geometry = { type: 'Polygon' as const, coordinates: shape.rings };
    saving.mutate({ ...values, geometry, version: zone?.version }, { onSuccess: closeEditor });
  });

  async function confirmDeletion({ name, version }: Zone) {
    const isConfirmed = await requestConfirmation({
      title: t('review.zone.deleteTitle', { name }),
      message: t('review.zone.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(version, { onSuccess: closeEditor });
  }

  const refusal = saving.variables?.geometry.coordinates === shape.rings ? saving.error : null;
  return {
    zoneId,
    shape,
    form,
    submitZone,
    confirmDeletion,
    isSending: [saving, deletion].some(({ isPending, isSuccess }) => isPending || isSuccess),
    /** The server's cause for refusing the current shape. */
    geometryRefusal: refusal instanceof ApiError ? refusal.fields.geometry : undefined,
  };
}
