import { FavouritesScreen } from '@/features/favourites/screens/FavouritesScreen';
import { DroneFormScreen } from '@/features/fleet/screens/DroneFormScreen';
import { DroneModelsScreen } from '@/features/fleet/screens/DroneModelsScreen';
import { LicenceFormScreen } from '@/features/licences/screens/LicenceFormScreen';
import { PapersScreen } from '@/features/licences/screens/PapersScreen';
import { AttachmentScreen } from '@/features/media/screens/AttachmentScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export const walletRoutes = (
  <Stack.Group>
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
    <Stack.Screen name="DroneModels" component={DroneModelsScreen} />
    <Stack.Screen name="DroneForm" component={DroneFormScreen} />
    <Stack.Screen name="LicenceForm" component={LicenceFormScreen} />
    <Stack.Screen name="Papers" component={PapersScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Attachment" component={AttachmentScreen} options={SLIDE_UP_OPTIONS} />
  </Stack.Group>
);
