import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/features/auth/account-schemas';
import { AccountFormScreen } from '@/features/auth/components/AccountFormScreen';
import { useAccountForm } from '@/features/auth/hooks/use-account-form';
import { updateUser } from '@/features/auth/services/account.api';
import { storeWrittenUser } from '@/features/auth/session';
import { useCurrentUser } from '@/features/auth/session-store';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { RootScreenProps } from '@/navigation/route-params';

export function DisplayNameScreen({ navigation }: RootScreenProps<'DisplayName'>) {
  const { t } = useTranslation();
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

  return (
    <AccountFormScreen title={t('auth.displayName')} submission={submission} submitButton={{ label: t('common.save') }}>
      <FormTextField
        form={submission.form}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('profile.displayNameHint')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
