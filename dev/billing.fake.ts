import type { Billing } from '@/features/billing/billing';
import { requestChoice } from '@/services/dialog';

const RECEIPT = 'dev-receipt-plus';
const DELAY_MS = 400;
const SLOW_DELAY_MS = 8_000;

const waitFor = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Plays the payment sheet of the store. Cancelling it resolves with null. */
function requestOutcome() {
  return requestChoice<'success' | 'slow' | 'failure'>({
    title: 'Test store',
    message: 'No money is charged. Choose how this purchase ends.',
    choices: [
      { value: 'success', label: 'Pay', variant: 'primary' },
      { value: 'slow', label: 'Pay slowly' },
      { value: 'failure', label: 'Decline the payment', variant: 'destructive' },
    ],
  });
}

/** Creates a store whose receipt only the dev server accepts. It keeps a purchase until the app restarts. */
export function createFakeBilling(): Billing {
  let receipt: string | null = null;
  return {
    async getOffer() {
      await waitFor(DELAY_MS);
      return { formattedPrice: '€3.99' };
    },
    async purchase() {
      const outcome = await requestOutcome();
      if (outcome === null) return null;
      await waitFor(outcome === 'slow' ? SLOW_DELAY_MS : DELAY_MS);
      if (outcome === 'failure') throw new Error('the fake store declined the payment');
      receipt = RECEIPT;
      return receipt;
    },
    async restore() {
      await waitFor(DELAY_MS);
      return receipt;
    },
    entitlement: async () => receipt,
  };
}
