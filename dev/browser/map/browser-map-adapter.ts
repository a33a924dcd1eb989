import type { MapAdapter } from '@/adapters/map/map-adapter';

import { LeafletMapView } from './LeafletMapView';

export const browserMapAdapter: MapAdapter = { isAvailable: true, MapView: LeafletMapView };
