import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { authBrowser } from './authBrowser';
import appConfig from '../../app.json';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));

const START_URL = 'https://api.jobfinch.test/auth/google/start';

test('the redirect URI uses the scheme that the app registers', () => {
  expect(authBrowser.redirectUri).toBe(`${appConfig.expo.scheme}://oauth`);
});

test('resolves with the redirect URL', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: 'jobfinch://oauth?code=1' });

  expect(await authBrowser.openSession(START_URL)).toBe('jobfinch://oauth?code=1');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(START_URL, authBrowser.redirectUri);
});

test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])('resolves with null after %s', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  expect(await authBrowser.openSession(START_URL)).toBeNull();
});
