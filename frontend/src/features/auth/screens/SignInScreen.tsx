import { useState } from 'react';

import { useAndroidBack } from '@/hooks/use-android-back';
import type { RootScreenProps } from '@/navigation/route-params';

import { ResetConfirmationForm } from '../components/ResetConfirmationForm';
import { ResetRequestForm } from '../components/ResetRequestForm';
import { SignInForm } from '../components/SignInForm';
import { SignUpForm } from '../components/SignUpForm';
import { useSessionStore } from '../session-store';
import type { SignInStep } from '../sign-in-step';

const STEP_FORMS = {
  signIn: SignInForm,
  signUp: SignUpForm,
  resetRequest: ResetRequestForm,
  resetConfirmation: ResetConfirmationForm,
};

/** Holds every step in one route, because the sign-in gate resumes its action when this route closes. */
export function SignInScreen({ route }: RootScreenProps<'SignIn'>) {
  const firstStep = route.params?.step ?? 'signIn';
  const [step, setStep] = useState<SignInStep>(firstStep);
  const [email, setEmail] = useState(() => useSessionStore.getState().expiredAccount?.email ?? '');

  useAndroidBack(step !== firstStep, () => setStep(step === 'resetConfirmation' ? 'resetRequest' : firstStep));

  function changeStep(nextStep: SignInStep, typedEmail: string) {
    setStep(nextStep);
    setEmail(typedEmail);
  }

  const StepForm = STEP_FORMS[step];
  return <StepForm email={email} onChangeStep={changeStep} />;
}
