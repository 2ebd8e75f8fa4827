import { useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AppServices, AuthBrowser, TokenStorage, WebViewHandle, WebViewProps } from '../services';
import { createFakePushService } from './fakePush';
import type { FakePushService } from './fakePush';

export interface FakeServices extends jest.Mocked<AppServices> {
  tokenStorage: jest.Mocked<TokenStorage>;
  authBrowser: jest.Mocked<AuthBrowser>;
  push: FakePushService;
  webViewHandle: jest.Mocked<WebViewHandle>;
}

/**
 * Returns services whose functions are all Jest mocks. By default dialogs are confirmed and pickers are cancelled.
 * The WebView is a `View` with the same props, so `fireEvent(screen.getByLabelText(label), 'error')` calls `onError`.
 */
export function createFakeServices(): FakeServices {
  const webViewHandle = { goBack: jest.fn() };

  function FakeWebView({ ref, ...props }: WebViewProps): ReactElement {
    useImperativeHandle(ref, () => webViewHandle);
    return <View {...props} />;
  }

  return {
    apiUrl: 'https://api.jobfinch.test',
    tokenStorage: createFakeTokenStorage(),
    push: createFakePushService(),
    authBrowser: { redirectUri: 'jobfinch://oauth', openSession: jest.fn().mockResolvedValue(null) },
    WebView: FakeWebView,
    webViewHandle,
    confirmAction: jest.fn().mockResolvedValue(true),
    openSettings: jest.fn().mockResolvedValue(undefined),
    pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    pickDocument: jest.fn().mockResolvedValue(null),
    shareLink: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    clearCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeTokenStorage(): jest.Mocked<TokenStorage> {
  let storedToken: string | null = null;
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}
