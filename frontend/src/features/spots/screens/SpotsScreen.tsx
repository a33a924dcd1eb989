import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';

export function SpotsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.spots')}>{null}</TabScreen>;
}
