import type { MediaFile } from '@/features/media/media-file';

import { COLLECTIONS, getRecordId, type Collection, type RecordTypes } from './collections';

/** The last known server state of one collection. It never contains an unconfirmed edit. */
export interface Snapshot<Name extends Collection> {
  items: RecordTypes[Name][];
  /** Null until the list has been fetched once. */
  fetchedAtMs: number | null;
  publishedCountryCodes: string[];
  /** The records that were confirmed after the fetch. `publishedCountryCodes` does not describe their zones. */
  unlistedIds: string[];
}

export type Snapshots = { [Name in Collection]: Snapshot<Name> };

const EMPTY_SNAPSHOT = { items: [], fetchedAtMs: null, publishedCountryCodes: [], unlistedIds: [] };

export const EMPTY_SNAPSHOTS: Snapshots = {
  drones: EMPTY_SNAPSHOT,
  licences: EMPTY_SNAPSHOT,
  favourites: EMPTY_SNAPSHOT,
  spots: EMPTY_SNAPSHOT,
  reports: EMPTY_SNAPSHOT,
};

export function findRecord<Name extends Collection>(snapshot: Snapshot<Name>, id: string) {
  return snapshot.items.find((record) => getRecordId(record) === id);
}

/** Stores `record` under `id`, or removes that record for null. */
export function replaceRecord<Name extends Collection>(
  collection: Name,
  snapshot: Snapshot<Name>,
  id: string,
  record: RecordTypes[Name] | null,
): Snapshot<Name> {
  const items = [...snapshot.items];
  const index = items.findIndex((item) => getRecordId(item) === id);
  const replacement = record ? [record] : [];
  if (index >= 0) items.splice(index, 1, ...replacement);
  else items.splice(COLLECTIONS[collection].isNewestFirst ? 0 : items.length, 0, ...replacement);
  return { ...snapshot, items, unlistedIds: [...snapshot.unlistedIds, id] };
}

/** Lists the files of `collection` that stay on the phone for offline use. */
export function listKeptMedia<Name extends Collection>(collection: Name, snapshots: Snapshots): MediaFile[] {
  const definition = COLLECTIONS[collection];
  const snapshot: Snapshot<Name> = snapshots[collection];
  return definition.keepsMedia ? snapshot.items.flatMap((record) => definition.listMedia(record)) : [];
}
