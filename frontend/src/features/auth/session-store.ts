import { create } from 'zustand';

import type { User } from '@/services/api-schema.gen';

export type ExpiredAccount = Pick<User, 'id' | 'email'>;

interface SessionState {
  user: User | null;
  token: string | null;
  /** The account whose token the server refused. Its edits stay on the phone until it signs in again. */
  expiredAccount: ExpiredAccount | null;
  /** The user whose session expired while the app was running. Open forms can still hold that user's input. */
  interruptedUserId: string | null;
  /** Increases when another user signs in after such an expiry, which discards every open screen. */
  navigatorKey: number;
}

export const useSessionStore = create<SessionState>()(() => ({
  user: null,
  token: null,
  expiredAccount: null,
  interruptedUserId: null,
  navigatorKey: 0,
}));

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
