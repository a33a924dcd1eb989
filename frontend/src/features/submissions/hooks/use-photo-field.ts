import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import { useMediaPicker } from '@/features/media/hooks/use-media-picker';
import type { MediaFile } from '@/features/media/media-file';
import { runInBackground } from '@/services/logger';

import { MAX_PHOTO_COUNT, movePhoto } from '../spot-values';
import { discardPhoto } from './use-spot-draft';
import type { SpotForm } from './use-spot-form';

export type PhotoField = ReturnType<typeof usePhotoField>;

export function usePhotoField(form: SpotForm) {
  const { field, fieldState } = useController({ control: form.control, name: 'photoIds' });
  const { pickMedia, recoverPickedMedia, isProcessing } = useMediaPicker('spot_photo');
  const freeCount = MAX_PHOTO_COUNT - field.value.length;

  async function appendPhotos(pickedFiles: Promise<MediaFile[]>) {
    const newIds = (await pickedFiles).map(({ id }) => id);
    if (newIds.length === 0) return;
    // The list can change while the photos are being encoded.
    const photoIds = [...form.getValues('photoIds'), ...newIds];
    field.onChange(photoIds.slice(0, MAX_PHOTO_COUNT));
    photoIds.slice(MAX_PHOTO_COUNT).forEach(discardPhoto);
  }

  // Android can destroy the app while the camera is open. Its photo is then delivered to the reopened draft.
  const recoverPhotos = useEffectEvent(() => appendPhotos(recoverPickedMedia(freeCount)));
  useEffect(() => runInBackground('recover photos', recoverPhotos()), []);

  return {
    photoIds: field.value,
    error: fieldState.error?.message,
    isFull: freeCount === 0,
    isProcessing,
    addPhotos: (source: 'camera' | 'library') => appendPhotos(pickMedia({ source, limit: freeCount })),
    movePhoto: (photoId: string, newIndex: number) => field.onChange(movePhoto(field.value, photoId, newIndex)),
    removePhoto(photoId: string) {
      field.onChange(field.value.filter((id) => id !== photoId));
      discardPhoto(photoId);
    },
  };
}
