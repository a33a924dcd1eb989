import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { useTheme } from '@/hooks/use-theme';

import { SPOT_STYLES } from '../spot-styles';
import { toggleAllowedOnlyFilter, toggleStyleFilter, useSpotFilterStore } from '../store';

export function SpotFilterChips() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { styles, isAllowedOnly } = useSpotFilterStore();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4 py-1`}
    >
      <Chip
        label={t('spots.allowedOnly')}
        icon={CircleCheckIcon}
        isSelected={isAllowedOnly}
        onPress={toggleAllowedOnlyFilter}
      />
      {SPOT_STYLES.map((style) => (
        <Chip
          key={style}
          label={t(`spots.styles.${style}`)}
          isSelected={styles.includes(style)}
          onPress={() => toggleStyleFilter(style)}
        />
      ))}
    </ScrollView>
  );
}
