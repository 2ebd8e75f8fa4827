import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { navigationRef } from '../../navigation/navigationRef';
import type { FakeServices } from '../../testing/fakeServices';
import { pressControl } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const CHECKOUT_URL = 'https://pay.example.com/checkout';

function renderBrowser(): Promise<FakeServices> {
  return renderApp({
    account: null,
    route: { name: 'TrainingRegistration', params: { url: 'https://lumen.example.com/' } },
  });
}

function emitPageEvent(name: 'progress' | 'navigate' | 'error', payload?: unknown): void {
  fireEvent(screen.getByLabelText('Registration page'), name, payload);
}

async function renderSecondPage(url = CHECKOUT_URL): Promise<FakeServices> {
  const services = await renderBrowser();
  emitPageEvent('navigate', { url, canGoBack: true });
  return services;
}

it('shows the progress until the page has loaded', async () => {
  await renderBrowser();

  emitPageEvent('progress', 0.4);
  expect(screen.getByRole('progressbar', { name: 'Loading the page' })).toHaveAccessibilityValue({ now: 40 });

  emitPageEvent('progress', 1);
  expect(screen.queryByRole('progressbar', { name: 'Loading the page' })).toBeNull();
});

it.each([
  [CHECKOUT_URL, 'pay.example.com'],
  ['http://pay.example.com/', 'pay.example.com (not secure)'],
])('names the site of %s', async (url, expectedName) => {
  await renderSecondPage(url);

  expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
});

it('has no previous page at first', async () => {
  await renderBrowser();

  expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
});

it('returns to the previous page', async () => {
  const { webViewHandle } = await renderSecondPage();

  await pressControl('Previous page');

  expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
});

it('gives the hardware back button to the page’s history', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { webViewHandle } = await renderSecondPage();
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => expect(handleBackPress()).toBe(true));

  expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
});

it('closes from any page', async () => {
  await renderSecondPage();

  await pressControl('Close');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs');
});

it('retries the page that failed, not the blank page that replaced it', async () => {
  await renderSecondPage();
  emitPageEvent('navigate', { url: 'about:blank', canGoBack: true });
  emitPageEvent('error');

  await pressControl('Retry');

  expect(screen.getByLabelText('Registration page')).toHaveProp('source', { uri: CHECKOUT_URL });
});

it('opens the current page in the system browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSecondPage();

  await pressControl('Open in browser');

  expect(openUrl).toHaveBeenCalledWith(CHECKOUT_URL);
});
