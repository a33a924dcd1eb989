export interface CrashReporter {
  reportError(error: unknown, operation: string): void;
  setUserId(userId: string | null): void;
}
