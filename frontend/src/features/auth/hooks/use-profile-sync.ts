import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Billing } from '@/features/billing/billing';
import { submitReceipt } from '@/features/billing/services/subscription.api';
import { useDependencies } from '@/hooks/use-dependencies';
import { hasErrorCode } from '@/services/api-error';
import { getLanguage } from '@/services/i18n';

import { fetchUser, updateUser } from '../services/account.api';
import { updateSessionUser } from '../session';
import { useCurrentUser } from '../session-store';

async function renewSubscription(receipt: string): Promise<void> {
  try {
    await updateSessionUser(await submitReceipt(receipt));
  } catch (error) {
    // The entitlement belongs to the phone, so another user can have paid for it.
    if (!hasErrorCode(error, 'receipt_refused')) throw error;
  }
}

/** `signal` aborts when the session ends. Each write checks it, so it is never sent for the next user. */
async function syncProfile(billing: Billing, signal: AbortSignal): Promise<null> {
  const user = await fetchUser(signal);
  await updateSessionUser(user);

  // The store renews a subscription without telling the server.
  const hasLapsed = !user.plus && user.plusUntil !== null;
  const receipt = hasLapsed ? await billing.entitlement() : null;
  if (receipt && !signal.aborted) await renewSubscription(receipt);

  // The server writes mail in this language.
  const language = getLanguage();
  if (user.language !== language && !signal.aborted) await updateSessionUser(await updateUser({ language }));
  return null;
}

/** Refreshes the saved profile at startup, in the foreground, on reconnection and after a change of language. */
export function useProfileSync(): void {
  const { billing } = useDependencies();
  const userId = useCurrentUser()?.id;
  const { language } = useTranslation().i18n;
  useQuery({
    queryKey: ['profile', userId, language],
    queryFn: ({ signal }) => syncProfile(billing, signal),
    enabled: userId !== undefined,
    staleTime: 0,
    meta: { suppressErrorToast: true },
  });
}
