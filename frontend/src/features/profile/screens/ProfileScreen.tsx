import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';

export function ProfileScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.profile')}>{null}</TabScreen>;
}
