import { useEffect, useState } from 'react';

/** With a weak signal, stored data must not wait for the request's timeout. */
const SLOW_REQUEST_MS = 3_000;

/** True once `isPending` has lasted `thresholdMs`. */
export function useIsRequestSlow(isPending: boolean, thresholdMs = SLOW_REQUEST_MS): boolean {
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !isPending) setIsSlow(false);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setIsSlow(true), thresholdMs);
    return () => clearTimeout(timer);
  }, [isPending, thresholdMs]);
  return isPending && isSlow;
}
