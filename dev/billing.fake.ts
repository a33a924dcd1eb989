import type { Billing, Offer } from '@/features/billing/billing';
import { requestChoice } from '@/services/dialog';
import { LOCALE_TAGS } from '@/services/format';
import { getLanguage } from '@/services/i18n';

export type OfferOutcome = 'success' | 'timeout' | 'failure' | 'unavailable';

const RECEIPT = 'dev-receipt-plus';
const DELAY_MS = 400;
const SLOW_DELAY_MS = 8_000;

const OFFER: Offer = {
  // A getter, so that a cached offer follows a change of language.
  get formattedPrice() {
    return new Intl.NumberFormat(LOCALE_TAGS[getLanguage()], { style: 'currency', currency: 'EUR' }).format(3.99);
  },
};

const sleep = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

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
export function createFakeBilling(offerOutcome: OfferOutcome = 'success'): Billing {
  let receipt: string | null = null;
  return {
    async getOffer() {
      if (offerOutcome === 'timeout') return new Promise(() => undefined);
      await sleep(DELAY_MS);
      if (offerOutcome === 'failure') throw new Error('the fake store failed to load its offer');
      return offerOutcome === 'unavailable' ? null : OFFER;
    },
    async purchase() {
      const outcome = await requestOutcome();
      if (outcome === null) return null;
      await sleep(outcome === 'slow' ? SLOW_DELAY_MS : DELAY_MS);
      if (outcome === 'failure') throw new Error('the fake store declined the payment');
      receipt = RECEIPT;
      return receipt;
    },
    async restore() {
      await sleep(DELAY_MS);
      return receipt;
    },
    entitlement: async () => receipt,
  };
}
