import { listUsedMedia } from '@/features/offline/local-records';
import { getAccountRecords, useRecordStore } from '@/features/offline/store';
import { useDependencies } from '@/hooks/use-dependencies';
import { logError, runInBackground } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

import type { MediaFile } from '../media-file';

/** Deletes a picked file, unless a saved record uses it. */
function discardMedia(file: MediaFile): void {
  const state = useRecordStore.getState();
  if (!state.account || listUsedMedia(state).some(({ id }) => id === file.id)) return;
  runInBackground('discard media', state.account.media.deleteFile(file));
}

export function useMediaActions() {
  const { files } = useDependencies();

  /** Opens the phone's copy of `file` in the system's viewer or share sheet, and downloads it first when there is none. */
  async function openMedia(file: MediaFile, method: 'view' | 'share' = 'view'): Promise<void> {
    try {
      const { media } = getAccountRecords();
      await media.storeFile(file);
      await files[method](media.getPath(file), file.contentType);
    } catch (error) {
      logError('open media', error);
      showErrorToast(error, () => openMedia(file, method));
    }
  }

  return { discardMedia, openMedia };
}
