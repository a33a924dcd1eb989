import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';

export function LicencesScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.licences')}>{null}</TabScreen>;
}
