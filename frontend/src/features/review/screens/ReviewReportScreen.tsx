import CheckIcon from 'lucide-react-native/icons/check';
import PenToolIcon from 'lucide-react-native/icons/pen-tool';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { ReportTargetRow } from '@/features/reports/components/ReportTargetRow';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { OfflineNote } from '../components/OfflineNote';
import { PointContext } from '../components/PointContext';
import { useResolveReport } from '../hooks/use-resolve-report';

export function ReviewReportScreen({ route, navigation }: RootScreenProps<'ReviewReport'>) {
  const { report } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const resolution = useResolveReport(() => navigation.goBack());
  const { spotId, lat, lng } = report;
  const footer = (
    <>
      <OfflineNote />
      <Button
        icon={CheckIcon}
        label={t('review.reports.resolve')}
        isLoading={resolution.isSending}
        onPress={() => resolution.sendInput(report.id)}
      />
    </>
  );
  return (
    <StackScreen title={t('review.reports.detailTitle')} footer={footer}>
      <ScreenScrollView>
        <ListSection>
          <ReportTargetRow
            report={report}
            subtitle={formatDateTime(report.createdAt)}
            onPress={spotId ? () => navigation.navigate('SpotDetail', { spotId }) : undefined}
          />
          <Text selectable style={tw`p-3.5`}>
            {report.text}
          </Text>
        </ListSection>
        <PointContext point={{ lat, lng }} />
        <Button
          variant="secondary"
          icon={PenToolIcon}
          label={t('review.reports.drawZone')}
          onPress={() => navigation.navigate('ZoneEditor', { point: { lat, lng } })}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
