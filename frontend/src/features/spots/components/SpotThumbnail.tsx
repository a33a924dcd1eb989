import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

export interface SpotThumbnailProps {
  spot: Pick<Spot, 'id' | 'kind' | 'photoIds'>;
  style?: StyleProp<ViewStyle>;
}

/** The spot's first photo, or the illustration of its kind. */
export function SpotThumbnail({ spot, style }: SpotThumbnailProps) {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={[tw`h-19 w-22 overflow-hidden rounded-field bg-surfaceRaised`, style]}>
      <SpotIllustration kind={spot.kind} seed={spot.id} />
    </View>
  );
}
