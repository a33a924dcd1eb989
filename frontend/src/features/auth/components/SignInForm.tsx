import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useTheme } from '@/hooks/use-theme';

import { signInSchema } from '../account-schemas';
import { useAccountForm } from '../hooks/use-account-form';
import { useSignInActions } from '../hooks/use-sign-in-actions';
import type { SignInStep, SignInStepProps } from '../sign-in-step';
import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SignInIntro } from './SignInIntro';

export function SignInForm({ email, onChangeStep }: SignInStepProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { signIn } = useSignInActions();
  const submission = useAccountForm({ schema: signInSchema, defaultValues: { email, password: '' }, onSubmit: signIn });
  const { form, submit } = submission;
  const changeStep = (step: SignInStep) => onChangeStep(step, form.getValues('email'));

  return (
    <AccountFormScreen
      title={t('auth.signIn')}
      dismissal="close"
      submission={submission}
      submitButton={{ label: t('auth.signIn') }}
    >
      <SignInIntro heading={t('auth.signInHeading')} message={t('auth.signInMessage')} />
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <View style={tw`-mx-4 -mt-2 flex-row flex-wrap justify-between`}>
        <Button variant="plain" isCompact label={t('auth.createAccount')} onPress={() => changeStep('signUp')} />
        <Button variant="plain" isCompact label={t('auth.forgotPassword')} onPress={() => changeStep('resetRequest')} />
      </View>
    </AccountFormScreen>
  );
}
