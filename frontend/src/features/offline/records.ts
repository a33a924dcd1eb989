import { getCurrentUser, useSessionStore } from '@/features/auth/session-store';
import { openUntilClosed } from '@/navigation/open-until-closed';
import { ApiError } from '@/services/api-error';
import { logError, runInBackground } from '@/services/logger';

import { applyPendingEdits, type RecordEntry } from './apply-pending-edits';
import type { Collection, RecordInputs } from './collections';
import { listKeptMedia } from './snapshot';
import { getAccountRecords, useRecordStore, type AccountRecords } from './store';

/** A session can expire while a form is open. Its owner signs in again, and the edit then continues. */
async function getEditor() {
  const { user, expiredAccount } = useSessionStore.getState();
  if (!user && expiredAccount) {
    await openUntilClosed('SignIn');
    if (getCurrentUser()?.id !== expiredAccount.id) throw new ApiError('unauthenticated');
  }
  return getAccountRecords().editor;
}

/** Creates or replaces a record, online or not. Resolves when the edit is on disk; the queue then sends it. */
export async function saveRecord<Name extends Collection>(collection: Name, id: string, input: RecordInputs[Name]) {
  const editor = await getEditor();
  await editor.write(collection, id, input);
}

export async function removeRecord(collection: Collection, id: string): Promise<void> {
  const editor = await getEditor();
  await editor.write(collection, id, null);
}

export function getEntries<Name extends Collection>(collection: Name): RecordEntry<Name>[] {
  const { snapshots, queue } = useRecordStore.getState();
  return applyPendingEdits<Name>(collection, snapshots[collection], queue);
}

async function storeKeptMedia({ media }: AccountRecords, collection: Collection): Promise<void> {
  const files = listKeptMedia(collection, useRecordStore.getState().snapshots);
  await Promise.all(files.map((file) => media.storeFile(file)));
}

async function fetchRecords(collection: Collection): Promise<null> {
  const { account } = useRecordStore.getState();
  if (!account) return null;
  await account.synchronizer.fetchCollection(collection);
  if (!account.signal.aborted) runInBackground('store media', storeKeptMedia(account, collection));
  return null;
}

/** Fetches `collection` and only logs a failure. It bypasses the query, which a live update can cancel. */
export async function prefetchRecords(collection: Collection): Promise<void> {
  await fetchRecords(collection).catch((error: unknown) => logError('prefetch records', error));
}

/** Describes the query that fetches `collection` into the record store. The query itself holds no records. */
export function buildRecordsQuery(collection: Collection) {
  return { queryKey: ['records', collection], queryFn: () => fetchRecords(collection) };
}
