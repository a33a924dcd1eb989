import type { ChildProcess } from 'node:child_process';

import { DEV_DIRECTORY } from './environment';
import { runProcess, startProcess } from './processes';

export function buildBaseMap(): Promise<void> {
  return runProcess('npm', ['run', '--silent', 'base-map'], { cwd: DEV_DIRECTORY });
}

/** Starts the Expo CLI in dev/ without a wrapper process, so that a signal reaches it. */
export function startExpo(args: string[]): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], { cwd: DEV_DIRECTORY });
}
