import { useNavigation } from '@react-navigation/native';
import MapPinPlusIcon from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useSessionStore } from '@/features/auth/session-store';

/** Replaces a submission screen for a guest, and when the session expires while it is open. */
export function SignInPrompt({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSessionExpired = useSessionStore((session) => session.expiredAccount !== null);
  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        <EmptyState
          icon={MapPinPlusIcon}
          title={t('submissions.signedOut.title')}
          message={t(hasSessionExpired ? 'submissions.signedOut.expired' : 'submissions.signedOut.message')}
        >
          <Button label={t('submissions.signedOut.action')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </ScreenScrollView>
    </StackScreen>
  );
}
