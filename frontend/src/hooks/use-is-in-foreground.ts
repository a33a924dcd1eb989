import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);
const getIsInForeground = () => focusManager.isFocused();

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribe, getIsInForeground);
}
