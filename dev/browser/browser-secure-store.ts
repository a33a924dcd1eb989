import type { SecureStore } from '@/adapters/secure-store/secure-store';

/** Stores the values unencrypted in localStorage. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
