import { createSocketRecorder } from '@test/fake-socket';

import { openLiveConnection } from '../live-connection';

function openTestConnection(token: string | null = null) {
  const recorder = createSocketRecorder();
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn() };
  const closeConnection = openLiveConnection({ ...recorder, ...handlers, token, apiUrl: 'https://api.example.com' });

  /** Closes the latest socket as the server, and returns the time until the next one is created. */
  function measureRetryDelayMs(): number {
    const closedAtMs = Date.now();
    recorder.getLatestSocket().emit('close');
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { ...recorder, ...handlers, closeConnection, measureRetryDelayMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

it('sends the token as the first message and not in the URL', () => {
  const socket = openTestConnection('secret').getLatestSocket();
  socket.emit('open');
  expect(socket.url).toBe('wss://api.example.com/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('sends no message for a guest', () => {
  const socket = openTestConnection().getLatestSocket();
  socket.emit('open');
  expect(socket.send).not.toHaveBeenCalled();
});

it('delivers an event with its bounds', () => {
  const { getLatestSocket, onEvent } = openTestConnection();
  const event = { type: 'zones', bounds: { west: 8, south: 46, east: 9, north: 47 } };
  getLatestSocket().emit('message', JSON.stringify(event));
  expect(onEvent.mock.calls).toEqual([[event]]);
});

it.each(['<html>', 'null', '{"type":"weather"}'])('ignores the message %s', (data) => {
  const { getLatestSocket, onEvent } = openTestConnection();
  getLatestSocket().emit('message', data);
  expect(onEvent).not.toHaveBeenCalled();
});

it('doubles the retry delay up to 30 s', () => {
  const { measureRetryDelayMs } = openTestConnection();
  expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([1e3, 2e3, 4e3, 8e3, 16e3, 30e3, 30e3]);
});

it.each([
  { openDurationMs: 100, expectedDelayMs: 2_000 },
  { openDurationMs: 60_000, expectedDelayMs: 1_000 },
])('retries after $expectedDelayMs ms when the second socket was open for $openDurationMs ms', (testCase) => {
  const { getLatestSocket, measureRetryDelayMs } = openTestConnection();
  measureRetryDelayMs();
  getLatestSocket().emit('open');
  jest.advanceTimersByTime(testCase.openDurationMs);
  expect(measureRetryDelayMs()).toBe(testCase.expectedDelayMs);
});

it('reports each opening', () => {
  const { getLatestSocket, measureRetryDelayMs, onOpen } = openTestConnection();
  getLatestSocket().emit('open');
  measureRetryDelayMs();
  getLatestSocket().emit('open');
  expect(onOpen).toHaveBeenCalledTimes(2);
});

it('cancels a scheduled retry when it is closed', () => {
  const { sockets, getLatestSocket, closeConnection } = openTestConnection();
  getLatestSocket().emit('close');
  closeConnection();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
