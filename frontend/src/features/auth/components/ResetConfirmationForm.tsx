import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { showErrorToast, showToast } from '@/services/toast';

import { resetConfirmationSchema } from '../account-schemas';
import { useAccountForm } from '../hooks/use-account-form';
import { useSignInActions } from '../hooks/use-sign-in-actions';
import type { SignInStepProps } from '../sign-in-step';
import { AccountFormScreen } from './AccountFormScreen';
import { PasswordField } from './PasswordField';
import { SignInIntro } from './SignInIntro';

export function ResetConfirmationForm({ email, onChangeStep }: SignInStepProps) {
  const { t } = useTranslation();
  const { resetPassword, requestResetCode } = useSignInActions();
  const submission = useAccountForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => resetPassword({ ...values, email }),
    fieldRefusals: { invalid_reset_code: { name: 'code' } },
  });
  const { form, submit } = submission;
  const resend = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => showToast({ message: t('auth.reset.resent') }),
    onError: (error) => showErrorToast(error),
  });

  return (
    <AccountFormScreen
      title={t('auth.reset.title')}
      onDismiss={() => onChangeStep('resetRequest', email)}
      submission={submission}
      submitButton={{ label: t('auth.reset.submit') }}
    >
      <SignInIntro heading={t('auth.reset.codeHeading')} message={t('auth.reset.codeMessage', { email })} />
      <FormTextField
        form={form}
        name="code"
        nextName="password"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        form={form}
        name="password"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="plain"
        isCompact
        label={t('auth.reset.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </AccountFormScreen>
  );
}
