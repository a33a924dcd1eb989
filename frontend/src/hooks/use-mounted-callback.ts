import { useEffect, useRef } from 'react';

/** Returns a function that calls the `callback` of the latest render, and does nothing after the unmount. */
export function useMountedCallback<Input>(callback: (input: Input) => void): (input: Input) => void {
  const callbackRef = useRef<typeof callback | null>(null);
  useEffect(() => {
    callbackRef.current = callback;
    return () => {
      callbackRef.current = null;
    };
  });
  return (input) => callbackRef.current?.(input);
}
