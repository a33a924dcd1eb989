import type { LiveSocket } from '@/features/live/live-connection';

type Handler = ((event: never) => unknown) | null;

/** A WebSocket that stays in the connecting state until a test acts as its server. */
export class FakeSocket implements LiveSocket {
  onopen: LiveSocket['onopen'] = null;
  onmessage: LiveSocket['onmessage'] = null;
  onclose: LiveSocket['onclose'] = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {}

  emit(type: 'open' | 'message' | 'close', data?: string): void {
    (this[`on${type}`] as Handler)?.({ data } as never);
  }
}

/** Returns a `createSocket` dependency and the sockets that it has created. */
export function createSocketRecorder() {
  const sockets: FakeSocket[] = [];
  function createSocket(url: string): FakeSocket {
    const socket = new FakeSocket(url);
    sockets.push(socket);
    return socket;
  }
  function getLatestSocket(): FakeSocket {
    const socket = sockets.at(-1);
    if (!socket) throw new Error('createSocket was not called');
    return socket;
  }
  return { sockets, createSocket, getLatestSocket };
}
