import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { MediaImage } from '@/features/media/components/MediaImage';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

interface SpotThumbnailProps {
  spot: Pick<Spot, 'id' | 'kind' | 'photoIds'> & Partial<Pick<Spot, 'status'>>;
  style?: StyleProp<ViewStyle>;
}

/** The spot's first photo, or the illustration of its kind. */
export function SpotThumbnail({ spot, style }: SpotThumbnailProps) {
  const { tw } = useTheme();
  const [photoId] = spot.photoIds;
  const illustration = <SpotIllustration kind={spot.kind} seed={spot.id} />;
  return (
    <View aria-hidden style={[tw`h-19 w-22 overflow-hidden rounded-field bg-surfaceRaised`, style]}>
      {photoId ? (
        <MediaImage
          mediaId={photoId}
          size="thumbnail"
          isPublic={spot.status === 'approved'}
          fallback={illustration}
          style={tw`flex-1`}
        />
      ) : (
        illustration
      )}
    </View>
  );
}
