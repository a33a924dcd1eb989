import { useEffect } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import { useIsInForeground } from '@/hooks/use-is-in-foreground';

/** Keeps the display bright and awake while the caller is mounted and the app is in the foreground. */
export function usePresentationMode(): void {
  const { display } = useDependencies();
  const isInForeground = useIsInForeground();
  useEffect(() => (isInForeground ? display.startPresentation() : undefined), [display, isInForeground]);
}
