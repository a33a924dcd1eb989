import { focusManager, onlineManager } from '@tanstack/react-query';

import { hasErrorCode } from '@/services/api-error';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

import { listSendableMutations } from './mutation-queue';
import { useRecordStore } from './store';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Sends the queue of the signed-in account, if the phone is online. Resolves with false when that failed. */
export async function sendPendingEdits({ isUserRequest = false } = {}): Promise<boolean> {
  const { account, queue } = useRecordStore.getState();
  if (!account || !onlineManager.isOnline()) return true;
  try {
    if (listSendableMutations(queue).length > 0) await account.synchronizer.sendQueue();
    if (!account.signal.aborted) useRecordStore.setState({ hasSendFailed: false });
    return true;
  } catch (error) {
    if (!account.signal.aborted) reportSendFailure(error, isUserRequest);
    return false;
  }
}

export function retryPendingEdits(): void {
  void sendPendingEdits({ isUserRequest: true });
}

/** Shows one toast for a series of automatic attempts. */
function reportSendFailure(error: unknown, isUserRequest: boolean): void {
  logError('send queue', error);
  if (hasErrorCode(error, 'unauthenticated') || !onlineManager.isOnline()) return;
  if (isUserRequest || !useRecordStore.getState().hasSendFailed) showErrorToast(error, retryPendingEdits);
  useRecordStore.setState({ hasSendFailed: true });
}

/** Sends the queue after each edit, on reconnection, in the foreground and with backoff. Returns the stop function. */
export function startQueueScheduler(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function sendWithBackoff(): Promise<void> {
    const hasSucceeded = await sendPendingEdits();
    clearTimeout(retryTimer);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (hasSucceeded || isStopped) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(sendWithBackoff, delayMs);
  }

  const unsubscribeFunctions = [
    onlineManager.subscribe(sendWithBackoff),
    focusManager.subscribe((isFocused) => isFocused && sendWithBackoff()),
    useRecordStore.subscribe(({ queue }, previous) => {
      if (queue === previous.queue) return;
      const hasNewMutation = listSendableMutations(queue).some((mutation) => !previous.queue.includes(mutation));
      if (hasNewMutation) void sendWithBackoff();
    }),
  ];
  void sendWithBackoff();

  return function stopQueueScheduler() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
