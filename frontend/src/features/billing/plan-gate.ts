import { getCurrentUser } from '@/features/auth/session-store';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { getEntries, prefetchRecords } from '@/features/offline/records';
import { useRecordStore } from '@/features/offline/store';
import { openUntilClosed } from '@/navigation/open-until-closed';

import { countTowardLimit, FREE_LIMITS, hasPlus, type LimitedCollection } from './plan';

async function runWithPlus(action: () => unknown, reachedLimit?: LimitedCollection): Promise<void> {
  const isAllowed =
    hasPlus(getCurrentUser()) || ((await openUntilClosed('Paywall', { reachedLimit })) && hasPlus(getCurrentUser()));
  if (isAllowed) await action();
}

async function hasCapacity(collection: LimitedCollection): Promise<boolean> {
  if (hasPlus(getCurrentUser())) return true;
  // The count is unknown right after sign-in. When the fetch fails, the server still enforces the limit.
  if (useRecordStore.getState().snapshots[collection].fetchedAtMs === null) {
    await prefetchRecords(collection);
  }
  return countTowardLimit(getEntries(collection)) < FREE_LIMITS[collection];
}

/** Runs `action` for a Plus user. Anyone else signs in and sees the Paywall first, and closing it drops the action. */
export function requirePlus(action: () => unknown): void {
  requireSignIn(() => runWithPlus(action));
}

/** Runs `action` when the user's plan has room for one more record in `collection`, and opens the Paywall otherwise. */
export function requireCapacity(collection: LimitedCollection, action: () => unknown): void {
  requireSignIn(async () => ((await hasCapacity(collection)) ? action() : runWithPlus(action, collection)));
}
