import { OfflineRegionsScreen } from '@/features/regions/screens/OfflineRegionsScreen';
import { RegionPickerScreen } from '@/features/regions/screens/RegionPickerScreen';
import { RegionPreviewScreen } from '@/features/regions/screens/RegionPreviewScreen';

import { Stack } from '../stack';

export const regionRoutes = (
  <Stack.Group>
    <Stack.Screen name="OfflineRegions" component={OfflineRegionsScreen} />
    <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
    <Stack.Screen name="RegionPreview" component={RegionPreviewScreen} />
  </Stack.Group>
);
