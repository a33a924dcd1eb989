import { usePreferencesStore, type Preferences } from '@/services/preferences';

declare global {
  interface Window {
    setPreviewLanguage(language: Preferences['language']): void;
  }
}

/** Lets the screenshot script change the language on any screen. */
export function exposePreviewControls(): void {
  window.setPreviewLanguage = (language) => usePreferencesStore.setState({ language });
}
