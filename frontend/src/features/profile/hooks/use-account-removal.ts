import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/features/auth/services/account.api';
import { removeAccountFromPhone } from '@/features/auth/session';
import { getCurrentUser } from '@/features/auth/session-store';
import { useRecordStore } from '@/features/offline/store';
import { useDependencies } from '@/hooks/use-dependencies';
import { ApiError } from '@/services/api-error';
import { requestConfirmation } from '@/services/dialog';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

/** The actions that remove an account from the phone. */
export function useAccountRemoval() {
  const dependencies = useDependencies();
  const { t } = useTranslation();

  async function removeAccount(userId: string): Promise<void> {
    try {
      await removeAccountFromPhone(dependencies, userId);
    } catch (error) {
      logError('remove account from phone', error);
      showErrorToast(error, () => removeAccount(userId));
    }
  }

  /** Signs out after a warning. It works offline too. */
  async function confirmSignOut(): Promise<void> {
    const user = getCurrentUser();
    const count = useRecordStore.getState().queue.length;
    const isConfirmed = await requestConfirmation({
      title: count > 0 ? t('profile.signOut.unsyncedTitle', { count }) : t('profile.signOut.title'),
      message: t(count > 0 ? 'profile.signOut.unsyncedMessage' : 'profile.signOut.message'),
      confirmLabel: t(count > 0 ? 'profile.signOut.anyway' : 'profile.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed && user) await removeAccount(user.id);
  }

  async function confirmExpiredAccountRemoval(userId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.expired.removeTitle'),
      message: t('auth.expired.removeMessage'),
      confirmLabel: t('auth.expired.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeAccount(userId);
  }

  async function deleteCurrentAccount(password: string): Promise<void> {
    const user = getCurrentUser();
    if (!user) throw new ApiError('unauthenticated');
    await deleteAccount({ password });
    await removeAccount(user.id);
  }

  return {
    confirmSignOut,
    confirmExpiredAccountRemoval,
    deleteCurrentAccount,
  };
}
