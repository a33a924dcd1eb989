import { feature, featuresContaining, iso1A2Code } from '@rapideditor/country-coder';

import type { MapPoint } from '@/adapters/map/map-adapter';

import { convertToPoint, createRuler, type Position } from './geodesy';

const CRIMEA_WIKIDATA_ID = 'Q7835';
const SAMPLE_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);
const SAMPLE_RADIUS_FRACTIONS = [0.25, 0.5, 1];

/** Returns the ISO 3166-1 code of the country or territory at `point`. The server uses the same boundaries. */
export function getCountryCode({ lat, lng }: MapPoint): string | null {
  const code = iso1A2Code([lng, lat], { level: 'territory' });
  // EA is a reserved code for Ceuta and Melilla, where Spanish rules apply.
  if (code === 'EA') return 'ES';
  if (code === 'RU' && feature([lng, lat], { level: 'subterritory' })?.properties.wikidata === CRIMEA_WIKIDATA_ID) {
    return 'UA';
  }
  return code;
}

/** Lists the other countries within `radiusM` of `point`, nearest first. */
export function listNeighbourCountryCodes(point: MapPoint, radiusM: number): string[] {
  const ruler = createRuler(point);
  const center: Position = [point.lng, point.lat];
  const areas = featuresContaining(ruler.bufferPoint(center, radiusM)).filter((area) => area.geometry !== null);
  if (areas.length <= 1) return [];

  const sampledCodes = SAMPLE_RADIUS_FRACTIONS.flatMap((fraction) =>
    SAMPLE_BEARINGS.map((bearing) =>
      getCountryCode(convertToPoint(ruler.destination(center, radiusM * fraction, bearing))),
    ),
  );
  const ownCode = getCountryCode(point);
  return [...new Set(sampledCodes)].filter((code) => code !== null).filter((code) => code !== ownCode);
}
