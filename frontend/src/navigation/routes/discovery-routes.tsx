import { InvalidLinkScreen } from '@/features/map/screens/InvalidLinkScreen';
import { SpotDetailScreen } from '@/features/spots/screens/SpotDetailScreen';
import { SpotPhotosScreen } from '@/features/spots/screens/SpotPhotosScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export const discoveryRoutes = (
  <Stack.Group>
    <Stack.Screen name="SpotDetail" component={SpotDetailScreen} getId={({ params }) => params.spotId} />
    <Stack.Screen name="SpotPhotos" component={SpotPhotosScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="InvalidLink" component={InvalidLinkScreen} options={SLIDE_UP_OPTIONS} />
  </Stack.Group>
);
