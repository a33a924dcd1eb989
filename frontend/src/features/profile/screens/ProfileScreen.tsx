import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabScreen } from '@/components/TabScreen';
import { useCurrentUser } from '@/features/auth/session-store';
import { hasPlus } from '@/features/billing/plan';
import { OfflineBanner } from '@/features/offline/components/OfflineBanner';
import { retryPendingEdits } from '@/features/offline/queue-scheduler';
import { StaffSection } from '@/features/review/components/StaffSection';
import { queryClient } from '@/services/query-client';

import { AccountSection } from '../components/AccountSection';
import { FlyingSection } from '../components/FlyingSection';
import { GuestCard } from '../components/GuestCard';
import { SettingsSection } from '../components/SettingsSection';
import { UpgradeCard } from '../components/UpgradeCard';
import { UserCard } from '../components/UserCard';

const ACCOUNT_QUERY_PREFIXES = ['profile', 'records', 'review'];

function refreshAccount() {
  retryPendingEdits();
  return Promise.all(ACCOUNT_QUERY_PREFIXES.map((prefix) => queryClient.invalidateQueries({ queryKey: [prefix] })));
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <TabScreen title={t('common.tabs.profile')}>
      {/* The key scrolls back to the card at the top when the user changes. */}
      <ScreenScrollView key={user?.id} onRefresh={user ? refreshAccount : undefined}>
        <OfflineBanner />
        {user ? <UserCard user={user} /> : <GuestCard />}
        {user && !hasPlus(user) && <UpgradeCard />}
        <FlyingSection />
        <StaffSection />
        <SettingsSection />
        {user && <AccountSection />}
      </ScreenScrollView>
    </TabScreen>
  );
}
