import { logError } from '@/services/logger';

export interface SessionEnd {
  userId: string;
  /** False when the session expired, because the same user can sign in again and continue. */
  shouldEraseData: boolean;
}

type SessionEndListener = (sessionEnd: SessionEnd) => unknown;

const listeners = new Set<SessionEndListener>();

/** Registers a function that clears a feature's private data. Returns the function that unregisters it. */
export function onSessionEnd(listener: SessionEndListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Runs every listener, also when one of them fails. */
export async function emitSessionEnd(sessionEnd: SessionEnd): Promise<void> {
  const results = await Promise.allSettled([...listeners].map(async (listener) => listener(sessionEnd)));
  for (const result of results) {
    if (result.status === 'rejected') logError('clear private data', result.reason);
  }
}
