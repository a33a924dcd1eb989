import { closeRecords, deleteAbandonedMedia, eraseQueue, openRecords } from '@/features/offline/record-lifecycle';
import type { Session, User } from '@/services/api-schema.gen';
import { i18n } from '@/services/i18n';
import { runInBackground } from '@/services/logger';
import { queryClient } from '@/services/query-client';
import { createSerialExecutor } from '@/services/serial-executor';
import { hideToast, showToast } from '@/services/toast';
import type { AppDependencies } from '@/shell/dependencies';

import { installSessionInterceptors } from './services/session-interceptors';
import { emitSessionEnd } from './session-events';
import { discardToken, readSession, TOKEN_KEY, writeProfile } from './session-storage';
import { getAccountDirectory, getCurrentUser, useSessionStore, type ExpiredAccount } from './session-store';

// A sign-in must not interleave with the cleanup of the previous session.
const runExclusively = createSerialExecutor();

async function activateSession(dependencies: AppDependencies, session: Session, expiredAccount: ExpiredAccount | null) {
  await openRecords(dependencies, session, () => expireSession(dependencies, session.token));
  const { interruptedUserId, navigatorKey } = useSessionStore.getState();
  const isOtherUser = interruptedUserId !== null && interruptedUserId !== session.user.id;
  // The Retry of a toast can hold the previous user's input too.
  if (isOtherUser) hideToast();
  useSessionStore.setState({
    ...session,
    expiredAccount,
    interruptedUserId: null,
    navigatorKey: isOtherUser ? navigatorKey + 1 : navigatorKey,
  });
  dependencies.crashReporter.setUserId(session.user.id);
}

/** Removes the user from memory first, so that a failed storage call leaves nothing on screen. */
async function deactivateSession(dependencies: AppDependencies, expiredAccount: ExpiredAccount | null) {
  useSessionStore.setState({ user: null, token: null, expiredAccount });
  dependencies.crashReporter.setUserId(null);
  await closeRecords();
  try {
    await Promise.all([writeProfile({ user: null, expiredAccount }), discardToken(dependencies.secureStore)]);
  } finally {
    // The reset discards the responses that are in flight, and starts the revocation of the token.
    runInBackground('reset queries', queryClient.resetQueries());
  }
}

async function eraseAccountData({ files }: AppDependencies, userId: string) {
  await emitSessionEnd({ userId, shouldEraseData: true });
  await Promise.all([eraseQueue(userId), files.deleteDirectory(getAccountDirectory(userId))]);
}

/** Loads the saved session without a request, so the app opens signed in while it is offline. */
export function restoreSession(dependencies: AppDependencies): Promise<void> {
  installSessionInterceptors((token) => expireSession(dependencies, token));
  return runExclusively(async () => {
    const { user, token, expiredAccount } = await readSession(dependencies.secureStore);
    if (user && token) await activateSession(dependencies, { user, token }, expiredAccount);
    else useSessionStore.setState({ expiredAccount });
    await deleteAbandonedMedia();
  });
}

export function startSession(dependencies: AppDependencies, session: Session): Promise<void> {
  return runExclusively(async () => {
    const previousAccount = useSessionStore.getState().expiredAccount;
    const expiredAccount = previousAccount?.id === session.user.id ? null : previousAccount;
    // In this order, an interruption never pairs one user's profile with another user's token.
    await writeProfile({ user: null, expiredAccount: previousAccount });
    await dependencies.secureStore.setItem(TOKEN_KEY, session.token);
    await writeProfile({ user: session.user, expiredAccount });
    await activateSession(dependencies, session, expiredAccount);
    runInBackground('invalidate queries', queryClient.invalidateQueries());
  });
}

/** Stores a newer profile. A response that arrives after its user has left is ignored. */
export function updateSessionUser(user: User): Promise<void> {
  return runExclusively(async () => {
    if (getCurrentUser()?.id !== user.id) return;
    useSessionStore.setState({ user });
    await writeProfile({ user, expiredAccount: useSessionStore.getState().expiredAccount });
  });
}

/** Stores the profile that a write returned. A read of the profile that is in flight would bring the old one back. */
export async function storeWrittenUser(user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['profile'] });
  await updateSessionUser(user);
}

/** Returns to guest mode after a 401 for `token`, and keeps the account's edits. A replaced token is ignored. */
function expireSession(dependencies: AppDependencies, token: string): void {
  const expiry = runExclusively(async () => {
    const { user, token: currentToken } = useSessionStore.getState();
    if (!user || token !== currentToken) return;
    useSessionStore.setState({ interruptedUserId: user.id });
    showToast({ message: i18n.t('auth.expired.toast'), isError: true });
    try {
      await deactivateSession(dependencies, { id: user.id, email: user.email });
    } finally {
      await emitSessionEnd({ userId: user.id, shouldEraseData: false });
    }
  });
  runInBackground('expire session', expiry);
}

/** Erases the private data of `userId` from the phone, and ends its session if that is the current one. */
export function removeAccountFromPhone(dependencies: AppDependencies, userId: string): Promise<void> {
  return runExclusively(async () => {
    const { user, expiredAccount: previousAccount } = useSessionStore.getState();
    const expiredAccount = previousAccount?.id === userId ? null : previousAccount;
    try {
      if (user?.id === userId) {
        // The Retry of a toast would otherwise repeat this user's action in the next session.
        hideToast();
        await deactivateSession(dependencies, expiredAccount);
      } else {
        useSessionStore.setState({ expiredAccount, interruptedUserId: null });
        await writeProfile({ user, expiredAccount });
      }
    } finally {
      await eraseAccountData(dependencies, userId);
    }
  });
}
