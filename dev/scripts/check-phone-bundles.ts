import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { runProcess, runScript } from './processes';

const MAX_BYTECODE_BYTES = 8_000_000;
const PLATFORMS = ['android', 'ios'];
const DEV_MODULE_PATTERN = /^\W*dev\/|node_modules\/(react-native-web|react-dom|leaflet|idb-keyval)\//;
const DEV_TEXTS = ['dev-receipt-plus', 'hoverspot-dev'];
const frontendDirectory = path.join(ROOT_DIRECTORY, 'frontend');

function checkBundle(platform: string): void {
  const directory = path.join(frontendDirectory, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const bytecode = readFileSync(bundlePath);
  const devContent = [
    ...sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
    ...DEV_TEXTS.filter((text) => bytecode.includes(text)),
  ];
  if (devContent.length > 0) throw new Error(`The ${platform} bundle contains ${devContent.join(', ')}`);

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);
  if (size >= MAX_BYTECODE_BYTES) throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

void runScript(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runProcess('npx', ['expo', 'export', ...platformArguments, '--source-maps'], { cwd: frontendDirectory });
  PLATFORMS.forEach(checkBundle);
});
