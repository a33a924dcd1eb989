import { z } from 'zod';

import type { LiveEvent } from '@/services/api-schema.gen';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** A socket that closes sooner counts as a failed attempt, so a server that accepts and drops it still gets backoff. */
const STABLE_CONNECTION_MS = 10_000;

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

const liveEventSchema: z.ZodType<LiveEvent> = z.object({
  type: z.enum(['zones', 'spots', 'country_rules', 'submissions', 'review']),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }).optional(),
});

interface LiveConnectionOptions {
  apiUrl: string;
  token: string | null;
  createSocket: (url: string) => LiveSocket;
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
}

/** Returns null for a message that is not JSON, and for an event type that a later server version added. */
function parseLiveEvent(data: unknown): LiveEvent | null {
  try {
    return liveEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** The jitter spreads the reconnections of all clients after a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/** Keeps one WebSocket open, with exponential backoff, until the returned function is called. */
export function openLiveConnection({ apiUrl, token, createSocket, onOpen, onEvent }: LiveConnectionOptions) {
  let socket: LiveSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    let openedAtMs = Infinity;
    socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => {
      openedAtMs = Date.now();
      // A token in the URL would appear in proxy logs.
      if (token) socket.send(JSON.stringify({ token }));
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      const event = parseLiveEvent(data);
      if (event) onEvent(event);
    };
    socket.onclose = () => {
      if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      retryTimer = setTimeout(openSocket, computeRetryDelayMs(failureCount++));
    };
  }

  openSocket();
  return function closeConnection() {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
