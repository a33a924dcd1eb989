import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FlagIcon from 'lucide-react-native/icons/flag';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import { RecordList } from '@/features/offline/components/RecordList';
import { SyncBadge } from '@/features/offline/components/SyncBadge';
import { useRecords } from '@/features/offline/hooks/use-records';
import { confirmRemoval } from '@/features/submissions/confirm-removal';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { ReportTargetRow } from './ReportTargetRow';

function ReportStatusBadge({ entry }: { entry: RecordEntry<'reports'> }) {
  const { t } = useTranslation();
  if (entry.syncState !== 'synced') return <SyncBadge entry={entry} />;
  if (entry.record.resolvedAt) return <Badge tone="accent" icon={CircleCheckIcon} label={t('reports.resolved')} />;
  return <Badge tone="unknown" icon={HourglassIcon} label={t('reports.open')} />;
}

function OwnReportCard({ entry }: { entry: RecordEntry<'reports'> }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const report = entry.record;
  const withdrawReport = () =>
    confirmRemoval('reports', entry.id, {
      title: t('reports.withdraw.title'),
      message: t('reports.withdraw.message'),
      confirmLabel: t('reports.withdraw.confirm'),
    });
  const withdrawButton = !report.resolvedAt && (
    <IconButton icon={TrashIcon} color="prohibited" label={t('reports.withdraw.label')} onPress={withdrawReport} />
  );
  return (
    <Card>
      <ReportTargetRow report={report} subtitle={formatDate(report.createdAt)} accessory={withdrawButton} />
      <View style={tw`gap-2 px-3.5 pb-3.5`}>
        <Text>{report.text}</Text>
        <ReportStatusBadge entry={entry} />
      </View>
    </Card>
  );
}

export function OwnReportList() {
  const { t } = useTranslation();
  return (
    <RecordList
      records={useRecords('reports')}
      renderEntry={(entry) => <OwnReportCard entry={entry} />}
      emptyState={<EmptyState icon={FlagIcon} title={t('reports.empty.title')} message={t('reports.empty.message')} />}
    />
  );
}
