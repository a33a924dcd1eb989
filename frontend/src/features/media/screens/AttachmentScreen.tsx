import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { ZoomableView } from '@/components/ZoomableView';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { MediaImage } from '../components/MediaImage';
import { reloadMediaSources } from '../hooks/use-media-sources';
import { useOpenMedia } from '../hooks/use-open-media';

function AttachmentSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`flex-1 justify-center p-4`}>
      <Skeleton style={tw`h-56 rounded-card`} />
    </SkeletonGroup>
  );
}

function DownloadFailure({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOffIcon}
      tone="unknown"
      title={t('media.notDownloadedTitle')}
      message={t('media.notDownloadedMessage')}
    >
      <Button label={t('common.retry')} icon={RefreshIcon} onPress={() => reloadMediaSources(mediaId)} />
    </EmptyState>
  );
}

/** Shows a drone photo or a photographed licence. */
export function AttachmentScreen({ route }: RootScreenProps<'Attachment'>) {
  const { file } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const openMedia = useOpenMedia();
  const title = t(file.purpose === 'licence_scan' ? 'licences.scan.label' : 'fleet.photo.label');
  return (
    <StackScreen
      title={title}
      dismissal="close"
      action={<IconButton icon={ShareIcon} label={t('media.share')} onPress={() => openMedia(file, 'share')} />}
    >
      <ZoomableView>
        <MediaImage
          mediaId={file.id}
          purpose={file.purpose}
          contentFit="contain"
          label={title}
          style={tw`flex-1`}
          placeholder={<AttachmentSkeleton />}
          fallback={<DownloadFailure mediaId={file.id} />}
        />
      </ZoomableView>
    </StackScreen>
  );
}
