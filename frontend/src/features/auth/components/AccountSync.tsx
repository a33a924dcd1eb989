import { useRecordSync } from '@/features/offline/hooks/use-record-sync';

import { useProfileSync } from '../hooks/use-profile-sync';

/** Runs the background work of the signed-in account. It renders nothing. */
export function AccountSync() {
  useProfileSync();
  useRecordSync();
  return null;
}
