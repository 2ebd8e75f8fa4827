import type { WebViewProps } from '@jobfinch/mobile/src/services';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0, background: 'white' };

/** A cross-origin frame hides its history, so this stand-in always reports `canGoBack: false`. */
export function FrameWebView({
  source,
  accessibilityLabel,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps): ReactElement {
  const uri = 'uri' in source ? source.uri : undefined;
  const reportError = useEffectEvent(() => onError?.());

  // A frame emits `load` even for an error page, so a separate request detects an unreachable host.
  useEffect(() => {
    if (uri) fetch(uri, { mode: 'no-cors' }).catch(() => reportError());
  }, [uri]);

  function handleLoad(): void {
    onProgress?.(1);
    onNavigate?.({ url: uri ?? 'about:blank', canGoBack: false });
  }

  return (
    <iframe
      title={accessibilityLabel}
      src={uri}
      srcDoc={'html' in source ? source.html : undefined}
      sandbox={uri ? 'allow-forms allow-same-origin allow-scripts' : 'allow-same-origin'}
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}
