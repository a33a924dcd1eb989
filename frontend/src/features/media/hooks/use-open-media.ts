import { getAccountRecords } from '@/features/offline/store';
import { useDependencies } from '@/hooks/use-dependencies';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

import type { MediaFile } from '../media-file';

/** Returns a function that opens a file in the system's viewer or share sheet, and first downloads a missing one. */
export function useOpenMedia() {
  const { files } = useDependencies();
  return async function openMedia(file: MediaFile, method: 'view' | 'share'): Promise<void> {
    try {
      const { media } = getAccountRecords();
      await media.storeFile(file);
      await files[method](media.getPath(file), file.contentType);
    } catch (error) {
      logError('open media', error);
      showErrorToast(error, () => openMedia(file, method));
    }
  };
}
