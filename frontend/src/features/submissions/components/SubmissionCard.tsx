import { useNavigation } from '@react-navigation/native';
import FilePenIcon from 'lucide-react-native/icons/file-pen';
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
import { runInBackground } from '@/services/logger';

import { confirmRemoval } from '../confirm-removal';
import { useSpotDraft } from '../hooks/use-spot-draft';
import { openEditSpot } from '../open-spot-form';
import { hasDraftChanges } from '../spot-draft';
import { getSpotValues } from '../spot-values';
import { RejectionReason } from './RejectionReason';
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
        <Text variant="heading" numberOfLines={3}>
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

function SubmissionActions({ spot, userId }: { spot: Spot; userId: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { id, name, status } = spot;
  const { draft, discardDraft } = useSpotDraft(userId, id);
  const hasDraft = hasDraftChanges(draft, getSpotValues(spot));
  const editLabel = t(status === 'rejected' ? 'submissions.resubmit' : 'common.edit');

  async function deleteSpot() {
    const isDeleted = await confirmRemoval('spots', id, {
      title: t('submissions.delete.title', { name }),
      message: t('submissions.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (isDeleted) runInBackground('discard spot draft', discardDraft());
  }

  return (
    <View style={tw`flex-row items-center gap-1`}>
      <Button
        isCompact
        variant={hasDraft ? 'primary' : 'secondary'}
        icon={hasDraft ? FilePenIcon : PencilIcon}
        label={hasDraft ? t('submissions.draft.resume') : editLabel}
        onPress={() => openEditSpot(id, { resumesDraft: hasDraft })}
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

export function SubmissionCard({ entry, userId }: { entry: RecordEntry<'spots'>; userId: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const uploadFraction = useUploadProgress(entry.id);
  return (
    <Card testID="submission" style={tw`gap-2.5 p-2.5`}>
      <SubmissionSummary entry={entry} />
      {uploadFraction !== null && <ProgressBar fraction={uploadFraction} label={t('submissions.uploadProgress')} />}
      <RejectionReason reason={entry.record.rejectReason} />
      {/* The notice below a refused edit has its own actions. */}
      {entry.syncState !== 'refused' && <SubmissionActions spot={entry.record} userId={userId} />}
    </Card>
  );
}
