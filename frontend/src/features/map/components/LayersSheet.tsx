import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapLayer } from '@/adapters/map/map-adapter';
import { ChoiceChips } from '@/components/ChoiceChips';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

import { useMapStore } from '../store';
import { MapLegend } from './MapLegend';

const HEIGHT_FRACTION = 0.86;
const LAYERS: MapLayer[] = ['standard', 'satellite'];

const closeLayers = () => useMapStore.setState({ areLayersOpen: false });

export function LayersSheet() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const selectedLayer = useMapStore((state) => state.layer);
  return (
    <Sheet label={t('map.layers.title')} heightFraction={HEIGHT_FRACTION} onClose={closeLayers}>
      <View>
        <View style={tw`flex-row items-center`}>
          <Text role="heading" variant="title" style={tw`flex-1`}>
            {t('map.layers.title')}
          </Text>
          <IconButton
            icon={XIcon}
            color="textMuted"
            label={t('common.close')}
            onPress={closeLayers}
            style={tw`-mr-2`}
          />
        </View>
        <ChoiceChips
          values={LAYERS}
          selected={selectedLayer}
          getLabel={(layer) => t(`map.layers.${layer}`)}
          onSelect={(layer) => useMapStore.setState({ layer })}
        />
      </View>
      <MapLegend />
    </Sheet>
  );
}
