import { create } from 'zustand';

import type { AccountMedia } from '@/features/media/account-media';
import { ApiError } from '@/services/api-error';

import type { RecordState } from './local-records';
import type { RecordEditor } from './record-editor';
import type { RecordSynchronizer } from './record-synchronizer';
import { EMPTY_SNAPSHOTS } from './snapshot';

/** The services of the signed-in account. */
export interface AccountRecords {
  editor: RecordEditor;
  synchronizer: RecordSynchronizer;
  media: AccountMedia;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  close: () => Promise<void>;
}

export interface RecordStoreState extends RecordState {
  account: AccountRecords | null;
  upload: { recordId: string; fraction: number } | null;
  /** True when the last attempt to send the queue failed. */
  hasSendFailed: boolean;
}

export const useRecordStore = create<RecordStoreState>()(() => ({
  account: null,
  queue: [],
  snapshots: EMPTY_SNAPSHOTS,
  upload: null,
  hasSendFailed: false,
}));

/** Throws for a guest. */
export function getAccountRecords(): AccountRecords {
  const { account } = useRecordStore.getState();
  if (!account) throw new ApiError('unauthenticated');
  return account;
}
