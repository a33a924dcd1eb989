import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getServerTimeMs, useServerClockStore } from '@/services/server-clock';

import { floorToMinute, MINUTE_MS } from '../time-units';

const getCurrentMinuteMs = () => floorToMinute(getServerTimeMs());

function subscribe(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function notifyAndSchedule() {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndSchedule, MINUTE_MS - (getServerTimeMs() % MINUTE_MS));
  }
  notifyAndSchedule();
  const unsubscribeFromFocus = focusManager.subscribe(notifyAndSchedule);
  const unsubscribeFromOffset = useServerClockStore.subscribe(notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
    unsubscribeFromOffset();
  };
}

/** Returns the start of the current minute on the server clock. It updates each minute and on foreground. */
export function useCurrentTimeMs(): number {
  return useSyncExternalStore(subscribe, getCurrentMinuteMs);
}

/** Returns `plannedAtMs` while it is in the future, else now. The server omits expired zones, so no past time is valid. */
export function useEvaluationTimeMs(plannedAtMs?: number | null): number {
  return Math.max(useCurrentTimeMs(), plannedAtMs ?? 0);
}
