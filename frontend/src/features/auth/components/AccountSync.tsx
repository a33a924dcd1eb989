import { useRecordSync } from '@/features/offline/hooks/use-record-sync';

import { useProfileSync } from '../hooks/use-profile-sync';
import { useTokenRevocation } from '../hooks/use-token-revocation';

/** Runs the background work of the accounts on this phone. It renders nothing. */
export function AccountSync() {
  useProfileSync();
  useRecordSync();
  useTokenRevocation();
  return null;
}
