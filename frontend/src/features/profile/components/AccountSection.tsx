import { useNavigation } from '@react-navigation/native';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import KeyIcon from 'lucide-react-native/icons/key-round';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import UserPenIcon from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useSubscriptionStatus } from '@/features/billing/hooks/use-subscription-status';
import { useTheme } from '@/hooks/use-theme';

import { useAccountRemoval } from '../hooks/use-account-removal';
import { useDataExport } from '../hooks/use-data-export';

export function AccountSection() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscriptionStatus = useSubscriptionStatus();
  const { confirmSignOut } = useAccountRemoval();
  const { startExport, isExporting } = useDataExport();

  return (
    <>
      <ListSection title={t('profile.sections.account')}>
        <ListRow
          icon={SparklesIcon}
          title={t('profile.subscription')}
          subtitle={subscriptionStatus}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow icon={UserPenIcon} title={t('auth.displayName')} onPress={() => navigation.navigate('DisplayName')} />
        <ListRow
          icon={KeyIcon}
          title={t('profile.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={FileDownIcon}
          title={t('profile.export')}
          subtitle={t('profile.exportHint')}
          accessory={isExporting && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
          trailingIcon={null}
          disabled={isExporting}
          onPress={startExport}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon={LogOutIcon}
          tone="unknown"
          title={t('profile.signOut.action')}
          trailingIcon={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon={TrashIcon}
          tone="prohibited"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
    </>
  );
}
