import { useTranslation } from 'react-i18next';

import { resetRequestSchema } from '../account-schemas';
import { useAccountForm } from '../hooks/use-account-form';
import { useSignInActions } from '../hooks/use-sign-in-actions';
import type { SignInStepProps } from '../sign-in-step';
import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { SignInIntro } from './SignInIntro';

export function ResetRequestForm({ email, onChangeStep }: SignInStepProps) {
  const { t } = useTranslation();
  const { requestResetCode } = useSignInActions();
  const submission = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await requestResetCode(values.email);
      onChangeStep('resetConfirmation', values.email);
    },
  });
  const { form, submit } = submission;

  return (
    <AccountFormScreen
      title={t('auth.reset.title')}
      onDismiss={() => onChangeStep('signIn', form.getValues('email'))}
      submission={submission}
      submitButton={{ label: t('auth.reset.sendCode') }}
    >
      <SignInIntro heading={t('auth.reset.requestHeading')} message={t('auth.reset.requestMessage')} />
      <EmailField form={form} name="email" returnKeyType="send" onSubmitEditing={submit} />
    </AccountFormScreen>
  );
}
