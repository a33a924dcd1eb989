import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { passwordChangeSchema } from '@/features/auth/account-schemas';
import { useAccountForm } from '@/features/auth/hooks/use-account-form';
import { changePassword } from '@/features/auth/services/account.api';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { PasswordChange } from '@/services/api-schema.gen';
import { showToast } from '@/services/toast';

export function usePasswordForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submission = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: savePassword,
    fieldRefusals: { invalid_credentials: { name: 'currentPassword', messageKey: 'auth.errors.wrongPassword' } },
  });
  const allowRemoval = useDiscardGuard(submission.form.formState.isDirty);

  async function savePassword(change: PasswordChange): Promise<void> {
    await changePassword(change);
    showToast({ message: t('profile.password.changed') });
    allowRemoval();
    if (navigation.isFocused()) navigation.goBack();
  }

  return submission;
}
