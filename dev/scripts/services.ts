import { once } from 'node:events';
import { connect } from 'node:net';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { DATABASE_URL, REDIS_URL } from './environment';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of a database beside the development one, named with `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

/** Runs one statement in the `postgres` database of the configured server and returns its row count. */
async function runAdminStatement(sql: string, values: string[] = []): Promise<number> {
  const url = new URL(DATABASE_URL);
  url.pathname = '/postgres';
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new Error(`Cannot connect to PostgreSQL at ${url.host}: ${cause}. Start it, or set DATABASE_URL in .env.`);
  });
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

async function checkRedis(): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || 6379), hostname);
  await once(socket, 'connect').catch(() => {
    throw new Error(`Cannot connect to Redis at ${hostname}:${port}. Start it, or set REDIS_URL in .env.`);
  });
  socket.destroy();
}

/** Throws one message that names the missing service or extension. */
export async function checkServices(): Promise<void> {
  if ((await runAdminStatement('SELECT 1 FROM pg_available_extensions WHERE name = $1', ['postgis'])) === 0) {
    throw new Error('The PostgreSQL server has no PostGIS extension. Install PostGIS for that server.');
  }
  await checkRedis();
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if ((await runAdminStatement('SELECT 1 FROM pg_database WHERE datname = $1', [name])) === 0) {
    await runAdminStatement(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}

/** Replaces the database at `databaseUrl` with a copy of the one at `templateUrl`. */
export async function cloneDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  const [name, templateName] = [databaseUrl, templateUrl].map((url) => escapeIdentifier(getDatabaseName(url)));
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
}
