import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ICON_SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { SpotThumbnail } from './SpotThumbnail';

interface SpotRowProps {
  spot: Pick<Spot, 'id' | 'name' | 'kind' | 'styles' | 'photoIds'>;
  distanceM?: number;
  /** The verdict or status badges below the name. */
  badge?: ReactNode;
  /** A control in place of the chevron. */
  accessory?: ReactNode;
  /** Defaults to opening the spot detail. */
  onPress?: () => void;
}

export function SpotRow({ spot, distanceM, badge, accessory, onPress }: SpotRowProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const styleNames = spot.styles.map((style) => t(`spots.styles.${style}`)).join(', ');
  const details = [distanceM !== undefined && formatDistance(distanceM), styleNames].filter(Boolean).join(' · ');
  return (
    <Card style={tw`flex-row items-center`}>
      <Touchable
        testID="spot-row"
        onPress={onPress ?? (() => navigation.navigate('SpotDetail', { spotId: spot.id }))}
        style={tw`flex-1 flex-row items-center gap-3 p-2.5`}
      >
        <SpotThumbnail spot={spot} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="heading" numberOfLines={2}>
            {spot.name}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {details}
          </Text>
          {badge && <View style={tw`mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>{badge}</View>}
        </View>
        {!accessory && <ChevronRightIcon size={ICON_SIZES.medium} color={colors.textMuted} />}
      </Touchable>
      {accessory && <View style={tw`pr-1`}>{accessory}</View>}
    </Card>
  );
}
