import { create } from 'zustand';

import type { User } from '@/services/api-schema.gen';

export type ExpiredAccount = Pick<User, 'id' | 'email'>;

interface SessionState {
  user: User | null;
  token: string | null;
  /** The account whose token the server refused. Its edits stay on the phone until it signs in again. */
  expiredAccount: ExpiredAccount | null;
}

export const useSessionStore = create<SessionState>()(() => ({ user: null, token: null, expiredAccount: null }));

export function useCurrentUser(): User | null {
  return useSessionStore((session) => session.user);
}

export function getCurrentUser(): User | null {
  return useSessionStore.getState().user;
}

export function buildAuthorizationHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the directory of the private files of `userId`. Sign-out erases it, and an expired session keeps it. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}
