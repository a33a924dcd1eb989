import type { ColorScheme } from '@/constants/theme';

import type { MapMarker, PinVerdict } from './map-adapter';

/** Markers are pre-rendered images, so a cluster shows the largest of these counts that it reaches. */
export const CLUSTER_BUCKETS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000] as const;

export type ClusterBucket = (typeof CLUSTER_BUCKETS)[number];

export type MarkerImageName =
  | `pin-${PinVerdict}${'' | '-unpublished'}${'' | '-selected'}`
  | `cluster-${ClusterBucket}-${ColorScheme}`
  | `${'checked-point' | 'vertex' | 'vertex-selected' | 'user-position'}-${ColorScheme}`;

export const USER_POSITION_Z_INDEX = 1;

function getClusterBucket(count: number): ClusterBucket {
  return CLUSTER_BUCKETS.findLast((bucket) => bucket <= count) ?? CLUSTER_BUCKETS[0];
}

export function getMarkerImageName(marker: MapMarker, colorScheme: ColorScheme): MarkerImageName {
  switch (marker.type) {
    case 'pin':
      return `pin-${marker.verdict}${marker.isUnpublished ? '-unpublished' : ''}${marker.isSelected ? '-selected' : ''}`;
    case 'cluster':
      return `cluster-${getClusterBucket(marker.count)}-${colorScheme}`;
    case 'checkedPoint':
      return `checked-point-${colorScheme}`;
    case 'vertex':
      return `vertex${marker.isSelected ? '-selected' : ''}-${colorScheme}`;
  }
}

export function getMarkerZIndex(marker: MapMarker): number {
  switch (marker.type) {
    case 'cluster':
      return 3;
    case 'checkedPoint':
      return 5;
    case 'pin':
    case 'vertex':
      return marker.isSelected ? 4 : 2;
  }
}
