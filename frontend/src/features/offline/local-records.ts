import type { AccountMedia } from '@/features/media/account-media';
import type { MediaFile } from '@/features/media/media-file';
import { ApiError } from '@/services/api-error';
import { logError } from '@/services/logger';
import { createSerialExecutor } from '@/services/serial-executor';

import { COLLECTION_NAMES, type Collection } from './collections';
import { listMutationMedia, type Mutation } from './mutation-queue';
import type { RecordStorage } from './record-storage';
import { listKeptMedia, type Snapshot, type Snapshots } from './snapshot';

export interface RecordState {
  queue: Mutation[];
  snapshots: Snapshots;
}

interface LocalRecordsOptions {
  storage: RecordStorage;
  media: AccountMedia;
  onChange: (state: RecordState) => void;
}

export function listUsedMedia({ queue, snapshots }: RecordState): MediaFile[] {
  const keptFiles = COLLECTION_NAMES.flatMap((collection) => listKeptMedia(collection, snapshots));
  return [...queue.flatMap(listMutationMedia), ...keptFiles];
}

/** The queue and the snapshots of one account. A change is on disk before anything can read it. */
export class LocalRecords {
  private readonly runExclusively = createSerialExecutor();
  private isClosed = false;

  private constructor(
    private readonly options: LocalRecordsOptions,
    public state: RecordState,
  ) {}

  /** Rejects when the queue is unreadable, because the next write would replace it. */
  static async open(options: LocalRecordsOptions): Promise<LocalRecords> {
    const [queue, snapshots] = await Promise.all([options.storage.readQueue(), options.storage.readSnapshots()]);
    return new LocalRecords(options, { queue, snapshots });
  }

  /** Finishes the requested writes and refuses later ones, so that a late response cannot restore erased data. */
  close(): Promise<void> {
    return this.runExclusively(async () => {
      this.isClosed = true;
    });
  }

  updateQueue(update: (state: RecordState) => Mutation[]): Promise<void> {
    return this.commit(async (state) => {
      const queue = update(state);
      await this.options.storage.writeQueue(queue);
      return { ...state, queue };
    });
  }

  updateSnapshot<Name extends Collection>(
    collection: Name,
    update: (snapshot: Snapshot<Name>) => Snapshot<Name>,
  ): Promise<void> {
    return this.commit(async (state) => {
      const snapshot = update(state.snapshots[collection]);
      await this.options.storage.writeSnapshot(collection, snapshot);
      return { ...state, snapshots: { ...state.snapshots, [collection]: snapshot } };
    });
  }

  private commit(write: (state: RecordState) => Promise<RecordState>): Promise<void> {
    return this.runExclusively(async () => {
      if (this.isClosed) throw new ApiError('unauthenticated');
      const previousState = this.state;
      this.state = await write(previousState);
      this.options.onChange(this.state);
      await this.deleteReleasedMedia(previousState).catch((error: unknown) => logError('delete media', error));
    });
  }

  private async deleteReleasedMedia(previousState: RecordState): Promise<void> {
    const usedIds = new Set(listUsedMedia(this.state).map((file) => file.id));
    const releasedFiles = listUsedMedia(previousState).filter((file) => !usedIds.has(file.id));
    await Promise.all(releasedFiles.map((file) => this.options.media.deleteFile(file)));
  }
}
