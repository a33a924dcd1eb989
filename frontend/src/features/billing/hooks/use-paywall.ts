import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { storeWrittenUser } from '@/features/auth/session';
import { getCurrentUser } from '@/features/auth/session-store';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { useDependencies } from '@/hooks/use-dependencies';
import { ApiError, hasErrorCode } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';
import { playOutcomeHaptic } from '@/services/haptics';
import { logError } from '@/services/logger';
import { showToast } from '@/services/toast';

import { hasPlus } from '../plan';
import { submitReceipt } from '../services/subscription.api';

type StoreAction = 'purchase' | 'restore';

export function usePaywall(onPlusGranted: () => void) {
  const { billing } = useDependencies();
  const { t } = useTranslation();
  // After a payment whose receipt did not reach the server, the next attempt must not charge again.
  const [unconfirmedReceipt, setUnconfirmedReceipt] = useState<string | null>(null);

  const offerQuery = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer() });

  async function confirmReceipt(receipt: string, userId: string | undefined): Promise<void> {
    setUnconfirmedReceipt(receipt);
    // A slow payment can end after another user has signed in.
    if (getCurrentUser()?.id !== userId) throw new ApiError('unauthenticated');
    await storeWrittenUser(await submitReceipt(receipt));
    setUnconfirmedReceipt(null);
  }

  /** Confirms a payment from before the screen was opened. Returns false when there is none for `userId`. */
  async function confirmEntitlement(userId: string | undefined): Promise<boolean> {
    const receipt = await billing.entitlement();
    if (receipt === null) return false;
    try {
      await confirmReceipt(receipt, userId);
      return true;
    } catch (error) {
      // The entitlement belongs to the phone, so another user can have paid for it.
      if (!hasErrorCode(error, 'receipt_refused')) throw error;
      setUnconfirmedReceipt(null);
      return false;
    }
  }

  async function obtainPlus(action: StoreAction): Promise<boolean> {
    const user = getCurrentUser();
    // A guest can sign in to an account that has Plus already.
    if (hasPlus(user)) return true;
    if (unconfirmedReceipt === null && (await confirmEntitlement(user?.id))) return true;
    const receipt = unconfirmedReceipt ?? (await billing[action]());
    if (receipt === null) {
      if (action === 'restore') showToast({ message: t('billing.nothingToRestore') });
      return false;
    }
    await confirmReceipt(receipt, user?.id);
    return true;
  }

  const mutation = useMutation({
    mutationFn: obtainPlus,
    onSuccess(isGranted) {
      if (!isGranted) return;
      playOutcomeHaptic('success');
      showToast({ message: t('billing.welcome') });
      onPlusGranted();
    },
    onError(error) {
      logError('obtain Plus', error);
      if (hasErrorCode(error, 'receipt_refused')) setUnconfirmedReceipt(null);
    },
  });

  function getFailureMessage(): string | null {
    if (!mutation.error) return null;
    if (unconfirmedReceipt) return t('billing.unconfirmed');
    return mutation.error instanceof ApiError ? getErrorMessage(mutation.error) : t('billing.storeFailed');
  }

  return {
    offerQuery,
    runningAction: mutation.isPending ? mutation.variables : null,
    needsConfirmation: unconfirmedReceipt !== null && mutation.isError,
    failureMessage: getFailureMessage(),
    startAction: (action: StoreAction) => requireSignIn(() => mutation.mutate(action)),
  };
}
