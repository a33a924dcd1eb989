import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/services/dialog';

/**
 * Asks before a screen with unsaved input is removed, also by Android back and the iOS swipe.
 * Call the returned function after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldRemove =
      isRemovalAllowed.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldRemove) navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowed.current = true;
  };
}
