import { Linking } from 'react-native';

import { authBrowser } from './authBrowser';
import { clearCachedFiles } from './cachedFiles';
import { confirmAction } from './confirmAction';
import { DeviceWebView } from './DeviceWebView';
import { pickDocument } from './documentPicker';
import { pickPhoto } from './photoPicker';
import { createPushService } from './push';
import { shareFile, shareLink, sharePdf } from './sharing';
import { tokenStorage } from './tokenStorage';
import type { AppServices } from './types';

export function createDeviceServices(apiUrl: string | undefined): AppServices {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    tokenStorage,
    push: createPushService(),
    authBrowser,
    WebView: DeviceWebView,
    confirmAction,
    openSettings: () => Linking.openSettings(),
    pickPhoto,
    pickDocument,
    shareLink,
    shareFile,
    sharePdf,
    clearCachedFiles,
  };
}
