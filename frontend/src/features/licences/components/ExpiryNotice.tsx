import BellIcon from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useHasPlus } from '@/features/billing/plan';
import type { Licence } from '@/services/api-schema.gen';

import { getLicenceStatus, isLicenceRenewed } from '../licence-validity';

/** Reminds a Plus user of the licences whose notification time has passed. */
export function ExpiryNotice({ licences, today }: { licences: Licence[]; today: string }) {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const count = licences.filter(
    (licence) => getLicenceStatus(licence, today) === 'expiring' && !isLicenceRenewed(licence, licences),
  ).length;
  if (!hasPlus || count === 0) return null;
  return <Banner icon={BellIcon} tone="restricted" message={t('licences.reminders.notice', { count })} />;
}
