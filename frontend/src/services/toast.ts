import { create } from 'zustand';

import { getErrorMessage } from './error-message';
import { i18n } from './i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  const action = onRetry && { label: i18n.t('common.retry'), onPress: onRetry };
  showToast({ message: getErrorMessage(error), isError: true, action });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
