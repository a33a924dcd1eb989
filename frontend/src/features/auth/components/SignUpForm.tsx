import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';

import { signUpSchema } from '../account-schemas';
import { useAccountForm } from '../hooks/use-account-form';
import { useSignInActions } from '../hooks/use-sign-in-actions';
import type { SignInStepProps } from '../sign-in-step';
import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SignInIntro } from './SignInIntro';

export function SignUpForm({ email, onChangeStep }: SignInStepProps) {
  const { t } = useTranslation();
  const { createAccount } = useSignInActions();
  const submission = useAccountForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email, password: '' },
    onSubmit: createAccount,
    fieldRefusals: { email_taken: { name: 'email' } },
  });
  const { form, submit } = submission;

  return (
    <AccountFormScreen
      title={t('auth.createAccount')}
      dismissal="close"
      submission={submission}
      submitButton={{ label: t('auth.createAccount') }}
    >
      <SignInIntro heading={t('auth.signUpHeading')} message={t('auth.signUpMessage')} />
      <FormTextField
        form={form}
        name="displayName"
        nextName="email"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        isNew
        form={form}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="plain"
        isCompact
        label={t('auth.haveAccount')}
        onPress={() => onChangeStep('signIn', form.getValues('email'))}
      />
    </AccountFormScreen>
  );
}
