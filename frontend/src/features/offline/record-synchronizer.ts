import type { AccountMedia } from '@/features/media/account-media';
import type { MediaFile } from '@/features/media/media-file';
import { ApiError, hasErrorCode } from '@/services/api-error';
import { createSerialExecutor } from '@/services/serial-executor';

import { COLLECTIONS, type Collection, type RecordInputs, type RecordTypes } from './collections';
import type { LocalRecords } from './local-records';
import { listMutationMedia, listSendableMutations, type Mutation, type Refusal } from './mutation-queue';
import type { RecordsApi } from './services/records.api';
import { findRecord, replaceRecord, type Snapshot } from './snapshot';

interface RecordSynchronizerOptions {
  local: LocalRecords;
  api: RecordsApi;
  media: AccountMedia;
  getServerTimeMs: () => number;
  /** `fraction` is null when the uploads of the record have ended. */
  onUploadProgress: (recordId: string, fraction: number | null) => void;
  onSettled: (collection: Collection, refusal: Refusal | null) => void;
}

/** True when the server judged the edit itself, so that sending it again would give the same answer. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.code !== 'unauthenticated';
}

/** Sends the queue to the server and fetches the server's records. */
export class RecordSynchronizer {
  private readonly runExclusively = createSerialExecutor();
  private readonly uploadedMediaIds = new Set<string>();
  private readonly runningFetches = new Map<Collection, Promise<void>>();
  private readonly outdatedFetches = new Set<Collection>();

  constructor(private readonly options: RecordSynchronizerOptions) {}

  /** Replaces the snapshot of `collection` with a list that was requested no earlier than this call. */
  fetchCollection(collection: Collection): Promise<void> {
    this.outdatedFetches.add(collection);
    const fetch = this.runningFetches.get(collection) ?? this.fetchUntilCurrent(collection);
    this.runningFetches.set(collection, fetch);
    return fetch;
  }

  /** Sends each pending mutation once. Rejects with the first failure that left a mutation pending. */
  sendQueue(): Promise<void> {
    return this.runExclusively(async () => {
      const attemptedIds = new Set<string>();
      const blockedCollections = new Set<Collection>();
      const failures: unknown[] = [];
      const findNext = () =>
        listSendableMutations(this.options.local.state.queue).find(
          ({ id, collection }) => !attemptedIds.has(id) && !blockedCollections.has(collection),
        );

      for (let mutation = findNext(); mutation; mutation = findNext()) {
        attemptedIds.add(mutation.id);
        try {
          await this.sendMutation(mutation);
        } catch (error) {
          failures.push(error);
          // Later edits wait, to keep their order. A record that the server fails on must not block them for ever.
          if (!hasErrorCode(error, 'internal_error')) blockedCollections.add(mutation.collection);
        }
      }
      if (failures.length > 0) throw failures[0];
    });
  }

  private async fetchUntilCurrent<Name extends Collection>(collection: Name): Promise<void> {
    const { api, local, getServerTimeMs } = this.options;
    try {
      while (this.outdatedFetches.delete(collection)) {
        const { items, publishedCountryCodes = [] } = await api.listRecords(collection);
        // A list that was requested before an edit was confirmed may lack that edit.
        if (this.outdatedFetches.has(collection)) continue;
        const snapshot = { items, publishedCountryCodes, fetchedAtMs: getServerTimeMs(), unlistedIds: [] };
        await local.updateSnapshot(collection, () => snapshot);
      }
    } finally {
      this.runningFetches.delete(collection);
    }
  }

  /** The snapshot is written before the queue, so an interruption between them repeats an idempotent request. */
  private async sendMutation(mutation: Mutation): Promise<void> {
    let refusal: Refusal | null = null;
    try {
      const record = await (mutation.input ? this.sendSave(mutation, mutation.input) : this.sendRemoval(mutation));
      await this.storeRecord(mutation, record);
      if (record && 'superseded' in record && record.superseded) refusal = 'superseded';
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code === 'deleted') await this.storeRecord(mutation, null);
      refusal = error.code;
    }
    // An edit that replaced `mutation` in the meantime has another id and stays pending.
    await this.options.local.updateQueue(({ queue }) =>
      refusal
        ? queue.map((queued) => (queued.id === mutation.id ? { ...queued, refusal } : queued))
        : queue.filter((queued) => queued.id !== mutation.id),
    );
    this.options.onSettled(mutation.collection, refusal);
  }

  private storeRecord({ collection, recordId }: Mutation, record: RecordTypes[Collection] | null): Promise<void> {
    this.outdatedFetches.add(collection);
    return this.options.local.updateSnapshot(collection, (snapshot) =>
      replaceRecord(collection, snapshot, recordId, record),
    );
  }

  private async sendRemoval(mutation: Mutation): Promise<null> {
    try {
      await this.options.api.deleteRecord(mutation);
    } catch (error) {
      // A record that was created and removed offline never reached the server.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    return null;
  }

  private async sendSave<Name extends Collection>(
    mutation: Mutation<Name>,
    input: RecordInputs[Name],
  ): Promise<RecordTypes[Name]> {
    const { collection, recordId: id, editedAt } = mutation;
    const snapshot: Snapshot<Name> = this.options.local.state.snapshots[collection];
    const stored = findRecord(snapshot, id);
    const storedFiles = stored ? COLLECTIONS[collection].listMedia(stored) : [];
    const serverIds = new Set([...this.uploadedMediaIds, ...storedFiles.map((file) => file.id)]);
    const files = listMutationMedia(mutation);

    const uploadAndPut = async (filesToUpload: MediaFile[]) => {
      await this.uploadFiles(id, filesToUpload);
      const record = await this.options.api.putRecord(mutation, input);
      return record ?? COLLECTIONS[collection].buildRecord({ id, input, editedAt, stored });
    };

    try {
      return await uploadAndPut(files.filter((file) => !serverIds.has(file.id)));
    } catch (error) {
      // The server purges unattached uploads, and deletes a file that another device replaced.
      if (!hasErrorCode(error, 'media_missing')) throw error;
      return uploadAndPut(files);
    }
  }

  private async uploadFiles(recordId: string, files: MediaFile[]): Promise<void> {
    const { media, onUploadProgress } = this.options;
    try {
      for (const [index, file] of files.entries()) {
        // The server refuses the record with `media_missing` when it lacks the file too.
        if (!(await media.hasFile(file))) continue;
        onUploadProgress(recordId, index / files.length);
        await media.upload(file, (fraction) => onUploadProgress(recordId, (index + fraction) / files.length));
        this.uploadedMediaIds.add(file.id);
      }
    } finally {
      if (files.length > 0) onUploadProgress(recordId, null);
    }
  }
}
