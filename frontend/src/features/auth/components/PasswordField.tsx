import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';

import { MIN_PASSWORD_LENGTH } from '../account-schemas';

type PasswordFieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, Values>> & {
  /** Makes the password manager suggest a password instead of filling one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({ isNew, ...props }: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      accessory={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          color="textMuted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
