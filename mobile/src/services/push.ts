import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { setBackgroundPollEnabled } from './backgroundPoll';
import type { PushChannel, PushMessage, PushPermission, PushService } from './pushTypes';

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
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    getPermission,
    async presentNotification({ id, ...content }, channelId) {
      if ((await getPermission()) !== 'granted') return;
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, sound: true },
        trigger: { channelId },
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    setBackgroundPollEnabled,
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

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channels: Record<PushChannel, Notifications.NotificationChannelInput> = {
    applications: { name: 'Application updates and messages', importance: Notifications.AndroidImportance.HIGH },
    jobs: { name: 'Job alerts', importance: Notifications.AndroidImportance.HIGH },
  };
  for (const [id, channel] of Object.entries(channels)) await Notifications.setNotificationChannelAsync(id, channel);
}

async function getPermission(): Promise<PushPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertNotification({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { id: request.identifier, title: title ?? '', body: body ?? '', data: data ?? {} };
}
