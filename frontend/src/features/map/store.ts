import { create } from 'zustand';

import type { MapLayer, MapViewport } from '@/adapters/map/map-adapter';

interface MapState {
  /** What the Map tab shows. The Spots tab lists the same area. Null until the map is laid out. */
  viewport: MapViewport | null;
  layer: MapLayer;
}

export const useMapStore = create<MapState>()(() => ({ viewport: null, layer: 'standard' }));
