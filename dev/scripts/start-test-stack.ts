import { cp, mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { buildServer, getMediaDirectory, prepareDatabase, startServer } from './dev-server';
import { DEV_DIRECTORY, TEST_API_PORT } from './environment';
import { buildBaseMap, startExpo } from './preview';
import { runScript, waitForSuccess } from './processes';
import { checkServices, cloneDatabase, getSiblingDatabaseUrl } from './services';

const templateUrl = getSiblingDatabaseUrl('e2e_template');
const databaseUrl = getSiblingDatabaseUrl('e2e');
const exportDirectory = path.join(DEV_DIRECTORY, 'dist');

/** The seeded template is kept between runs. Each run gets a new copy of it and of its media files. */
async function resetDatabase(): Promise<void> {
  await buildServer();
  await mkdir(getMediaDirectory(templateUrl), { recursive: true });
  await prepareDatabase(templateUrl);
  await cloneDatabase(templateUrl, databaseUrl);
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
  await cp(getMediaDirectory(templateUrl), getMediaDirectory(databaseUrl), { recursive: true });
}

async function exportPreview(): Promise<void> {
  await buildBaseMap();
  await waitForSuccess(startExpo(['export', '--platform', 'web', '--output-dir', exportDirectory]));
}

void runScript(async () => {
  await checkServices();
  await Promise.all([resetDatabase(), exportPreview()]);
  const server = await startServer(databaseUrl, TEST_API_PORT, {
    HTTP_ADDRESS: `127.0.0.1:${TEST_API_PORT}`,
    LOG_LEVEL: 'warn',
    // A test sends X-Forwarded-For to choose the country of its address.
    TRUSTED_PROXIES: '127.0.0.0/8',
  });
  createServer(sirv(exportDirectory, { single: true })).listen(TEST_API_PORT + 1, '127.0.0.1');
  await waitForSuccess(server);
});
