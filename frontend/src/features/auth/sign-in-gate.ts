import { openUntilClosed } from '@/navigation/open-until-closed';
import { runInBackground } from '@/services/logger';

import { getCurrentUser } from './session-store';

async function runWhenSignedIn(action: () => unknown): Promise<void> {
  const isSignedIn = getCurrentUser() !== null || ((await openUntilClosed('SignIn')) && getCurrentUser() !== null);
  if (isSignedIn) await action();
}

/** Runs `action` at once for a signed-in user. A guest sees the sign-in screen first, and closing it drops the action. */
export function requireSignIn(action: () => unknown): void {
  runInBackground('run action after sign-in', runWhenSignedIn(action));
}
