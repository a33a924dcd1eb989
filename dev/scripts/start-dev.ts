import { readFileSync } from 'node:fs';

import { buildServer, DEMO_ACCOUNTS_PATH, prepareDatabase, startServer } from './dev-server';
import { DATABASE_URL, DEV_API_PORT } from './environment';
import { buildBaseMap, startExpo } from './preview';
import { runScript, waitForSuccess } from './processes';
import { checkServices } from './services';

const appPort = DEV_API_PORT + 1;

interface DemoAccounts {
  password: string;
  accounts: { email: string }[];
}

function printAddressesAndLogins(): void {
  const { password, accounts } = JSON.parse(readFileSync(DEMO_ACCOUNTS_PATH, 'utf8')) as DemoAccounts;
  console.log(`\nAPI      http://localhost:${DEV_API_PORT}\nPreview  http://localhost:${appPort}`);
  console.log(`Logins   ${accounts.map(({ email }) => email).join(', ')}\nPassword ${password}\n`);
}

void runScript(async () => {
  await checkServices();
  console.log('Building the server');
  await buildServer();
  await Promise.all([prepareDatabase(DATABASE_URL), buildBaseMap()]);
  const server = await startServer(DATABASE_URL, DEV_API_PORT);
  printAddressesAndLogins();
  const expo = startExpo(['start', '--port', String(appPort)]);
  await Promise.race([waitForSuccess(server), waitForSuccess(expo)]);
});
