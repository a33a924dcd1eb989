import { useCurrentUser } from '@/features/auth/session-store';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import type { User } from '@/services/api-schema.gen';
import { getServerTimeMs } from '@/services/server-clock';

export const FREE_LIMITS = { drones: 2, licences: 3, favourites: 5 };

export type LimitedCollection = keyof typeof FREE_LIMITS;

/** Checks `plusUntil` too, because the saved profile can be older than the end of the subscription. */
export function hasPlus(user: User | null): boolean {
  if (!user?.plus) return false;
  return user.plusUntil === null || Date.parse(user.plusUntil) > getServerTimeMs();
}

export function useHasPlus(): boolean {
  return hasPlus(useCurrentUser());
}

/** Counts as the server will once the queue is sent: without refused creates and favourites of hidden spots. */
export function countTowardLimit(entries: RecordEntry<LimitedCollection>[]): number {
  return entries.filter(({ record, isOnServer, refusal }) => {
    const isHiddenFavourite = 'spot' in record && record.spot === null;
    return !isHiddenFavourite && (isOnServer || refusal === null);
  }).length;
}
