import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { borders, featuresContaining, type RegionFeature } from '@rapideditor/country-coder';

import { outputDirectory } from './paths';

const NAME_LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt', 'nl', 'ja'];

/** Writes countries.geojson: one feature for each area, with the country code that the app computes inside it. */
export async function exportCountries(): Promise<void> {
  const displayNames = NAME_LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  const features = borders.features.flatMap((area) => {
    const countryCode = area.geometry && findCountryCode(area);
    if (!countryCode) return [];
    const names = displayNames.map((names) => names.of(countryCode));
    return [{ type: 'Feature', properties: { countryCode, names }, geometry: area.geometry }];
  });
  await writeFile(join(outputDirectory, 'countries.geojson'), JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Equals iso1A2Code(point, { level: 'territory' }) for a point in the area, with Crimea as UA and Ceuta and Melilla as ES. */
function findCountryCode(area: RegionFeature): string | undefined {
  if (area.properties.nameEn === 'Crimea') return 'UA';
  const countryCode = featuresContaining(area.properties.id).find(
    ({ properties }) => properties.iso1A2 && properties.level !== 'subterritory',
  )?.properties.iso1A2;
  return countryCode === 'EA' ? 'ES' : countryCode;
}
