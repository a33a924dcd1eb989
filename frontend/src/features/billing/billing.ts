export interface Offer {
  /** The monthly price as the store formats it, with its currency. */
  formattedPrice: string;
}

/** The app store. A receipt grants nothing until the server has verified it. Each call rejects when the store fails. */
export interface Billing {
  /** Returns null when purchases are unavailable. */
  getOffer(): Promise<Offer | null>;
  /** Returns the receipt, or null when the user cancels. */
  purchase(): Promise<string | null>;
  /** Asks the store for earlier purchases, which can prompt the user. Returns null when there is no active one. */
  restore(): Promise<string | null>;
  /** Returns the receipt of the active subscription that this phone knows of, without a prompt. */
  entitlement(): Promise<string | null>;
}

/** The billing of a build that has no store product. */
export const unavailableBilling: Billing = {
  getOffer: async () => null,
  purchase: () => Promise.reject(new Error('purchase requires an offer, and getOffer returned null')),
  restore: async () => null,
  entitlement: async () => null,
};
