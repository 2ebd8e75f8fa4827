import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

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
      javaScriptEnabled={isRemote}
      allowsBackForwardNavigationGestures={isRemote}
      dataDetectorTypes={['none']}
      onLoadProgress={({ nativeEvent }) => onProgress?.(nativeEvent.progress)}
      onNavigationStateChange={({ url, canGoBack }) => onNavigate?.({ url, canGoBack })}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
