import { useNavigation } from '@react-navigation/native';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useSessionStore } from '../session-store';

/** Tells a user whose session has expired why a private list is empty. */
export function ExpiredSessionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSessionStore(({ user, expiredAccount }) => user === null && expiredAccount !== null);
  if (!hasExpired) return null;
  return (
    <Banner
      icon={LogOutIcon}
      tone="restricted"
      message={t('auth.expired.banner')}
      action={{ label: t('auth.expired.signInAgain'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
