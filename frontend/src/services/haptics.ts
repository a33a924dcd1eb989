import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import { runInBackground } from './logger';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playOutcomeHaptic(outcome: keyof typeof FEEDBACK_TYPES): void {
  runInBackground('play outcome haptic', notificationAsync(FEEDBACK_TYPES[outcome]));
}

export function playSelectionHaptic(): void {
  runInBackground('play selection haptic', selectionAsync());
}
