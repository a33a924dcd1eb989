import { useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import { SyncBadge } from '@/features/offline/components/SyncBadge';
import { useUploadProgress } from '@/features/offline/hooks/use-upload-progress';
import { SpotThumbnail } from '@/features/spots/components/SpotThumbnail';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { confirmRemoval } from '../confirm-removal';
import { openEditSpot } from '../open-spot-form';
import { SpotStatusBadge } from './SpotStatusBadge';

function SubmissionSummary({ entry }: { entry: RecordEntry<'spots'> }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const spot = entry.record;
  const openSpot = () =>
    entry.syncState === 'synced' ? navigation.navigate('SpotDetail', { spotId: spot.id }) : openEditSpot(spot.id);
  return (
    <Touchable onPress={openSpot} style={tw`flex-row items-center gap-3`}>
      <SpotThumbnail spot={spot} />
      <View style={tw`flex-1 gap-1`}>
        <Text variant="heading" numberOfLines={2}>
          {spot.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('submissions.submittedOn', { date: formatDate(spot.submittedAt) })}
        </Text>
        {entry.syncState === 'synced' ? <SpotStatusBadge status={spot.status} /> : <SyncBadge entry={entry} />}
      </View>
    </Touchable>
  );
}

function SubmissionActions({ spot: { id, name, status } }: { spot: Spot }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const deleteSpot = () =>
    confirmRemoval('spots', id, {
      title: t('submissions.delete.title', { name }),
      message: t('submissions.delete.message'),
      confirmLabel: t('common.delete'),
    });
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Button
        isCompact
        variant="secondary"
        icon={PencilIcon}
        label={t(status === 'rejected' ? 'submissions.resubmit' : 'common.edit')}
        onPress={() => openEditSpot(id)}
        style={tw`flex-1`}
      />
      {status !== 'approved' && (
        <IconButton
          icon={TrashIcon}
          color="prohibited"
          label={t('submissions.delete.label', { name })}
          onPress={deleteSpot}
        />
      )}
    </View>
  );
}

export function SubmissionCard({ entry }: { entry: RecordEntry<'spots'> }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const uploadFraction = useUploadProgress(entry.id);
  const { rejectReason } = entry.record;
  return (
    <Card testID="submission" style={tw`gap-2.5 p-2.5`}>
      <SubmissionSummary entry={entry} />
      {uploadFraction !== null && <ProgressBar fraction={uploadFraction} label={t('submissions.uploadProgress')} />}
      {rejectReason ? (
        <View style={tw`rounded-field bg-prohibited/8 px-3 py-2.5`}>
          <Text variant="label">{t('submissions.rejectReason')}</Text>
          <Text variant="secondary">{rejectReason}</Text>
        </View>
      ) : null}
      <SubmissionActions spot={entry.record} />
    </Card>
  );
}
