export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** An Android notification channel, which the user can silence separately. */
export type PushChannel = 'applications' | 'jobs';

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
  /** Presents a local notification immediately, if the system permission is granted. */
  presentNotification(message: PushMessage, channel: PushChannel): Promise<void>;
  /** Removes this app's notifications from the system's list. */
  dismissAll(): Promise<void>;
  /** Starts or stops the poll that the system runs while the app is closed. */
  setBackgroundPollEnabled(isEnabled: boolean): Promise<void>;
  /** Calls `listener` for a notification presented while the app is in the foreground. Returns the unsubscribe function. */
  onReceive(listener: PushListener): () => void;
  /** Calls `listener` for a tapped notification, including one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: PushListener): () => void;
}
