export type SignInStep = 'signIn' | 'signUp' | 'resetRequest' | 'resetConfirmation';

export interface SignInStepProps {
  /** The address that was typed in the previous step. */
  email: string;
  onChangeStep: (step: SignInStep, email: string) => void;
}
