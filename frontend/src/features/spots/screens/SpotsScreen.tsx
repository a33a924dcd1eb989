import { useNavigation, useNavigationState } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { selectSettledViewport, useMapStore } from '@/features/map/store';
import { SearchPanel } from '@/features/search/components/SearchPanel';
import { openAddSpot } from '@/features/submissions/open-spot-form';

import { SpotFilterChips } from '../components/SpotFilterChips';
import { SpotList } from '../components/SpotList';

export function SpotsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The hidden list would otherwise sort and render again after every pan of the map.
  const isMapTabOpen = useNavigationState((state) => state.routes[state.index]?.name === 'Map');
  const viewport = useMapStore((state) => (isMapTabOpen ? null : selectSettledViewport(state)));
  const addButton = (
    <IconButton icon={PlusIcon} variant="primary" label={t('spots.add')} onPress={() => openAddSpot()} />
  );
  return (
    <TabScreen title={t('common.tabs.spots')} action={addButton}>
      <SearchPanel
        onSelectSpot={({ id }) => navigation.navigate('SpotDetail', { spotId: id })}
        onSelectPoint={(point) => navigation.navigate('Tabs', { screen: 'Map', params: point })}
      >
        <SpotFilterChips />
        {!isMapTabOpen && <SpotList viewport={viewport} />}
      </SearchPanel>
    </TabScreen>
  );
}
