import FlagIcon from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useAgeText } from '@/features/legality/hooks/use-age-text';
import { ReportTargetRow } from '@/features/reports/components/ReportTargetRow';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { PagedList } from '../components/PagedList';
import { useOpenReports } from '../hooks/use-review-queries';

export function ReviewReportsScreen({ navigation }: RootScreenProps<'ReviewReports'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const getAgeText = useAgeText();
  return (
    <StackScreen title={t('review.reports.title')}>
      <PagedList
        query={useOpenReports()}
        renderCard={(report) => (
          <Card onPress={() => navigation.navigate('ReviewReport', { report })}>
            <ReportTargetRow report={report} subtitle={getAgeText(Date.parse(report.createdAt))} />
            <Text numberOfLines={3} style={tw`mx-3.5 mb-3.5`}>
              {report.text}
            </Text>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={FlagIcon}
            title={t('review.reports.emptyTitle')}
            message={t('review.reports.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
