import { useSessionStore } from '@/features/auth/session-store';

/** Decides what the app shows. The server checks the role again on each call. */
export function useIsReviewer(): boolean {
  return useSessionStore((session) => session.user?.role === 'reviewer');
}
