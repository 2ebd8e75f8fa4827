import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './types';

// The server accepts only the redirect URIs in OAUTH_REDIRECT_URIS, so this value is the same in every build.
const REDIRECT_URI = 'jobfinch://oauth';

export const authBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,
  async openSession(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
