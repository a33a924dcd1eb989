import { buildServer, prepareDatabase, startServer } from './dev-server';
import { DATABASE_URL, DEV_API_PORT } from './environment';
import { buildBaseMap, startExpo } from './preview';
import { runScript, waitForSuccess } from './processes';
import { checkServices } from './services';

const appPort = DEV_API_PORT + 1;

function printAddresses(): void {
  console.log(`\nAPI      http://localhost:${DEV_API_PORT}\nPreview  http://localhost:${appPort}`);
}

void runScript(async () => {
  await checkServices();
  console.log('Building the server');
  await buildServer();
  await Promise.all([prepareDatabase(DATABASE_URL), buildBaseMap()]);
  const server = await startServer(DATABASE_URL, DEV_API_PORT);
  printAddresses();
  const expo = startExpo(['start', '--port', String(appPort)]);
  await Promise.race([waitForSuccess(server), waitForSuccess(expo)]);
});
