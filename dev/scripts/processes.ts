import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './environment';

const runningProcesses = new Set<ChildProcess>();

/** Starts a child that shares the terminal and is stopped when the script ends. `options.env` extends the environment. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const env = { ...process.env, ...options.env };
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options, env });
  runningProcesses.add(child);
  child.once('close', () => runningProcesses.delete(child));
  return child;
}

/** Rejects when `child` cannot start or exits with a code other than 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit').catch((error: Error) => {
    throw new Error(`Cannot run ${child.spawnfile}: ${error.message}. See the prerequisites in README.md.`);
  });
  if (exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}`);
}

export function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  return waitForSuccess(startProcess(command, args, options));
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!runningProcesses.has(child)) return;
  child.kill();
  await once(child, 'close');
}

/** Runs `main` until it settles or a signal arrives, prints a failure as one line, and stops every child. */
export async function runScript(main: () => Promise<unknown>): Promise<never> {
  try {
    await Promise.race([main(), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit();
}
