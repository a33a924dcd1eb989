// Compares the catalogue with a reference CSV file that has the columns name, latitude and longitude.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { parse } from 'csv-parse/sync';

import { estimateDistanceM, type Position } from './distance';
import { dataDirectory } from './paths';

type NamedPosition = Position & { name: string; nameWords: string[] };
type Row = Record<string, string | undefined>;

const CONFIRMED_DISTANCE_M = 1000;
/** A namesake farther away than this is taken for another place. */
const NAMESAKE_DISTANCE_M = 25_000;

function readPositions(path: string): NamedPosition[] {
  return parse<Row>(readFileSync(path), { columns: true, bom: true }).map((row, index) => {
    const lat = Number(row.latitude ?? row.lat);
    const lng = Number(row.longitude ?? row.lng);
    if (row.name === undefined || Number.isNaN(lat + lng)) {
      throw new Error(`${path}, row ${index + 1}: expected the columns name, latitude and longitude`);
    }
    return { name: row.name, nameWords: splitName(row.name), lat, lng };
  });
}

function splitName(name: string): string[] {
  const plainName = name.normalize('NFKD').replace(/\p{Mn}|['’]/gu, '');
  return plainName.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True when one name has all the words of the other, as in "Eltz Castle" and "Eltz". */
function haveSameName(first: NamedPosition, second: NamedPosition): boolean {
  const includesAll = (words: string[], others: string[]) =>
    others.length > 0 && others.every((word) => words.includes(word));
  return includesAll(first.nameWords, second.nameWords) || includesAll(second.nameWords, first.nameWords);
}

function findNearestNamesake(spot: NamedPosition, reference: NamedPosition[]) {
  return reference
    .filter((place) => estimateDistanceM(spot, place) <= NAMESAKE_DISTANCE_M && haveSameName(spot, place))
    .map((place) => ({ name: place.name, distanceM: estimateDistanceM(spot, place) }))
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

const referenceArgument = process.argv[2];
if (!referenceArgument) {
  console.error('Usage: npm run confirm-spots --workspace data -- REFERENCE.csv');
  process.exit(2);
}
// npm runs the script in data/, and keeps the directory of the caller in INIT_CWD.
const reference = readPositions(resolve(process.env.INIT_CWD ?? '', referenceArgument));
const spotsDirectory = join(dataDirectory, 'spots');
const spots = readdirSync(spotsDirectory).flatMap((fileName) => readPositions(join(spotsDirectory, fileName)));

let confirmedCount = 0;
let disagreementCount = 0;
for (const spot of spots) {
  const namesake = findNearestNamesake(spot, reference);
  if (!namesake) continue;
  if (namesake.distanceM <= CONFIRMED_DISTANCE_M) {
    confirmedCount += 1;
  } else {
    disagreementCount += 1;
    console.log(`${spot.name}: ${(namesake.distanceM / 1000).toFixed(1)} km from "${namesake.name}"`);
  }
}
const confirmedPercent = ((100 * confirmedCount) / spots.length).toFixed(1);
console.log(`${confirmedCount} of ${spots.length} spots (${confirmedPercent}%) are confirmed by name within 1 km.`);
console.log(
  `${disagreementCount} disagree, and ${spots.length - confirmedCount - disagreementCount} have no namesake.`,
);
