import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getAccountDirectory, useCurrentUser } from '@/features/auth/session-store';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { useDependencies } from '@/hooks/use-dependencies';
import type { MediaPurpose } from '@/services/api-schema.gen';
import { logError, runInBackground } from '@/services/logger';

import type { MediaFile } from '../media-file';
import { useMediaPicker } from './use-media-picker';

interface FormAttachmentOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  purpose: MediaPurpose;
  /** Undefined for a new record. */
  recordId: string | undefined;
  initialFile: MediaFile | null;
}

export type FormAttachment = ReturnType<typeof useFormAttachment>;

/**
 * Holds the one file of a form. Android can destroy the app while a picker is open, so the form's values are on disk
 * for that time, and they are restored with the picked file when the same form opens again.
 */
export function useFormAttachment<Values extends FieldValues, Output>(options: FormAttachmentOptions<Values, Output>) {
  const { form, purpose, recordId, initialFile } = options;
  const { files } = useDependencies();
  const userId = useCurrentUser()?.id;
  const { pickMedia, recoverPickedMedia, isProcessing } = useMediaPicker(purpose);
  const [file, setFile] = useState(initialFile);
  const draftPath = userId && `${getAccountDirectory(userId)}/drafts/${purpose}-${recordId ?? 'new'}.json`;

  const restoreDraft = useEffectEvent(async (): Promise<MediaFile | undefined> => {
    const draftText = draftPath && (await files.readText(draftPath));
    if (!draftPath || !draftText) return undefined;
    await files.deleteFile(draftPath);
    form.reset({ ...form.getValues(), ...JSON.parse(draftText) }, { keepDefaultValues: true });
    return (await recoverPickedMedia(1))[0];
  });
  useEffect(() => {
    const restoration = restoreDraft().then((recoveredFile) => recoveredFile && setFile(recoveredFile));
    runInBackground('restore form draft', restoration);
  }, []);

  async function pickFile(): Promise<void> {
    if (!draftPath) return requireSignIn(() => undefined);
    await files.writeText(draftPath, JSON.stringify(form.getValues())).catch((error) => logError('save draft', error));
    const [pickedFile] = await pickMedia();
    if (pickedFile) setFile(pickedFile);
    runInBackground('delete form draft', files.deleteFile(draftPath));
  }

  return { file, isChanged: file?.id !== initialFile?.id, isProcessing, pickFile, removeFile: () => setFile(null) };
}
