import { useNavigation } from '@react-navigation/native';

import { displayNameSchema } from '@/features/auth/account-schemas';
import { useAccountForm } from '@/features/auth/hooks/use-account-form';
import { updateUser } from '@/features/auth/services/account.api';
import { storeWrittenUser } from '@/features/auth/session';
import { useCurrentUser } from '@/features/auth/session-store';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

export function useDisplayNameForm() {
  const navigation = useNavigation();
  const submission = useAccountForm({
    schema: displayNameSchema,
    defaultValues: { displayName: useCurrentUser()?.displayName ?? '' },
    onSubmit: saveDisplayName,
  });
  const allowRemoval = useDiscardGuard(submission.form.formState.isDirty);

  async function saveDisplayName({ displayName }: { displayName: string }): Promise<void> {
    await storeWrittenUser(await updateUser({ displayName }));
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  return submission;
}
