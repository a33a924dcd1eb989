import { useEffect } from 'react';

import { useSessionStore } from '@/features/auth/session-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsInForeground } from '@/hooks/use-is-in-foreground';
import { useIsOnline } from '@/hooks/use-is-online';

import { invalidateAllLiveData, invalidateEventData } from '../invalidation';
import { openLiveConnection } from '../live-connection';

/** The server does not replay the events that were sent while no socket was open, so each opening invalidates. */
const HANDLERS = { onOpen: invalidateAllLiveData, onEvent: invalidateEventData };

/** Holds the live connection while the app is online and in the foreground. It renders nothing. */
export function LiveUpdates() {
  const { apiUrl, createSocket } = useDependencies();
  const token = useSessionStore((session) => session.token);
  // The server reads the role once, when it receives the token.
  const role = useSessionStore((session) => session.user?.role);
  const isInForeground = useIsInForeground();
  const shouldConnect = useIsOnline() && isInForeground;

  useEffect(
    () => (shouldConnect ? openLiveConnection({ apiUrl, token, createSocket, ...HANDLERS }) : undefined),
    [shouldConnect, apiUrl, token, role, createSocket],
  );

  return null;
}
