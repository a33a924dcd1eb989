import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runInBackground } from '@/services/logger';

import { discardStalePosition, refreshPosition, watchPosition } from '../device-position';
import { useLocationStore } from '../store';

/**
 * Asks for the position once, reads it again when the app returns to the foreground (the user may have changed the
 * settings), and follows it while `shouldWatch` is true.
 */
export function usePositionUpdates(shouldWatch: boolean): void {
  // Without a data connection the first fix can take minutes, so it is still awaited after the timeout.
  const canWatch = useLocationStore(({ status, position }) => position !== null || status === 'timedOut');

  useEffect(() => {
    void refreshPosition({ shouldPrompt: true });
    return focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      discardStalePosition();
      void refreshPosition({ shouldPrompt: false });
    });
  }, []);

  useEffect(() => {
    if (!shouldWatch || !canWatch) return;
    const subscription = watchPosition();
    runInBackground('watch position', subscription);
    return () =>
      runInBackground(
        'stop watching position',
        subscription.then((started) => started.remove()),
      );
  }, [shouldWatch, canWatch]);
}
