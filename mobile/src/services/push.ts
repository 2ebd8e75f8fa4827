import * as Notifications from 'expo-notifications';

import type { PushMessage, PushPermission, PushService } from './pushTypes';

const CHANNEL_ID = 'alerts';

/** Presents local notifications only. No push token is requested, so no vendor is involved. */
export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async presentNotification({ id, ...content }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL_ID } });
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(convertNotification(notification)),
      );
      return () => subscription.remove();
    },
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap as a launch response.
        Notifications.clearLastNotificationResponse();
        listener(convertNotification(response.notification));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Job alerts and application updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertNotification({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { id: request.identifier, title: title ?? '', body: body ?? '', data: data ?? {} };
}
