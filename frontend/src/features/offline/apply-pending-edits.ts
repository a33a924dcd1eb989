import { COLLECTIONS, getRecordId, type Collection, type RecordTypes } from './collections';
import { listMutations, type Mutation, type Refusal } from './mutation-queue';
import type { Snapshot } from './snapshot';

export type SyncState = 'synced' | 'pending' | 'refused';

/** A record as the user sees it. */
export interface RecordEntry<Name extends Collection = Collection> {
  collection: Name;
  id: string;
  record: RecordTypes[Name];
  syncState: SyncState;
  refusal: Refusal | null;
  isOnServer: boolean;
  /** Empty while the zones of the record's spot are not from the server's list, so that they never give Allowed. */
  publishedCountryCodes: string[];
}

function buildEditedEntry<Name extends Collection>(
  { collection, recordId: id, input, editedAt, refusal }: Mutation<Name>,
  stored: RecordTypes[Name] | undefined,
): RecordEntry<Name>[] {
  const edited = input && COLLECTIONS[collection].buildRecord({ id, input, editedAt, stored });
  // The later edit wins a conflict, and a refused removal brings the record back.
  const showsStored = refusal === 'superseded' || (input === null && refusal !== null);
  const record = showsStored ? (stored ?? edited) : edited;
  if (!record) return [];
  const syncState = refusal ? 'refused' : 'pending';
  return [{ collection, id, record, syncState, refusal, isOnServer: stored !== undefined, publishedCountryCodes: [] }];
}

/** Returns the server's records with the queued edits applied, so a refetch never hides an unsynced edit. */
export function applyPendingEdits<Name extends Collection>(
  collection: Name,
  snapshot: Snapshot<Name>,
  queue: Mutation[],
): RecordEntry<Name>[] {
  const mutations = new Map(listMutations(queue, collection).map((mutation) => [mutation.recordId, mutation]));
  const storedEntries = snapshot.items.flatMap((record): RecordEntry<Name>[] => {
    const id = getRecordId(record);
    const mutation = mutations.get(id);
    if (mutation) return buildEditedEntry(mutation, record);
    const publishedCountryCodes = snapshot.unlistedIds.includes(id) ? [] : snapshot.publishedCountryCodes;
    return [{ collection, id, record, syncState: 'synced', refusal: null, isOnServer: true, publishedCountryCodes }];
  });
  const storedIds = new Set(snapshot.items.map(getRecordId));
  const newEntries = [...mutations.values()]
    .filter((mutation) => !storedIds.has(mutation.recordId))
    .flatMap((mutation) => buildEditedEntry(mutation, undefined));
  return COLLECTIONS[collection].isNewestFirst
    ? [...newEntries.reverse(), ...storedEntries]
    : [...storedEntries, ...newEntries];
}
