import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { StackScreen } from '@/components/StackScreen';
import { ZoomableView } from '@/components/ZoomableView';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { MediaImage } from '../components/MediaImage';
import { useMediaActions } from '../hooks/use-media-actions';

/** Shows a drone photo or a photographed licence. */
export function AttachmentScreen({ route }: RootScreenProps<'Attachment'>) {
  const { file } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openMedia } = useMediaActions();
  const title = t(file.purpose === 'licence_scan' ? 'licences.scan.label' : 'fleet.photo.label');
  return (
    <StackScreen
      title={title}
      dismissal="close"
      action={<IconButton icon={ShareIcon} label={t('licences.scan.share')} onPress={() => openMedia(file, 'share')} />}
    >
      <ZoomableView>
        <MediaImage
          mediaId={file.id}
          purpose={file.purpose}
          contentFit="contain"
          label={title}
          style={tw`flex-1`}
          fallback={
            <EmptyState
              icon={CloudOffIcon}
              tone="unknown"
              title={t('licences.scan.unavailableTitle')}
              message={t('licences.scan.unavailableMessage')}
            />
          }
        />
      </ZoomableView>
    </StackScreen>
  );
}
