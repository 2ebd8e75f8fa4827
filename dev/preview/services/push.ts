import type { PushListener, PushPermission, PushService } from '@jobfinch/mobile/src/services';

import { confirmAction } from './dialogs';

const PERMISSION_KEY = 'jobfinch.preview.pushPermission';

/** Presents each notification as a dialog, and stores the simulated permission in `localStorage`. */
export function createPushService(): PushService {
  const receiveListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  return {
    async register() {
      if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
      return readPermission();
    },
    getPermission: async () => readPermission(),
    async presentNotification(message) {
      receiveListeners.forEach((listener) => listener(message));
      const shouldOpen = await confirmAction({
        title: message.title,
        message: message.body,
        confirmLabel: 'Open',
        cancelLabel: 'Dismiss',
      });
      if (shouldOpen) openListeners.forEach((listener) => listener(message));
    },
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen: (listener) => addListener(openListeners, listener),
  };
}

function readPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function addListener(listeners: Set<PushListener>, listener: PushListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
