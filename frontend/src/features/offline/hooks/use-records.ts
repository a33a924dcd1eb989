import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPendingEdits, type RecordEntry } from '../apply-pending-edits';
import type { Collection } from '../collections';
import { retryPendingEdits } from '../queue-scheduler';
import { buildRecordsQuery } from '../records';
import type { Snapshot } from '../snapshot';
import { useRecordStore } from '../store';

/** Returns the records that are on the phone, without a request. */
function useLocalEntries<Name extends Collection>(collection: Name): RecordEntry<Name>[] {
  const snapshot: Snapshot<Name> = useRecordStore((state) => state.snapshots[collection]);
  const queue = useRecordStore((state) => state.queue);
  return useMemo(() => applyPendingEdits(collection, snapshot, queue), [collection, snapshot, queue]);
}

/** Returns the signed-in user's records with pending edits applied. A guest has none. */
export function useRecords<Name extends Collection>(collection: Name) {
  const isSignedIn = useRecordStore((state) => state.account !== null);
  const fetchedAtMs = useRecordStore((state) => state.snapshots[collection].fetchedAtMs);
  const query = useQuery({ ...buildRecordsQuery(collection), enabled: isSignedIn });
  const entries = useLocalEntries(collection);
  const isUnknown = isSignedIn && fetchedAtMs === null && entries.length === 0;

  return {
    entries,
    isLoading: isUnknown && !query.isError,
    /** Null whenever there is something to show. */
    error: isUnknown ? query.error : null,
    fetchedAtMs,
    async refetch(): Promise<void> {
      retryPendingEdits();
      await query.refetch();
    },
  };
}

export function useRecord<Name extends Collection>(collection: Name, id?: string): RecordEntry<Name> | undefined {
  return useRecords(collection).entries.find((entry) => entry.id === id);
}
