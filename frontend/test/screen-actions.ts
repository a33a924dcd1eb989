import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';

import { settleTimers } from './render-app';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Fires `eventName` on `element`, and lets the validation and the requests that it starts settle. */
export async function emitEvent(element: Parameters<typeof fireEvent>[0], eventName: string, data?: unknown) {
  await act(async () => void fireEvent(element, eventName, data));
}

export function typeText(label: string, text: string): Promise<void> {
  return emitEvent(screen.getByLabelText(label), 'changeText', text);
}

/** Waits until every screen above the tabs has closed. */
export async function waitUntilClosed(): Promise<void> {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Map'));
  await settleTimers();
}
