import type { SecureStore } from '@/adapters/secure-store/secure-store';
import { hasErrorCode } from '@/services/api-error';
import { createSerialExecutor } from '@/services/serial-executor';

import { revokeToken } from './services/account.api';

export const UNREVOKED_TOKENS_KEY = 'hoverspot.unrevoked-tokens';

/** The secure store can refuse a value over 2 KB. */
const MAX_TOKEN_COUNT = 20;

const runExclusively = createSerialExecutor();

async function readTokens(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

function updateTokens(secureStore: SecureStore, update: (tokens: string[]) => string[]): Promise<void> {
  return runExclusively(async () => {
    const tokens = update(await readTokens(secureStore)).slice(-MAX_TOKEN_COUNT);
    if (tokens.length > 0) await secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
    else await secureStore.deleteItem(UNREVOKED_TOKENS_KEY);
  });
}

/** Keeps `token` in the secure store until the server has revoked it, because a sign-out also works offline. */
export function enqueueRevocation(secureStore: SecureStore, token: string): Promise<void> {
  return updateTokens(secureStore, (tokens) => [...tokens, token]);
}

/** Revokes the enqueued tokens. Rejects at the first failed request, and keeps the remaining tokens. */
export async function sendRevocations(secureStore: SecureStore): Promise<void> {
  for (const token of await readTokens(secureStore)) {
    try {
      await revokeToken(token);
    } catch (error) {
      // The server has already deleted this session.
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }
    await updateTokens(secureStore, (tokens) => tokens.filter((other) => other !== token));
  }
}
