import type { AppServices } from '@jobfinch/mobile/src/services';

import { authBrowser } from './authBrowser';
import { confirmAction, showMessage } from './dialogs';
import { FrameWebView } from './FrameWebView';
import { pickDocument, pickPhoto } from './pickers';
import { createPushService } from './push';
import { shareFile, shareLink, sharePdf } from './sharing';

/** Overrides the bundled EXPO_PUBLIC_API_URL, so that one web export can use an API on any port. */
const API_URL_KEY = 'jobfinch.preview.apiUrl';
const TOKEN_KEY = 'jobfinch.preview.token';

export function createBrowserServices(): AppServices {
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error(`Neither EXPO_PUBLIC_API_URL nor the localStorage key ${API_URL_KEY} is set`);
  return {
    apiUrl,
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    push: createPushService(),
    authBrowser,
    WebView: FrameWebView,
    confirmAction,
    openSettings: () => showMessage('System settings', 'On a phone, this opens the settings for Jobfinch.'),
    pickPhoto,
    pickDocument,
    shareLink,
    shareFile,
    sharePdf,
    // These stand-ins write no files.
    clearCachedFiles: async () => {},
  };
}
