import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

// On iOS the list also applies to frames, and CAPTCHA widgets load `about:srcdoc`.
const ALLOWED_ORIGINS = ['http://*', 'https://*', 'about:srcdoc'];

export function DeviceWebView({
  ref,
  source,
  accessibilityLabel,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }));

  const isRemote = 'uri' in source;
  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALLOWED_ORIGINS}
      javaScriptEnabled={isRemote}
      allowsBackForwardNavigationGestures={isRemote}
      dataDetectorTypes={['none']}
      onLoadProgress={({ nativeEvent }) => onProgress?.(nativeEvent.progress)}
      onNavigationStateChange={({ url, canGoBack }) => onNavigate?.({ url, canGoBack })}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // The user must see a 4xx page: it can be a CAPTCHA, a sign-in page or a form with its field errors.
        if (nativeEvent.statusCode >= 500) onError?.();
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
