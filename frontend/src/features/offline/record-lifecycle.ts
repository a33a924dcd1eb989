import AsyncStorage from '@react-native-async-storage/async-storage';

import { AccountMedia } from '@/features/media/account-media';
import { apiClient } from '@/services/api-client';
import type { Session } from '@/services/api-schema.gen';
import { i18n } from '@/services/i18n';
import { runInBackground } from '@/services/logger';
import { queryClient } from '@/services/query-client';
import { getServerTimeMs } from '@/services/server-clock';
import { showToast } from '@/services/toast';
import type { AppDependencies } from '@/shell/dependencies';

import type { Collection } from './collections';
import { listUsedMedia, LocalRecords } from './local-records';
import type { Refusal } from './mutation-queue';
import { RecordEditor } from './record-editor';
import { createRecordStorage, getQueueKey } from './record-storage';
import { RecordSynchronizer } from './record-synchronizer';
import { getRefusalMessage } from './refusal-message';
import { createRecordsApi } from './services/records.api';
import { useRecordStore, type RecordStoreState } from './store';

function handleSettledMutation(collection: Collection, refusal: Refusal | null): void {
  if (refusal) {
    const message = `${i18n.t(`offline.notSaved.${collection}`)} ${getRefusalMessage(collection, refusal)}`;
    showToast({ message, isError: true });
  }
  // Only the lists say which zones and countries apply to a spot, and a refusal suggests an outdated snapshot.
  if (refusal || collection === 'spots' || collection === 'favourites') {
    runInBackground('refetch records', queryClient.invalidateQueries({ queryKey: ['records', collection] }));
  }
}

/** Loads the queue and the snapshots of `session.user` from disk into the record store. */
export async function openRecords(
  { files, apiUrl, createId }: AppDependencies,
  { user, token }: Session,
  onTokenRefused: () => void,
): Promise<void> {
  await closeRecords();
  const controller = new AbortController();
  const { signal } = controller;
  const publishState = (state: Partial<RecordStoreState>) => {
    if (!signal.aborted) useRecordStore.setState(state);
  };

  const media = new AccountMedia({ files, apiUrl, userId: user.id, token, signal, onTokenRefused });
  const local = await LocalRecords.open({
    storage: createRecordStorage(files, user.id),
    media,
    onChange: publishState,
  });
  const editor = new RecordEditor({ local, media, createId, getServerTimeMs });
  const synchronizer = new RecordSynchronizer({
    local,
    media,
    getServerTimeMs,
    api: createRecordsApi(apiClient, token, signal),
    onUploadProgress: (recordId, fraction) =>
      publishState({ upload: fraction === null ? null : { recordId, fraction } }),
    onSettled: handleSettledMutation,
  });

  function close(): Promise<void> {
    controller.abort();
    return local.close();
  }

  publishState({ ...local.state, account: { editor, synchronizer, media, signal, close } });
}

/** Deletes the files that no record uses. It runs at startup only, when no form can hold a picked file. */
export async function deleteAbandonedMedia(): Promise<void> {
  const state = useRecordStore.getState();
  await state.account?.media.deleteUnusedFiles(listUsedMedia(state));
}

/** Aborts the account's requests and removes its records from memory. They stay on disk. */
export async function closeRecords(): Promise<void> {
  const closing = useRecordStore.getState().account?.close();
  useRecordStore.setState(useRecordStore.getInitialState());
  await closing;
}

export function eraseQueue(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getQueueKey(userId));
}
