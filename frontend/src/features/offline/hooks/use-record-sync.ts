import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHasPlus } from '@/features/billing/plan';
import { runInBackground } from '@/services/logger';

import { startQueueScheduler } from '../queue-scheduler';
import { buildRecordsQuery } from '../records';
import { useRecordStore } from '../store';

/** These must open with no signal, also when their screens were never visited. */
const PREFETCHED_COLLECTIONS = ['drones', 'licences', 'favourites'] as const;

/** Keeps the records of the signed-in account in sync while the app runs. */
export function useRecordSync(): void {
  const account = useRecordStore((state) => state.account);
  const hasPlus = useHasPlus();

  useQueries({
    queries: PREFETCHED_COLLECTIONS.map((collection) => ({ ...buildRecordsQuery(collection), enabled: !!account })),
  });

  useEffect(() => (account ? startQueueScheduler() : undefined), [account]);

  useEffect(() => {
    if (!account || !hasPlus) return;
    for (const { collection, recordId, refusal } of useRecordStore.getState().queue) {
      if (refusal === 'plan_limit_reached') runInBackground('retry edit', account.editor.retry(collection, recordId));
    }
  }, [account, hasPlus]);
}
