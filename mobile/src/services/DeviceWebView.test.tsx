import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { Ref } from 'react';

import { DeviceWebView } from './DeviceWebView';
import type { WebViewHandle, WebViewProps } from './types';

const mockGoBack = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }: { ref: Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
      return <View {...props} />;
    },
  };
});

function renderWebView(props: Partial<WebViewProps>): ReturnType<typeof screen.getByLabelText> {
  render(<DeviceWebView source={{ uri: 'https://training.test' }} accessibilityLabel="Page" {...props} />);
  return screen.getByLabelText('Page');
}

test('reports the loading progress', () => {
  const onProgress = jest.fn();

  fireEvent(renderWebView({ onProgress }), 'loadProgress', { nativeEvent: { progress: 0.4 } });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports a navigation', () => {
  const onNavigate = jest.fn();
  const state = { url: 'https://training.test/pay', canGoBack: true };

  fireEvent(renderWebView({ onNavigate }), 'navigationStateChange', { ...state, loading: false });

  expect(onNavigate).toHaveBeenCalledWith(state);
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])('reports %s as an error', (eventName) => {
  const onError = jest.fn();

  fireEvent(renderWebView({ onError }), eventName);

  expect(onError).toHaveBeenCalled();
});

test.each([
  [403, 0],
  [422, 0],
  [503, 1],
])('status %i calls onError %i times', (statusCode, expectedCallCount) => {
  const onError = jest.fn();

  fireEvent(renderWebView({ onError }), 'httpError', { nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedCallCount);
});

test('allows a srcdoc frame', () => {
  expect(renderWebView({})).toHaveProp('originWhitelist', expect.arrayContaining(['about:srcdoc']));
});

test('goes back in the page history', () => {
  const ref = createRef<WebViewHandle>();
  renderWebView({ ref });

  ref.current?.goBack();

  expect(mockGoBack).toHaveBeenCalled();
});

test('disables scripts for an HTML source', () => {
  expect(renderWebView({ source: { html: '<p>CV</p>' } })).toHaveProp('javaScriptEnabled', false);
});
