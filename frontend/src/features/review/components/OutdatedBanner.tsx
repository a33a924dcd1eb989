import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function OutdatedBanner({
  subject,
  onShowLatest,
}: {
  subject: 'spot' | 'zone' | 'rule';
  onShowLatest: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={HistoryIcon}
      tone="restricted"
      message={t(`review.outdated.${subject}`)}
      action={{ label: t('review.outdated.showLatest'), onPress: onShowLatest }}
    />
  );
}
