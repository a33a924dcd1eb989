import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { Text } from '@/components/Text';
import { useSessionStore } from '@/features/auth/session-store';
import { useTheme } from '@/hooks/use-theme';

import { useAccountRemoval } from '../hooks/use-account-removal';

/** Invites a guest to sign in, or a user whose session has expired to sign in again. */
export function GuestCard() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiredAccount = useSessionStore((session) => session.expiredAccount);
  const { confirmExpiredAccountRemoval } = useAccountRemoval();
  const secondaryAction = expiredAccount
    ? { label: t('auth.expired.remove'), onPress: () => confirmExpiredAccountRemoval(expiredAccount.id) }
    : { label: t('auth.createAccount'), onPress: () => navigation.navigate('SignIn', { step: 'signUp' }) };

  return (
    <Card>
      <View style={tw`h-36`}>
        <SpotIllustration kind="lake" seed="sign-in-11" />
      </View>
      <View style={tw`gap-1 p-4`}>
        <Text role="heading" variant="heading">
          {t(expiredAccount ? 'auth.expired.title' : 'profile.guestTitle')}
        </Text>
        <Text color="textMuted">
          {expiredAccount ? t('auth.expired.message', { email: expiredAccount.email }) : t('profile.guestMessage')}
        </Text>
        <View style={tw`mt-3 flex-row flex-wrap gap-2`}>
          <Button isCompact label={t('auth.signIn')} style={tw`grow`} onPress={() => navigation.navigate('SignIn')} />
          <Button isCompact variant="secondary" style={tw`grow`} {...secondaryAction} />
        </View>
      </View>
    </Card>
  );
}
