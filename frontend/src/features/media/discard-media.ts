import { listUsedMedia } from '@/features/offline/local-records';
import { useRecordStore } from '@/features/offline/store';
import { runInBackground } from '@/services/logger';

import type { MediaFile } from './media-file';

/** Deletes a picked file, unless a saved record uses it. */
export function discardMedia(file: MediaFile): void {
  const state = useRecordStore.getState();
  if (!state.account || listUsedMedia(state).some(({ id }) => id === file.id)) return;
  runInBackground('discard media', state.account.media.deleteFile(file));
}
