import { apiClient } from '@/services/api-client';
import type { User } from '@/services/api-schema.gen';

export async function submitReceipt(receipt: string): Promise<User> {
  return (await apiClient.post<User>('/subscription', { receipt })).data;
}
