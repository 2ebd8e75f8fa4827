import { Linking } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('./push', () => ({ createPushService: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('removes a trailing slash from the API URL', () => {
  expect(createDeviceServices('https://api.jobfinch.test/').apiUrl).toBe('https://api.jobfinch.test');
});

test('throws without an API URL', () => {
  expect(() => createDeviceServices(undefined)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test('openSettings opens the system settings', async () => {
  await createDeviceServices('https://api.jobfinch.test').openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
