import { axiosInstance, type Account } from '@jobfinch/core/api';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { createFakeServices, type FakeServices } from './fakeServices';
import { resetAllStores } from './zustandMock';
import { App } from '../../App';
import { queryClient } from '../data/queryClient';
import { navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/types';
import { useSessionStore } from '../stores/session';

export const TEST_TOKEN = 'test-token';

export const TEST_ACCOUNT: Account = {
  id: 'user-1',
  email: 'maya@example.com',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  notificationsEnabled: true,
  emailUpdatesEnabled: true,
  createdAt: '2027-01-01T09:00:00Z',
  deletionRequestedAt: null,
  purgeAt: null,
};

/**
 * Answers the app's requests: `api.onGet('/jobs').reply(200, page)`. A request without a handler gets 404.
 * `api.history` holds each request, with its path in `url` and its query string in `params`, a `URLSearchParams`.
 */
export const api = new MockAdapter(axiosInstance);

axiosInstance.interceptors.request.use((config) => {
  const { pathname, searchParams } = new URL(config.url ?? '');
  return { ...config, url: pathname, params: searchParams };
});

afterEach(() => {
  api.reset();
  queryClient.clear();
  resetAllStores();
});

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Renders the whole app, signed in unless `account` is null, and opens `route` above the Jobs tab. */
export async function renderApp({
  route,
  account = TEST_ACCOUNT,
  services = createFakeServices(),
}: { route?: Route; account?: Account | null; services?: FakeServices } = {}): Promise<FakeServices> {
  if (account) await services.tokenStorage.writeToken(TEST_TOKEN);
  useSessionStore.setState({ account });
  await renderAsync(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 30_000 });
  if (route) await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { ...route, pop: true } }));
  return services;
}
