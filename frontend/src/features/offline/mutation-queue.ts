import type { MediaFile } from '@/features/media/media-file';
import type { ApiErrorCode } from '@/services/api-error';

import { COLLECTIONS, type Collection, type RecordInputs } from './collections';

/** `superseded` means that the server already held a later edit of the record. */
export type Refusal = ApiErrorCode | 'superseded';

/** An edit that the server has not confirmed. */
export interface Mutation<Name extends Collection = Collection> {
  /** Distinguishes the edit that is in flight from a later edit of the same record. */
  id: string;
  collection: Name;
  recordId: string;
  /** The whole new content, or null for a removal. */
  input: RecordInputs[Name] | null;
  /** On the server clock. */
  editedAt: string;
  baseVersion: number | null;
  /** A refused mutation stays in the queue, unsent, until the user resolves it. */
  refusal: Refusal | null;
}

export function findMutation<Name extends Collection>(queue: Mutation[], collection: Name, recordId: string) {
  return listMutations(queue, collection).find((mutation) => mutation.recordId === recordId);
}

export function listMutations<Name extends Collection>(queue: Mutation[], collection: Name): Mutation<Name>[] {
  return queue.filter((mutation): mutation is Mutation<Name> => mutation.collection === collection);
}

/** Keeps one mutation per record: each holds the whole content, so a later one replaces an earlier one in place. */
export function enqueueMutation(queue: Mutation[], mutation: Mutation): Mutation[] {
  const previous = findMutation(queue, mutation.collection, mutation.recordId);
  return previous ? queue.map((queued) => (queued === previous ? mutation : queued)) : [...queue, mutation];
}

/** Lists the mutations to send, in order. Removals come first, because they free capacity under the plan's limits. */
export function listSendableMutations(queue: Mutation[]): Mutation[] {
  const sendable = queue.filter((mutation) => mutation.refusal === null);
  return [...sendable.filter(({ input }) => input === null), ...sendable.filter(({ input }) => input !== null)];
}

export function listMutationMedia<Name extends Collection>({
  collection,
  input,
}: Pick<Mutation<Name>, 'collection' | 'input'>): MediaFile[] {
  return input ? COLLECTIONS[collection].listMedia(input) : [];
}
