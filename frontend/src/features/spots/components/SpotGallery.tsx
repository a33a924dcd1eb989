import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MediaImage } from '@/features/media/components/MediaImage';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { PhotoPager } from './PhotoPager';
import { UnavailablePhoto } from './UnavailablePhoto';

function GalleryCaption({ text }: { text: string }) {
  const { tw } = useTheme();
  return (
    <View pointerEvents="none" style={tw`absolute bottom-9 right-4 rounded-full bg-surface px-2.5 py-1`}>
      <Text variant="badge">{text}</Text>
    </View>
  );
}

/** The spot's photos, or the illustration of its kind, labelled so that it does not pass for a picture of the spot. */
export function SpotGallery({ spot }: { spot: Spot }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const { name, photoIds } = spot;
  const isPublic = spot.status === 'approved';

  if (photoIds.length === 0) {
    return (
      <>
        <SpotIllustration kind={spot.kind} seed={spot.id} />
        <GalleryCaption text={t('spots.illustration')} />
      </>
    );
  }
  return (
    <>
      <PhotoPager
        photoIds={photoIds}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={(mediaId, initialIndex) => (
          <Touchable
            aria-label={t('spots.photo', { number: initialIndex + 1, total: photoIds.length })}
            onPress={() => navigation.navigate('SpotPhotos', { name, photoIds, initialIndex, isPublic })}
            style={tw`flex-1`}
          >
            <MediaImage mediaId={mediaId} isPublic={isPublic} fallback={<UnavailablePhoto />} style={tw`flex-1`} />
          </Touchable>
        )}
      />
      {photoIds.length > 1 && <GalleryCaption text={`${index + 1} / ${photoIds.length}`} />}
    </>
  );
}
