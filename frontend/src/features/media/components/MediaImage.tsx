import { Image, type ImageContentFit } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ICON_SIZES, MOTION_DURATIONS_MS } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

import { useMediaSources, type MediaRequest } from '../hooks/use-media-sources';

interface MediaImageProps extends Partial<MediaRequest> {
  mediaId: string;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** The text for screen readers. Without it, the image is decorative. */
  label?: string;
  /** Replaces the image while its file is looked up or downloaded. */
  placeholder?: ReactNode;
  /** Replaces the image when no source loads. */
  fallback?: ReactNode;
}

function MissingImage() {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('media.unavailable')} style={tw`flex-1 items-center justify-center`}>
      <ImageOffIcon size={ICON_SIZES.large} color={colors.textMuted} />
    </View>
  );
}

/** Shows the phone's copy of a photo when there is one, and the server's otherwise. */
export function MediaImage({
  mediaId,
  purpose = 'spot_photo',
  size = 'full',
  isPublic = false,
  style,
  contentFit = 'cover',
  label = '',
  placeholder,
  fallback = <MissingImage />,
}: MediaImageProps) {
  const { tw } = useTheme();
  const sources = useMediaSources({ mediaId, purpose, size, isPublic });
  const isOnline = useIsOnline();
  // The key includes the connectivity, so a reconnection tries a failed source again.
  const getAttemptKey = (uri?: string) => `${isOnline} ${uri}`;
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const source = sources?.find(({ uri }) => !failedKeys.includes(getAttemptKey(uri)));

  return (
    <View style={[tw`overflow-hidden`, contentFit === 'cover' && tw`bg-surfaceRaised`, style]}>
      {source && (
        <Image
          source={source}
          recyclingKey={mediaId}
          // The disk cache of expo-image outlives the session.
          cachePolicy={isPublic ? 'memory-disk' : 'memory'}
          contentFit={contentFit}
          transition={MOTION_DURATIONS_MS.short}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setFailedKeys((keys) => [...keys, getAttemptKey(source.uri)])}
          style={tw`h-full w-full`}
        />
      )}
      {!source && (sources ? fallback : placeholder)}
    </View>
  );
}
