import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';

export function MapScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.map')}>{null}</TabScreen>;
}
