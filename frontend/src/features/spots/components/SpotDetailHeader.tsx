import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { THEME_COLORS } from '@/constants/theme';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { shareSpot } from '../sharing';

const SCRIM_COLORS = [`${THEME_COLORS.dark.background}80`, `${THEME_COLORS.dark.background}00`] as const;

/** Keeps the status bar legible over any photo. */
function StatusBarScrim({ height }: { height: number }) {
  const { tw } = useTheme();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient pointerEvents="none" colors={SCRIM_COLORS} style={[tw`absolute inset-x-0 top-0`, { height }]} />
    </>
  );
}

/** Floats over the gallery, and becomes an opaque bar with the name once the gallery has scrolled away. */
export function SpotDetailHeader({ spot, isOpaque }: { spot: Spot; isOpaque: boolean }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? 'plain' : 'floating';
  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      style={[
        tw`absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-2.5 px-4 pb-2`,
        isOpaque && tw`border-b border-border bg-background`,
        { paddingTop: insets.top + 12 },
      ]}
    >
      {!isOpaque && <StatusBarScrim height={insets.top * 1.5} />}
      <IconButton
        icon={ChevronLeftIcon}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isOpaque && (
        <Text variant="heading" numberOfLines={1} style={tw`flex-1`}>
          {spot.name}
        </Text>
      )}
      {spot.status === 'approved' && (
        <View style={tw`flex-row gap-2.5`}>
          <IconButton icon={ShareIcon} variant={variant} label={t('spots.share')} onPress={() => shareSpot(spot)} />
          <FavouriteButton spot={spot} variant={variant} />
        </View>
      )}
    </View>
  );
}
