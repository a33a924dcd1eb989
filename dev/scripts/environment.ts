import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/hoverspot';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379';

/** The app is served one port above each API port. */
export const DEV_API_PORT = Number(process.env.DEV_API_PORT ?? 8080);
export const TEST_API_PORT = Number(process.env.TEST_API_PORT ?? 8090);
