import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@/features/auth/account-schemas';
import { AccountFormScreen } from '@/features/auth/components/AccountFormScreen';

import { useDisplayNameForm } from '../hooks/use-display-name-form';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const submission = useDisplayNameForm();
  return (
    <AccountFormScreen title={t('auth.displayName')} submission={submission} submitButton={{ label: t('common.save') }}>
      <FormTextField
        form={submission.form}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('profile.displayNameHint')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
