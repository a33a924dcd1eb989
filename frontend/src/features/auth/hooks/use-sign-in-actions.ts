import { useNavigation } from '@react-navigation/native';

import { useDependencies } from '@/hooks/use-dependencies';
import type { LogInRequest, PasswordResetConfirmation, Session, SignUpRequest } from '@/services/api-schema.gen';
import { getLanguage } from '@/services/i18n';

import { confirmPasswordReset, logIn, requestPasswordReset, signUp } from '../services/account.api';
import { startSession } from '../session';
import { useSessionStore } from '../session-store';
import { enqueueRevocation } from '../token-revocation';

/** The calls of the sign-in screen. Each one that starts a session closes the screen, which resumes the gated action. */
export function useSignInActions() {
  const dependencies = useDependencies();
  const navigation = useNavigation();

  async function completeSignIn(response: Promise<Session>): Promise<void> {
    const session = await response;
    // The user closed the screen during the request, and may have signed in to another account since.
    if (!navigation.isFocused()) return enqueueRevocation(dependencies.secureStore, session.token);
    const { navigatorKey } = useSessionStore.getState();
    await startSession(dependencies, session);
    // When the navigator is replaced, the previous user's pending action must not resume.
    const isSameNavigator = useSessionStore.getState().navigatorKey === navigatorKey;
    if (isSameNavigator && navigation.isFocused()) navigation.goBack();
  }

  return {
    signIn: (request: LogInRequest) => completeSignIn(logIn(request)),
    createAccount: (request: SignUpRequest) => completeSignIn(signUp({ ...request, language: getLanguage() })),
    resetPassword: (request: PasswordResetConfirmation) => completeSignIn(confirmPasswordReset(request)),
    requestResetCode: (email: string) => requestPasswordReset({ email }),
  };
}
