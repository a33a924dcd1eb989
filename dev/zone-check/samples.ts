import { readFile } from 'node:fs/promises';
import path from 'node:path';

export interface Sample {
  fileName: string;
  countryCode: string;
  mapping?: string;
  /** The file is an excerpt, or holds one kind of zone. The importer must find that out without `--partial`. */
  isPartial?: boolean;
}

export const SAMPLES: readonly Sample[] = [
  { fileName: 'ed269-switzerland-foca-excerpt.json', countryCode: 'CH', isPartial: true },
  { fileName: 'geojson-germany-dipul-control-zones.geojson', countryCode: 'DE', mapping: 'de-dipul', isPartial: true },
  { fileName: 'ed269-estonia-eans.json', countryCode: 'EE' },
  { fileName: 'ed269-finland-traficom-excerpt.json', countryCode: 'FI', isPartial: true },
  { fileName: 'ed269-france-sia-excerpt.json', countryCode: 'FR', isPartial: true },
  { fileName: 'ed318-ireland-iaa.geojson', countryCode: 'IE' },
  { fileName: 'ed269-luxembourg-dac.json', countryCode: 'LU' },
  { fileName: 'ed269-norway-luftfartstilsynet.json', countryCode: 'NO' },
  { fileName: 'geojson-romania-romatsa.geojson', countryCode: 'RO', mapping: 'ro-romatsa' },
];

/** A volume of a sample file that contains a point horizontally, whatever its dates. */
export interface ExpectedVolume {
  identifier: string;
  name: string;
  restriction: string;
  lowerLimitM: number | null;
  lowerReference: string | null;
  featureIndex: number;
}

export interface ExpectedPoint {
  lat: number;
  lng: number;
  containing: ExpectedVolume[];
}

interface Period {
  permanent?: string;
  endDateTime?: string;
}

interface SampleFeature {
  applicability?: Period[];
  properties?: { limitedApplicability?: Period[] };
}

export function getSourceId({ countryCode }: Sample): string {
  return `sample-${countryCode.toLowerCase()}`;
}

export function getSamplePath(sampleDirectory: string, { fileName }: Sample): string {
  return path.resolve(sampleDirectory, 'files', fileName);
}

export async function readExpectedPoints(sampleDirectory: string, { fileName }: Sample): Promise<ExpectedPoint[]> {
  const filePath = path.join(sampleDirectory, 'expected', `${path.parse(fileName).name}.json`);
  const { points }: { points: ExpectedPoint[] } = JSON.parse(await readFile(filePath, 'utf8'));
  return points;
}

/** Reads the dates from the sample itself, so that the importer does not decide which of its results are checked. */
export function findExpiredFeatures(sampleText: string, nowMs: number) {
  const root: SampleFeature[] | { features: SampleFeature[] } = JSON.parse(sampleText.replace(/^\uFEFF/, ''));
  const hasEnded = ({ permanent, endDateTime }: Period) => permanent !== 'YES' && Date.parse(endDateTime ?? '') < nowMs;
  const features = Array.isArray(root) ? root : root.features;
  const expiredIndexes = new Set(
    features.flatMap((feature, index) => {
      const periods = feature.applicability ?? feature.properties?.limitedApplicability ?? [];
      return periods.length > 0 && periods.every(hasEnded) ? [index] : [];
    }),
  );
  return { expiredIndexes, featureCount: features.length };
}

/** Renames the field, which leaves every other byte of the sample as it was. */
export function removeEndDates(sampleText: string): string {
  return sampleText.replaceAll('"endDateTime"', '"ignoredEndDateTime"');
}
