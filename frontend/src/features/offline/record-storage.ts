import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '@/adapters/files/file-store';
import { getAccountDirectory } from '@/features/auth/session-store';
import { logError } from '@/services/logger';

import { COLLECTION_NAMES, type Collection } from './collections';
import type { Mutation } from './mutation-queue';
import { EMPTY_SNAPSHOTS, type Snapshot, type Snapshots } from './snapshot';

export interface RecordStorage {
  readQueue(): Promise<Mutation[]>;
  writeQueue(queue: Mutation[]): Promise<void>;
  readSnapshots(): Promise<Snapshots>;
  writeSnapshot<Name extends Collection>(collection: Name, snapshot: Snapshot<Name>): Promise<void>;
}

export function getQueueKey(userId: string): string {
  return `hoverspot.queue.${userId}`;
}

/** The queue is in AsyncStorage. The snapshots are files, because they can exceed Android's AsyncStorage limits. */
export function createRecordStorage(files: FileStore, userId: string): RecordStorage {
  const getSnapshotPath = (collection: Collection) => `${getAccountDirectory(userId)}/records/${collection}.json`;

  async function readSnapshot(collection: Collection): Promise<unknown> {
    try {
      const text = await files.readText(getSnapshotPath(collection));
      return text === null ? EMPTY_SNAPSHOTS[collection] : JSON.parse(text);
    } catch (error) {
      // The next fetch replaces an unreadable snapshot.
      logError('read snapshot', error);
      return EMPTY_SNAPSHOTS[collection];
    }
  }

  return {
    async readQueue() {
      const text = await AsyncStorage.getItem(getQueueKey(userId));
      return text === null ? [] : JSON.parse(text).mutations;
    },
    writeQueue: (mutations) => AsyncStorage.setItem(getQueueKey(userId), JSON.stringify({ version: 1, mutations })),
    async readSnapshots() {
      const entries = COLLECTION_NAMES.map(async (collection) => [collection, await readSnapshot(collection)]);
      return Object.fromEntries(await Promise.all(entries));
    },
    writeSnapshot: (collection, snapshot) => files.writeText(getSnapshotPath(collection), JSON.stringify(snapshot)),
  };
}
