import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Replaces a large photo that failed to load. */
export function UnavailablePhoto() {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-1 items-center justify-center gap-2`}>
      <ImageOffIcon size={ICON_SIZES.large} color={colors.textMuted} />
      <Text variant="secondary" color="textMuted">
        {t('media.unavailable')}
      </Text>
    </View>
  );
}
