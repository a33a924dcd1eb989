import { invalidateCountryRules } from '@/features/rules/services/rule-queries';
import { runInBackground } from '@/services/logger';

/** Downloads the rules and the cells in use again. */
export function retryCheck(): void {
  runInBackground('retry check', invalidateCountryRules());
}
