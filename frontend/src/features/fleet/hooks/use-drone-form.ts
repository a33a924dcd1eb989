import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormAttachment } from '@/features/media/hooks/use-form-attachment';
import { COLLECTIONS } from '@/features/offline/collections';
import { useInitialRecord, useRecordFormActions } from '@/features/offline/hooks/use-record-form';
import type { RootParamList } from '@/navigation/route-params';

import {
  applyModel,
  buildDroneFormValues,
  droneFormSchema,
  type DroneFormOutput,
  type DroneFormValues,
} from '../drone-form';

export type DroneForm = UseFormReturn<DroneFormValues, unknown, DroneFormOutput>;

export function useDroneForm({ droneId, modelChoice }: RootParamList['DroneForm']) {
  const drone = useInitialRecord('drones', droneId);
  const storedValues = buildDroneFormValues(drone);
  const form: DroneForm = useForm({
    resolver: zodResolver(droneFormSchema),
    defaultValues: modelChoice ? applyModel(storedValues, modelChoice.model) : storedValues,
  });
  const initialFile = (drone && COLLECTIONS.drones.listMedia(drone)[0]) ?? null;
  const photo = useFormAttachment({ form, purpose: 'drone_photo', recordId: drone?.id, initialFile });
  const { save, confirmAndDelete } = useRecordFormActions(
    'drones',
    drone?.id,
    form.formState.isDirty || photo.isChanged,
  );

  const { getValues, reset } = form;
  useEffect(() => {
    if (modelChoice) reset(applyModel(getValues(), modelChoice.model), { keepDefaultValues: true });
  }, [modelChoice, getValues, reset]);

  const submit = form.handleSubmit((values) => save({ ...values, photoId: photo.file?.id ?? null }));
  return { form, photo, isNew: !drone, submit, confirmAndDelete };
}
