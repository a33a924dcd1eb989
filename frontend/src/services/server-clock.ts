import { createPersistedStore } from './persisted-store';

/** The `Date` header has a resolution of 1 s and arrives with latency, so a smaller change is noise. */
const MIN_OFFSET_CHANGE_MS = 5_000;

export const useServerClockStore = createPersistedStore('server-clock', { offsetMs: 0 });

export function recordServerDate(dateHeader: unknown): void {
  const offsetMs = Date.parse(String(dateHeader)) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Returns the device time, corrected by the last known offset to the server clock. */
export function getServerTimeMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
