import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useSessionStore } from '@/features/auth/session-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsOnline } from '@/hooks/use-is-online';

import { invalidateAllLiveData, invalidateEventData } from '../invalidation';
import { openLiveConnection } from '../live-connection';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);
const getIsFocused = () => focusManager.isFocused();

/** Holds the live connection while the app is online and in the foreground. It renders nothing. */
export function LiveUpdates() {
  const { apiUrl, createSocket } = useDependencies();
  const token = useSessionStore((session) => session.token);
  // The server reads the role once, when it receives the token.
  const role = useSessionStore((session) => session.user?.role);
  const isFocused = useSyncExternalStore(subscribeToFocus, getIsFocused);
  const shouldConnect = useIsOnline() && isFocused;
  const wasPaused = useRef(false);

  useEffect(() => {
    if (!shouldConnect) {
      wasPaused.current = true;
      return;
    }
    function handleOpen(isRetry: boolean) {
      // The server does not replay the events that were sent while no socket was open.
      if (isRetry || wasPaused.current) invalidateAllLiveData();
      wasPaused.current = false;
    }
    return openLiveConnection({ apiUrl, token, createSocket, onOpen: handleOpen, onEvent: invalidateEventData });
  }, [shouldConnect, apiUrl, token, role, createSocket]);

  return null;
}
