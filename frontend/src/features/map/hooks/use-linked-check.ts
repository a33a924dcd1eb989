import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from '@/navigation/route-params';

import { checkChosenPoint } from '../check-actions';

/** Opens the check for the point of a link, or of another screen's navigation to the Map tab. */
export function useLinkedCheck(): void {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const { lat, lng } = useRoute<RouteProp<TabParamList, 'Map'>>().params ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    checkChosenPoint({ lat, lng });
    // The same link has to work a second time.
    navigation.setParams({ lat: undefined, lng: undefined });
  }, [navigation, lat, lng]);
}
