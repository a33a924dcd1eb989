import { useNavigation } from '@react-navigation/native';
import FlagIcon from 'lucide-react-native/icons/flag';
import HexagonIcon from 'lucide-react-native/icons/hexagon';
import InboxIcon from 'lucide-react-native/icons/inbox';
import ScaleIcon from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useFormatter } from '@/hooks/use-formatter';

import { useIsReviewer } from '../hooks/use-is-reviewer';
import { useReviewSummary } from '../hooks/use-review-queries';

function CountBadge({ count = 0 }: { count?: number }) {
  const { formatNumber } = useFormatter();
  return count > 0 ? <Badge tone="accent" label={formatNumber(count)} /> : null;
}

function StaffRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useReviewSummary().data;
  return (
    <ListSection title={t('review.staff')}>
      <ListRow
        icon={InboxIcon}
        title={t('review.queue.title')}
        accessory={<CountBadge count={summary?.pendingSpotCount} />}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      <ListRow
        icon={FlagIcon}
        title={t('review.reports.title')}
        accessory={<CountBadge count={summary?.openReportCount} />}
        onPress={() => navigation.navigate('ReviewReports')}
      />
      <ListRow icon={HexagonIcon} title={t('review.zones.title')} onPress={() => navigation.navigate('ReviewZones')} />
      <ListRow icon={ScaleIcon} title={t('review.rules.title')} onPress={() => navigation.navigate('ReviewRules')} />
    </ListSection>
  );
}

/** The staff rows of the profile. It renders nothing, and sends no request, for other users. */
export function StaffSection() {
  return useIsReviewer() ? <StaffRows /> : null;
}
