import type { MapStyleElement } from 'react-native-maps';

import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

/** Base map colours that no other part of the app uses. */
const DETAIL_COLORS = {
  light: { park: '#D9EBD9', road: '#FFFFFF', highway: '#D5DCE8', airport: '#E0E5EE' },
  dark: { park: '#16302F', road: '#22304D', highway: '#2E4066', airport: '#1D2B48' },
};

function createMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { mapLand, mapWater, text, textMuted } = THEME_COLORS[colorScheme];
  const { park, road, highway, airport } = DETAIL_COLORS[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: mapLand }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: highway }] },
    { featureType: 'administrative.country', elementType: 'geometry.stroke', stylers: [{ color: textMuted }] },
    { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
    { featureType: 'administrative.locality', elementType: 'labels.text.fill', stylers: [{ color: text }] },
    // A press on a point of interest's label does not reach the map's onPress.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'transit.station.airport', elementType: 'geometry', stylers: [{ color: airport }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapWater }] },
  ];
}

export const googleMapStyles: Record<ColorScheme, MapStyleElement[]> = {
  light: createMapStyle('light'),
  dark: createMapStyle('dark'),
};
