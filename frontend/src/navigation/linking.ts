import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { isValidPoint } from '@/features/legality/containment';

import type { RootParamList } from './route-params';

export const LINK_PREFIX = 'hoverspot://';

const SPOT_PATH_PATTERN = /^\/*spots\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:\?.*)?$/i;
const CHECK_PATH_PATTERN = /^\/*check\/?\?(.*)$/;
/** A bare `check` is the path of the Map tab. */
const LINK_TYPE_PATTERN = /^\/*(spots\b|check\/?\?)/;

export function createSpotLink(spotId: string): string {
  return `${LINK_PREFIX}spots/${spotId}`;
}

export function createCheckLink({ lat, lng }: MapPoint): string {
  return `${LINK_PREFIX}check?lat=${lat.toFixed(6)}&lng=${lng.toFixed(6)}`;
}

/** Returns the spot id of a link that `createSpotLink` made, or null. */
export function parseSpotLink(url: string): string | null {
  return url.startsWith(LINK_PREFIX) ? (SPOT_PATH_PATTERN.exec(url.slice(LINK_PREFIX.length))?.[1] ?? null) : null;
}

/** Returns NaN for a missing or partly numeric value, which `Number` or `parseFloat` would accept. */
function readAngle(query: string, name: string): number {
  return Number(new RegExp(String.raw`(?:^|&)${name}=(-?\d+(?:\.\d+)?)(?:&|$)`).exec(query)?.[1]);
}

/** Rewrites `path` to one whose parameters are all valid. Returns null for a path that is not a spot or check link. */
function normalizeLinkPath(path: string): string | null {
  const spotId = SPOT_PATH_PATTERN.exec(path)?.[1];
  if (spotId) return `spots/${spotId.toLowerCase()}`;
  const query = CHECK_PATH_PATTERN.exec(path)?.[1] ?? '';
  const point = { lat: readAngle(query, 'lat'), lng: readAngle(query, 'lng') };
  if (isValidPoint(point)) return `check?lat=${point.lat}&lng=${point.lng}`;
  return LINK_TYPE_PATTERN.test(path) ? 'invalid-link' : null;
}

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: { path: 'check', parse: { lat: Number, lng: Number } } } },
      SpotDetail: 'spots/:spotId',
      InvalidLink: 'invalid-link',
    },
  },
  getStateFromPath(path, config) {
    const linkPath = normalizeLinkPath(path);
    return linkPath ? getStateFromPath(linkPath, config) : undefined;
  },
};
