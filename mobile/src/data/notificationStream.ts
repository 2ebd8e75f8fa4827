import type { NotificationItem } from '@jobfinch/core/api';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

type StreamMessage =
  | { type: 'ready' }
  | { type: 'notification'; notification: NotificationItem }
  | { type: 'heartbeat'; latestId: number };

/** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
export function openNotificationStream({
  apiUrl,
  token,
  onNotification,
  onResync,
  onUnauthorized,
}: {
  apiUrl: string;
  token: string;
  onNotification: (notification: NotificationItem) => void;
  /** Called when notifications may exist that the stream did not deliver. */
  onResync: () => void;
  /** Called when the server refuses `token`. The stream then stays closed. */
  onUnauthorized: () => void;
}): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;
  let latestId = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter keeps all clients from reconnecting at once after a server restart.
    restartTimer(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function handleMessage(message: StreamMessage): void {
    failureCount = 0;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message.type === 'ready') {
      onResync();
    } else if (message.type === 'notification') {
      latestId = Math.max(latestId, message.notification.id);
      onNotification(message.notification);
    } else if (message.latestId > latestId) {
      latestId = message.latestId;
      onResync();
    }
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/notifications/stream`);
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_CODE_UNAUTHORIZED) return scheduleReconnect();
      closeSocket();
      onUnauthorized();
    };
  }

  openSocket();
  return closeSocket;
}
