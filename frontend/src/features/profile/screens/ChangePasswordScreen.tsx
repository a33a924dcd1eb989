import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { AccountFormScreen } from '@/features/auth/components/AccountFormScreen';
import { PasswordField } from '@/features/auth/components/PasswordField';

import { usePasswordForm } from '../hooks/use-password-form';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const submission = usePasswordForm();
  const { form, submit } = submission;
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
