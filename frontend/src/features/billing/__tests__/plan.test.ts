import { buildDrone, buildUser } from '@test/account-builders';

import { countTowardLimit, hasPlus } from '../plan';

const syncedEntry = { id: 'id', syncState: 'synced', refusal: null, isOnServer: true } as const;
const droneEntry = { ...syncedEntry, collection: 'drones' as const, record: buildDrone(), publishedCountryCodes: [] };

it('ends Plus at plusUntil although the saved profile still has the flag', () => {
  expect(hasPlus(buildUser({ plus: true, plusUntil: '2020-01-01T00:00:00Z' }))).toBe(false);
});

it('counts a queued create toward the limit', () => {
  expect(countTowardLimit([{ ...droneEntry, syncState: 'pending', isOnServer: false }])).toBe(1);
});

it('does not count a refused create', () => {
  const entry = { ...droneEntry, syncState: 'refused', refusal: 'plan_limit_reached', isOnServer: false } as const;
  expect(countTowardLimit([entry])).toBe(0);
});

it('does not count the favourite of a hidden spot', () => {
  const record = { spotId: 'id', spot: null, createdAt: '2025-01-01T00:00:00Z' };
  expect(countTowardLimit([{ ...droneEntry, collection: 'favourites', record }])).toBe(0);
});
