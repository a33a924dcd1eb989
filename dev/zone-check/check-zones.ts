import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listContainingZones } from '@/features/legality/containment';
import { getCellAt, getCellBounds } from '@/features/legality/grid';
import { zoneListSchema } from '@/features/legality/zone-schema';

import { buildServer, runServerCommand, startServer } from '../scripts/dev-server';
import { BACKEND_DIRECTORY, TEST_API_PORT } from '../scripts/environment';
import { runProcess, runScript, stopProcess } from '../scripts/processes';
import {
  checkServices,
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  getSiblingDatabaseUrl,
} from '../scripts/services';
import { listDifferences } from './compare';
import {
  findExpiredFeatures,
  getSamplePath,
  getSourceId,
  readExpectedPoints,
  removeEndDates,
  SAMPLES,
  type ExpectedPoint,
  type Sample,
} from './samples';

const API_PORT = TEST_API_PORT + 2;
const databaseUrl = getSiblingDatabaseUrl('zone_check');

interface SampleResult {
  pointCount: number;
  /** Points inside a zone that has expired, which GET /zones no longer returns. */
  expiredPointCount: number;
  failures: string[];
}

/** Seeds with the production binary, because the demo seed publishes every country. */
async function prepareDatabase(): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl);
  await runProcess('npm', ['run', '--silent', 'data:build']);
  await runServerCommand(databaseUrl, ['migrate']);
  await runProcess('go', ['run', './cmd/hoverspot', 'seed'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, REDIS_PREFIX: getDatabaseName(databaseUrl) },
  });
}

function importFile(sample: Sample, filePath: string): Promise<void> {
  const flags = ['--source', getSourceId(sample), '--country', sample.countryCode];
  if (sample.mapping) flags.push('--mapping', sample.mapping);
  return runServerCommand(databaseUrl, ['zones', 'import', filePath, ...flags]);
}

/** Requests the grid cell of `point` and validates the response, as the app does. */
async function fetchCell(point: ExpectedPoint) {
  const { west, south, east, north } = getCellBounds(getCellAt(point));
  const response = await fetch(`http://127.0.0.1:${API_PORT}/zones?bbox=${west},${south},${east},${north}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
  return zoneListSchema.parse(await response.json());
}

async function comparePoints(sample: Sample, points: ExpectedPoint[], expectsPublication: boolean): Promise<string[]> {
  const failures = new Set<string>();
  for (const point of points) {
    const { items, publishedCountryCodes } = await fetchCell(point);
    const zones = listContainingZones(items, point).filter(({ sourceId }) => sourceId === getSourceId(sample));
    for (const difference of listDifferences(zones, point.containing)) {
      failures.add(`${sample.countryCode} at ${point.lat}, ${point.lng}: ${difference}`);
    }
    if (publishedCountryCodes.includes(sample.countryCode) !== expectsPublication) {
      failures.add(`${sample.countryCode}: expected the rule to be ${expectsPublication ? 'published' : 'withheld'}`);
    }
  }
  return [...failures];
}

/**
 * The expected points ignore dates, and the server returns no expired zone. So the file as published must give the
 * unexpired zones of each point, and a copy without end dates must give all of them.
 */
async function checkSample(sample: Sample, sampleDirectory: string, copyDirectory: string): Promise<SampleResult> {
  const samplePath = getSamplePath(sampleDirectory, sample);
  const sampleText = await readFile(samplePath, 'utf8');
  const points = await readExpectedPoints(sampleDirectory, sample);
  const { expiredIndexes, featureCount } = findExpiredFeatures(sampleText, Date.now());
  const unexpiredPoints = points.map((point) => ({
    ...point,
    containing: point.containing.filter(({ featureIndex }) => !expiredIndexes.has(featureIndex)),
  }));

  await importFile(sample, samplePath);
  const isMostlyExpired = expiredIndexes.size > featureCount / 2;
  const failures = await comparePoints(sample, unexpiredPoints, !sample.isPartial && !isMostlyExpired);
  if (expiredIndexes.size > 0) {
    const copyPath = path.join(copyDirectory, sample.fileName);
    await writeFile(copyPath, removeEndDates(sampleText));
    console.log(`${sample.countryCode} has ${expiredIndexes.size} expired zones. Importing a copy without end dates.`);
    await importFile(sample, copyPath);
    failures.push(...(await comparePoints(sample, points, !sample.isPartial)));
  }
  const expiredPoints = points.filter(({ containing }) =>
    containing.some(({ featureIndex }) => expiredIndexes.has(featureIndex)),
  );
  return { pointCount: points.length, expiredPointCount: expiredPoints.length, failures };
}

async function checkSamples(sampleDirectory: string): Promise<SampleResult[]> {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), 'hoverspot-zone-check-'));
  const server = await startServer(databaseUrl, API_PORT, { HTTP_ADDRESS: `127.0.0.1:${API_PORT}`, LOG_LEVEL: 'warn' });
  try {
    const results: SampleResult[] = [];
    for (const sample of SAMPLES) results.push(await checkSample(sample, sampleDirectory, copyDirectory));
    return results;
  } finally {
    await stopProcess(server);
    await rm(copyDirectory, { recursive: true });
  }
}

function printResults(results: SampleResult[]): void {
  const failures = results.flatMap((result) => result.failures);
  if (failures.length > 0) throw new Error([...failures, `${failures.length} differences.`].join('\n'));
  const pointCount = results.reduce((sum, result) => sum + result.pointCount, 0);
  const expiredPointCount = results.reduce((sum, result) => sum + result.expiredPointCount, 0);
  console.log(`\nAll ${pointCount} points agree.`);
  console.log(`${expiredPointCount} of them lie in an expired zone, which was found in a copy without end dates only.`);
}

void runScript(async () => {
  const sampleDirectory = process.argv[2];
  if (!sampleDirectory) throw new Error('Usage: npm run check:zones -- SAMPLE_DIRECTORY (with files/ and expected/)');
  await Promise.all(SAMPLES.map((sample) => readExpectedPoints(sampleDirectory, sample)));
  await checkServices();
  await buildServer();
  await dropDatabase(databaseUrl);
  try {
    await prepareDatabase();
    printResults(await checkSamples(sampleDirectory));
  } finally {
    await dropDatabase(databaseUrl);
  }
});
