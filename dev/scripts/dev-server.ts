import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { BACKEND_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './environment';
import { runProcess, startProcess } from './processes';
import { createDatabaseIfAbsent, getDatabaseName } from './services';

export const DEMO_ACCOUNTS_PATH = path.join(DEV_DIRECTORY, 'demo-accounts.json');

const BINARY_PATH = path.join(BACKEND_DIRECTORY, 'bin/devserver');
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

/** Gives each database its own Redis prefix and media directory. */
function getServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const databaseName = getDatabaseName(databaseUrl);
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_PREFIX: databaseName,
    MEDIA_DIRECTORY: getMediaDirectory(databaseUrl),
  };
}

export function getMediaDirectory(databaseUrl: string): string {
  return path.join(ROOT_DIRECTORY, '.local/media', getDatabaseName(databaseUrl));
}

/** `go run` does not forward signals, so the scripts build a binary and start that. */
export function buildServer(): Promise<void> {
  return runProcess('go', ['build', '-o', BINARY_PATH, './cmd/devserver'], { cwd: BACKEND_DIRECTORY });
}

export function runServerCommand(databaseUrl: string, args: string[]): Promise<void> {
  return runProcess(BINARY_PATH, args, { cwd: BACKEND_DIRECTORY, env: getServerEnvironment(databaseUrl) });
}

/** Creates, migrates and seeds the database. Each step skips work that is current. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfAbsent(databaseUrl);
  await runProcess('npm', ['run', '--silent', 'data:build']);
  await runServerCommand(databaseUrl, ['migrate']);
  await runServerCommand(databaseUrl, ['seed']);
}

function isServerReady(port: number): Promise<boolean> {
  return fetch(`http://127.0.0.1:${port}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server and waits until it is ready. `extraEnvironment` overrides its settings. */
export async function startServer(
  databaseUrl: string,
  port: number,
  extraEnvironment: Record<string, string> = {},
): Promise<ChildProcess> {
  if (await isServerReady(port)) throw new Error(`Another server already listens on port ${port}.`);
  const server = startProcess(BINARY_PATH, ['serve'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...getServerEnvironment(databaseUrl), HTTP_ADDRESS: `:${port}`, ...extraEnvironment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerReady(port))) {
    if (server.exitCode !== null || Date.now() > deadlineMs)
      throw new Error(`The server did not start on port ${port}.`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return server;
}
