import type { NotificationKind } from '@jobfinch/core/api';
import type { PushListener, PushMessage, PushPermission, PushService } from '@jobfinch/mobile/src/services';

import { removeBanners, showBanner } from './pushBanner';

/** Set it to `denied` or `undetermined` to simulate that permission. */
const PERMISSION_KEY = 'jobfinch.preview.pushPermission';

const SAMPLE_MESSAGES = {
  job_alert: { refType: 'job', title: 'New job at Northwave', body: 'Data Analyst · Manchester' },
  status_change: { refType: 'application', title: 'You were shortlisted', body: 'Data Analyst at Northwave' },
  hr_message: { refType: 'application', title: 'Message from Northwave', body: 'Are you free for a call on Thursday?' },
};

/**
 * Presents notifications as banners in the page.
 * In the browser's console, `emitPush('hr_message', refId?)` presents a sample of any kind without the server.
 */
export function createPushService(): PushService {
  const receiveListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();

  async function presentNotification(message: PushMessage): Promise<void> {
    if (readPermission() !== 'granted') return;
    receiveListeners.forEach((listener) => listener(message));
    showBanner(message, () => openListeners.forEach((listener) => listener(message)));
  }

  function emitPush(kind: NotificationKind, refId?: number): void {
    if (!(kind in SAMPLE_MESSAGES)) throw new Error(`kind must be one of ${Object.keys(SAMPLE_MESSAGES).join(', ')}`);
    const { refType, title, body } = SAMPLE_MESSAGES[kind];
    void presentNotification({ id: kind, title, body, data: { id: 0, refType, refId } });
  }

  Object.assign(window, { emitPush });

  return {
    async register() {
      if (readPermission() === 'undetermined') localStorage.removeItem(PERMISSION_KEY);
      return readPermission();
    },
    getPermission: async () => readPermission(),
    presentNotification,
    dismissAll: async () => removeBanners(),
    // A closed page runs no task.
    setBackgroundPollEnabled: async () => {},
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen: (listener) => addListener(openListeners, listener),
  };
}

function readPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'undetermined' || permission === 'denied' ? permission : 'granted';
}

function addListener(listeners: Set<PushListener>, listener: PushListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
