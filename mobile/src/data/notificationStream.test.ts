import { openNotificationStream } from './notificationStream';
import { FakeWebSocket, getLatestSocket } from '../testing/fakeWebSocket';

const listeners = { onNotification: jest.fn(), onResync: jest.fn(), onUnauthorized: jest.fn() };
let closeStream: () => void;

function measureReconnectDelay() {
  const startTime = Date.now();
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  closeStream = openNotificationStream({ apiUrl: 'https://api.example.com', token: 'secret', ...listeners });
});

afterEach(() => {
  closeStream();
  jest.useRealTimers();
});

test('sends the token in the first message, not in the URL', () => {
  getLatestSocket().emitOpen();

  expect(getLatestSocket().url).toBe('wss://api.example.com/notifications/stream');
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('doubles the reconnect delay up to 30 seconds', () => {
  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const delayMs = measureReconnectDelay();

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('resets the delay after a successful connection', () => {
  measureReconnectDelay();
  measureReconnectDelay();

  getLatestSocket().emitMessage({ type: 'ready' });

  expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('replaces a socket that has been silent for a minute', () => {
  getLatestSocket().emitMessage({ type: 'ready' });

  jest.advanceTimersByTime(59_000);
  expect(FakeWebSocket.instances).toHaveLength(1);

  jest.advanceTimersByTime(2000);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test.each([
  [5, 0],
  [6, 1],
])('after notification 5, a heartbeat with latestId %i causes %i resyncs', (latestId, expectedCount) => {
  getLatestSocket().emitMessage({ type: 'notification', notification: { id: 5 } });

  getLatestSocket().emitMessage({ type: 'heartbeat', latestId });

  expect(listeners.onResync).toHaveBeenCalledTimes(expectedCount);
});

test('stays closed after the server refuses the token', () => {
  getLatestSocket().emitClose(4401);

  expect(listeners.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('cancels a pending reconnect when it is closed', () => {
  getLatestSocket().emitClose();

  closeStream();

  expect(jest.getTimerCount()).toBe(0);
});
