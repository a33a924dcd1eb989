import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';

export function FleetScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.fleet')}>{null}</TabScreen>;
}
