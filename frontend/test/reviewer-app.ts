import type { Spot } from '@/services/api-schema.gen';

import { apiMock } from './api-mock';
import { renderSignedInApp } from './signed-in-app';

export function renderReviewerApp(ownSpots: Spot[] = []) {
  return renderSignedInApp({ user: { role: 'reviewer' }, records: { spots: ownSpots } });
}

/** Returns the bodies of the requests with `method` to the staff endpoints. */
export function listReviewBodies(method: 'post' | 'put'): unknown[] {
  return apiMock.history[method].filter(({ url }) => url?.startsWith('/review/')).map(({ data }) => JSON.parse(data));
}
