import { GoogleMapView } from './GoogleMapView';
import type { MapAdapter } from './map-adapter';

/** The native map crashes without an API key, so the adapter then never mounts it. */
export function createGoogleMapAdapter(hasApiKey: boolean): MapAdapter {
  return { isAvailable: hasApiKey, MapView: hasApiKey ? GoogleMapView : () => null };
}
