import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import type { RootParamList } from '@/navigation/route-params';
import { navigationRef } from '@/navigation/stack';
import { App } from '@/shell/App';
import type { AppDependencies } from '@/shell/dependencies';

import { createTestDependencies } from './test-dependencies';

/** The tab navigator and FlashList set state on short timers after each change, which must fire inside `act`. */
export async function settleTimers() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** Starts the whole app and returns its dependencies. */
export async function renderApp(overrides: Partial<AppDependencies> = {}): Promise<AppDependencies> {
  const dependencies = createTestDependencies(overrides);
  render(<App dependencies={dependencies} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 10_000 });
  await settleTimers();
  return dependencies;
}

export async function openScreen<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]) {
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await settleTimers();
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}
