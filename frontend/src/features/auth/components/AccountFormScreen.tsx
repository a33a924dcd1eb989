import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';

interface AccountFormScreenProps extends Omit<ComponentProps<typeof StackScreen>, 'footer' | 'action'> {
  /** The result of `useAccountForm`. */
  submission: { submit: () => void; isSubmitting: boolean; formError?: string };
  submitButton: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'disabled'>;
}

/** The frame of an account form. The failure is in the footer, so it is visible while the keyboard is open. */
export function AccountFormScreen({ submission, submitButton, children, ...screenProps }: AccountFormScreenProps) {
  const { submit, isSubmitting, formError } = submission;
  const footer = (
    <>
      {formError ? <Banner icon={CircleAlertIcon} tone="prohibited" message={formError} /> : null}
      <Button {...submitButton} isLoading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <StackScreen {...screenProps} footer={footer}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </StackScreen>
  );
}
