import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { accountDeletionSchema } from '@/features/auth/account-schemas';
import { AccountFormScreen } from '@/features/auth/components/AccountFormScreen';
import { PasswordField } from '@/features/auth/components/PasswordField';
import { useAccountForm } from '@/features/auth/hooks/use-account-form';
import { useHasPlus } from '@/features/billing/plan';
import type { RootScreenProps } from '@/navigation/route-params';
import { showToast } from '@/services/toast';

import { useAccountRemoval } from '../hooks/use-account-removal';

function DeletionConsequences() {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const getTexts = (name: 'deleted' | 'kept' | 'subscription') => ({
    title: t(`profile.deletion.${name}`),
    subtitle: t(`profile.deletion.${name}Hint`),
  });
  return (
    <ListSection>
      <ListRow icon={TrashIcon} tone="prohibited" {...getTexts('deleted')} />
      <ListRow icon={MapPinIcon} tone="unknown" {...getTexts('kept')} />
      {hasPlus && <ListRow icon={SparklesIcon} tone="restricted" {...getTexts('subscription')} />}
    </ListSection>
  );
}

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { deleteCurrentAccount } = useAccountRemoval();
  const submission = useAccountForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '', word: '' },
    fieldRefusals: { invalid_credentials: { name: 'password', messageKey: 'auth.errors.wrongPassword' } },
    async onSubmit({ password }) {
      await deleteCurrentAccount(password);
      showToast({ message: t('profile.deletion.done') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { form } = submission;
  const isConfirmed = accountDeletionSchema.safeParse(useWatch({ control: form.control })).success;

  return (
    <AccountFormScreen
      title={t('profile.deletion.title')}
      submission={submission}
      submitButton={{ label: t('profile.deletion.submit'), variant: 'destructive', disabled: !isConfirmed }}
    >
      <Text role="heading" variant="title">
        {t('profile.deletion.heading')}
      </Text>
      <DeletionConsequences />
      <PasswordField form={form} name="password" nextName="word" label={t('auth.password')} />
      <FormTextField
        form={form}
        name="word"
        label={t('profile.deletion.wordLabel', { word: t('profile.deletion.word') })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </AccountFormScreen>
  );
}
