import type { CrashReporter } from '@/adapters/crash-reporter/crash-reporter';

import { ApiError } from './api-error';

let crashReporter: CrashReporter | null = null;

export function setCrashReporter(reporter: CrashReporter): void {
  crashReporter = reporter;
}

/** Reports an unexpected error. `operation` is a constant text and holds no user data. */
export function logError(operation: string, error: unknown): void {
  // A failed request is expected on a phone, and the server logs its own failures.
  if (error instanceof ApiError) return;
  crashReporter?.reportError(error, operation);
}

/** Lets `task` finish without a caller that awaits it, and reports its rejection. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
