import type { AccountMedia } from '@/features/media/account-media';

import { COLLECTIONS, type Collection, type RecordInputs } from './collections';
import type { LocalRecords, RecordState } from './local-records';
import { enqueueMutation, findMutation, listMutationMedia, type Mutation } from './mutation-queue';
import { findRecord } from './snapshot';

interface RecordEditorOptions {
  local: LocalRecords;
  media: AccountMedia;
  createId: () => string;
  getServerTimeMs: () => number;
}

/** Turns the user's actions into mutations. It never uses the network. */
export class RecordEditor {
  constructor(private readonly options: RecordEditorOptions) {}

  /** Saves `input`, or removes the record for null. */
  write<Name extends Collection>(collection: Name, recordId: string, input: RecordInputs[Name] | null): Promise<void> {
    return this.options.local.updateQueue((state) =>
      enqueueMutation(state.queue, this.createMutation(state, collection, recordId, input)),
    );
  }

  /** Sends a refused edit again. A superseded edit becomes a new edit, and any other keeps its edit time. */
  retry(collection: Collection, recordId: string): Promise<void> {
    return this.options.local.updateQueue((state) => {
      const refused = findMutation(state.queue, collection, recordId);
      if (!refused?.refusal) return state.queue;
      const mutation =
        refused.refusal === 'superseded'
          ? this.createMutation(state, collection, recordId, refused.input)
          : { ...refused, refusal: null };
      return enqueueMutation(state.queue, mutation);
    });
  }

  discard(collection: Collection, recordId: string): Promise<void> {
    return this.options.local.updateQueue(({ queue }) => {
      const discarded = findMutation(queue, collection, recordId);
      return queue.filter((mutation) => mutation !== discarded);
    });
  }

  /** Moves the edit of a deleted record to a new record. Its files get new ids, since the server deleted the old ones. */
  async saveAsNew<Name extends Collection>(collection: Name, recordId: string): Promise<void> {
    const { local, media, createId } = this.options;
    const refused = findMutation(local.state.queue, collection, recordId);
    if (!refused?.input) return;
    const newMediaIds = new Map<string, string>();
    for (const file of listMutationMedia(refused)) {
      const newId = createId();
      if (await media.copyFile(file, newId)) newMediaIds.set(file.id, newId);
    }
    const input = COLLECTIONS[collection].replaceMedia(refused.input, newMediaIds);
    await local.updateQueue((state) =>
      state.queue.map((mutation) =>
        mutation.id === refused.id ? this.createMutation(state, collection, createId(), input) : mutation,
      ),
    );
  }

  private createMutation(
    { queue, snapshots }: RecordState,
    collection: Collection,
    recordId: string,
    input: Mutation['input'],
  ): Mutation {
    const stored = findRecord<Collection>(snapshots[collection], recordId);
    const versioned = stored && 'version' in stored ? stored : undefined;
    // An edit is later than the state that the user saw, also after the device clock was set back.
    const seenTimes = [versioned?.updatedAt, findMutation(queue, collection, recordId)?.editedAt];
    const minimumTimesMs = seenTimes.map((time) => (time ? Date.parse(time) + 1 : 0));
    const editedAt = new Date(Math.max(this.options.getServerTimeMs(), ...minimumTimesMs)).toISOString();
    const baseVersion = versioned?.version ?? null;
    return { id: this.options.createId(), collection, recordId, input, editedAt, baseVersion, refusal: null };
  }
}
