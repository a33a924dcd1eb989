// Runs `go test` with the arguments of this script and the settings of .env.
import { BACKEND_DIRECTORY } from './environment';
import { runProcess, runScript } from './processes';

void runScript(() => runProcess('go', ['test', ...process.argv.slice(2)], { cwd: BACKEND_DIRECTORY }));
