import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

import type { PhotoField } from '../hooks/use-photo-field';
import { MAX_PHOTO_COUNT } from '../spot-values';
import { PhotoTile } from './PhotoTile';
import { RejectionReason } from './RejectionReason';
import { StepHeading } from './StepHeading';

const SOURCE_ICONS = { camera: CameraIcon, library: ImagesIcon };

function SourceTiles({ photos }: { photos: PhotoField }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const tileStyle = tw`min-h-28 flex-1 items-center gap-2 border-dashed border-accent/50 px-3 py-5`;
  if (photos.isProcessing) {
    return (
      <Card role="status" style={tileStyle}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="control">{t('submissions.photos.processing')}</Text>
      </Card>
    );
  }
  return (['camera', 'library'] as const).map((source) => (
    <Card key={source} onPress={() => photos.addPhotos(source)} style={tileStyle}>
      <IconTile icon={SOURCE_ICONS[source]} />
      <Text variant="control" style={tw`text-center`}>
        {t(`media.sources.${source}`)}
      </Text>
    </Card>
  ));
}

export function PhotosStep({ photos, rejectReason }: { photos: PhotoField; rejectReason?: string | null }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { photoIds } = photos;
  return (
    <ScreenScrollView>
      <StepHeading step="photos" />
      <RejectionReason reason={rejectReason} />
      <Field
        label={t('submissions.photos.count', { number: photoIds.length, total: MAX_PHOTO_COUNT })}
        hint={t('submissions.photos.hint')}
        error={photos.error}
      >
        <View style={tw`-mx-1.5 flex-row flex-wrap`}>
          {photoIds.map((photoId, index) => (
            <View key={photoId} style={tw`w-1/2 p-1.5`}>
              <PhotoTile
                photoId={photoId}
                index={index}
                isLast={index === photoIds.length - 1}
                onMove={(newIndex) => photos.movePhoto(photoId, newIndex)}
                onRemove={() => photos.removePhoto(photoId)}
              />
            </View>
          ))}
          {!photos.isFull && (
            <View style={tw`w-full flex-row gap-3 p-1.5`}>
              <SourceTiles photos={photos} />
            </View>
          )}
        </View>
      </Field>
    </ScreenScrollView>
  );
}
