import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const content = { title: 'You were shortlisted', body: 'Data Analyst at Northwave', data: { refId: 7 } };
const message = { id: '3', ...content };
const response = {
  notification: { request: { identifier: '3', content } },
} as unknown as Notifications.NotificationResponse;

function mockPermission(status: { granted: boolean; canAskAgain?: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(status as Notifications.NotificationPermissionsStatus);
}

test('shows banners while the app is in the foreground', async () => {
  createPushService();

  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification(response.notification)).toMatchObject({ shouldShowBanner: true });
});

test('register resolves with the requested permission', async () => {
  expect(await createPushService().register()).toBe('granted');
});

test('register creates the channels on Android only', async () => {
  await createPushService().register();

  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['applications', 'jobs'] : []);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (status, expected) => {
  mockPermission(status);

  expect(await createPushService().getPermission()).toBe(expected);
});

test('presents a local notification on its channel', async () => {
  mockPermission({ granted: true });

  await createPushService().presentNotification(message, 'applications');

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '3',
    content: { ...content, sound: true },
    trigger: { channelId: 'applications' },
  });
});

test('presents nothing without the permission', async () => {
  mockPermission({ granted: false });

  await createPushService().presentNotification(message, 'jobs');

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('onReceive reports a presented notification', () => {
  const listener = jest.fn();
  createPushService().onReceive(listener);

  library.addNotificationReceivedListener.mock.lastCall?.[0](response.notification);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('onOpen reports a tap', () => {
  const listener = jest.fn();
  createPushService().onOpen(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('onOpen reports the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(response);

  createPushService().onOpen(listener);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('onOpen clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(response);

  createPushService().onOpen(jest.fn());

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dismissAll empties the system’s list', async () => {
  await createPushService().dismissAll();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});
