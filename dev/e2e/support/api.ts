import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Session } from '@/services/api-schema.gen';

import { TEST_API_PORT } from '../../scripts/environment';

export const API_URL = `http://127.0.0.1:${TEST_API_PORT}`;
export const PASSWORD = 'hoverspot-dev';

export interface Account extends Session {
  email: string;
  /** Calls the real server as this account. */
  api: AxiosInstance;
}

function toAccount(session: Session): Account {
  const api = axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${session.token}` } });
  return { ...session, email: session.user.email, api };
}

/** Signs up a new free account, so that tests share no state. */
export async function createAccount(displayName = 'Test pilot'): Promise<Account> {
  const email = `pilot-${randomUUID()}@example.com`;
  const response = await axios.post<Session>(`${API_URL}/auth/signup`, { email, password: PASSWORD, displayName });
  return toAccount(response.data);
}

export async function createPlusAccount(): Promise<Account> {
  const account = await createAccount();
  await account.api.post('/subscription', { receipt: 'dev-receipt-plus' });
  return account;
}

export async function getDemoAccount(name: 'pilot' | 'plus' | 'reviewer'): Promise<Account> {
  const email = `${name}@example.com`;
  return toAccount((await axios.post<Session>(`${API_URL}/auth/login`, { email, password: PASSWORD })).data);
}
