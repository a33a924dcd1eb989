import { StackActions, useNavigation } from '@react-navigation/native';

import { useDiscardGuard } from '@/hooks/use-discard-guard';

/** Guards the screen while it `hasUnsavedInput`. The returned function closes `screenCount` screens without asking. */
export function useCloseEditor(hasUnsavedInput: boolean): (screenCount?: number) => void {
  const navigation = useNavigation();
  const allowRemoval = useDiscardGuard(hasUnsavedInput);
  return function closeEditor(screenCount = 1) {
    allowRemoval();
    navigation.dispatch(StackActions.pop(screenCount));
  };
}
