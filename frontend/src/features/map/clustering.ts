import Supercluster from 'supercluster';

import type { MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { MAX_ZOOM } from '@/adapters/map/map-camera';

export const MAX_MARKER_COUNT = 150;
/** Leaves room for the selected pin, the checked point and the user's position. */
const MAX_GROUP_COUNT = MAX_MARKER_COUNT - 3;
const CLUSTER_OPTIONS = { radius: 44, extent: 256, maxZoom: MAX_ZOOM - 2 };
/** Markers this far outside the viewport, as a fraction of its size, are mounted so that a short pan reveals them. */
const OVERSCAN_FRACTION = 0.25;

export type ClusterIndex<Item> = Supercluster<{ item: Item }>;

export type MarkerGroup<Item> =
  { type: 'item'; item: Item } | { type: 'cluster'; clusterId: number; point: MapPoint; count: number };

export function createClusterIndex<Item extends MapPoint>(items: readonly Item[]): ClusterIndex<Item> {
  return new Supercluster<{ item: Item }>(CLUSTER_OPTIONS).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );
}

/** supercluster wraps the longitudes of the result itself. */
function addOverscan({ west, south, east, north }: MapViewport['bounds']): [number, number, number, number] {
  const unwrappedEast = east < west ? east + 360 : east;
  const longitudeMargin = (unwrappedEast - west) * OVERSCAN_FRACTION;
  const latitudeMargin = (north - south) * OVERSCAN_FRACTION;
  return [west - longitudeMargin, south - latitudeMargin, unwrappedEast + longitudeMargin, north + latitudeMargin];
}

/** Lists the pins and clusters of `viewport`. Too dense an area is clustered as at a lower zoom, so no item is lost. */
export function listMarkerGroups<Item>(
  index: ClusterIndex<Item>,
  viewport: Pick<MapViewport, 'bounds' | 'zoom'>,
): MarkerGroup<Item>[] {
  const bbox = addOverscan(viewport.bounds);
  // The clusters of a higher zoom would overlap. The margin absorbs the rounding error of a native camera.
  let zoom = Math.floor(viewport.zoom + 0.1);
  let features = index.getClusters(bbox, zoom);
  while (features.length > MAX_GROUP_COUNT && zoom > 0) features = index.getClusters(bbox, --zoom);

  return features.map(({ geometry, properties }) => {
    if ('item' in properties) return { type: 'item', item: properties.item as Item };
    const [lng, lat] = geometry.coordinates as [number, number];
    return { type: 'cluster', clusterId: properties.cluster_id, point: { lat, lng }, count: properties.point_count };
  });
}
