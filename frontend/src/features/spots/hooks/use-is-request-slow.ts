import { useEffect, useState } from 'react';

const SLOW_REQUEST_MS = 3_000;

/** True once `isPending` has lasted 3 s. With a weak signal, stored data must not wait for the request's timeout. */
export function useIsRequestSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);
  return isPending && isSlow;
}
