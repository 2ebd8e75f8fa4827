export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  /** Presenting a second message with the same `id` replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Passed unchanged to the listeners. */
  data: Record<string, unknown>;
}

export type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** Requests the system permission, if the user has not decided yet. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Presents a local notification immediately. */
  presentNotification(message: PushMessage): Promise<void>;
  /** Calls `listener` for a notification presented while the app is in the foreground. Returns the unsubscribe function. */
  onReceive(listener: PushListener): () => void;
  /** Calls `listener` for a tapped notification, including one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: PushListener): () => void;
}
