import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);
const getIsInForeground = () => focusManager.isFocused();

/** Keeps the display bright and awake while the caller is mounted and the app is in the foreground. */
export function usePresentationMode(): void {
  const { display } = useDependencies();
  const isInForeground = useSyncExternalStore(subscribe, getIsInForeground);
  useEffect(() => (isInForeground ? display.startPresentation() : undefined), [display, isInForeground]);
}
