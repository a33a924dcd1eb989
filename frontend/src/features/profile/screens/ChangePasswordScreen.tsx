import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { passwordChangeSchema } from '@/features/auth/account-schemas';
import { AccountFormScreen } from '@/features/auth/components/AccountFormScreen';
import { PasswordField } from '@/features/auth/components/PasswordField';
import { useAccountForm } from '@/features/auth/hooks/use-account-form';
import { changePassword } from '@/features/auth/services/account.api';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { RootScreenProps } from '@/navigation/route-params';
import type { PasswordChange } from '@/services/api-schema.gen';
import { showToast } from '@/services/toast';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const submission = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: savePassword,
    fieldRefusals: { invalid_credentials: { name: 'currentPassword', messageKey: 'auth.errors.wrongPassword' } },
  });
  const { form, submit } = submission;
  const allowRemoval = useDiscardGuard(form.formState.isDirty);

  async function savePassword(change: PasswordChange): Promise<void> {
    await changePassword(change);
    showToast({ message: t('profile.password.changed') });
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AccountFormScreen
      title={t('profile.password.title')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <Text color="textMuted">{t('profile.password.message')}</Text>
      <PasswordField form={form} name="currentPassword" nextName="newPassword" label={t('profile.password.current')} />
      <PasswordField
        isNew
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </AccountFormScreen>
  );
}
