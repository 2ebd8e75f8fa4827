import type { PushListener, PushMessage, PushPermission, PushService } from '../services';

export interface FakePushService extends jest.Mocked<PushService> {
  /** Simulates a tap on a notification. */
  emitOpen(message: PushMessage): void;
}

export function createFakePushService(): FakePushService {
  const receiveListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  return {
    register: jest.fn(async (): Promise<PushPermission> => 'granted'),
    getPermission: jest.fn(async (): Promise<PushPermission> => 'granted'),
    presentNotification: jest.fn(async (message, _channel) =>
      receiveListeners.forEach((listener) => listener(message)),
    ),
    dismissAll: jest.fn(async () => {}),
    setBackgroundPollEnabled: jest.fn(async (_isEnabled) => {}),
    onReceive: jest.fn((listener) => addListener(receiveListeners, listener)),
    onOpen: jest.fn((listener) => addListener(openListeners, listener)),
    emitOpen: (message) => openListeners.forEach((listener) => listener(message)),
  };
}

function addListener(listeners: Set<PushListener>, listener: PushListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
