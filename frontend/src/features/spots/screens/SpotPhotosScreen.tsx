import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { ZoomableView } from '@/components/ZoomableView';
import { MediaImage } from '@/features/media/components/MediaImage';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { PhotoPager } from '../components/PhotoPager';
import { UnavailablePhoto } from '../components/UnavailablePhoto';

export function SpotPhotosScreen({ route }: RootScreenProps<'SpotPhotos'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { name, photoIds, initialIndex, isPublic } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const getLabel = (photoIndex: number) => t('spots.photo', { number: photoIndex + 1, total: photoIds.length });
  const counter = (
    <Text variant="control" color="textMuted" style={tw`text-center`}>
      {getLabel(index)}
    </Text>
  );
  return (
    <StackScreen title={name} dismissal="close" footer={counter}>
      <PhotoPager
        photoIds={photoIds}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={(mediaId, photoIndex) => (
          <ZoomableView>
            <MediaImage
              mediaId={mediaId}
              isPublic={isPublic}
              contentFit="contain"
              fallback={<UnavailablePhoto />}
              label={getLabel(photoIndex)}
              style={tw`flex-1`}
            />
          </ZoomableView>
        )}
      />
    </StackScreen>
  );
}
