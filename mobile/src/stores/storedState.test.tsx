// The fixture is AsyncStorage in the format of version 1.0.0. Never edit it: a changed format needs a migration.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, screen, waitFor } from '@testing-library/react-native';

import { useAppearanceStore } from './appearance';
import { useCvTemplateStore } from './cvTemplate';
import { claimNotification } from './handledNotifications';
import { useJobSearchStore } from './jobSearch';
import { useNoteDraft } from './noteDrafts';
import { getUserId } from './session';
import { restoreCache } from '../data/persistedCache';
import { queryClient } from '../data/queryClient';
import { serveCv } from '../testing/cvApp';
import { createLetterReply } from '../testing/letterFactories';
import { setNetworkConnected } from '../testing/networkMock';
import { api, renderApp } from '../testing/renderApp';
import storedItems from '../testing/storage-1.0.0.json';
import { rehydrateAllStores } from '../testing/zustandMock';

const mockExpoConfig = { version: '' };

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    get expoConfig() {
      return mockExpoConfig;
    },
  },
}));

beforeEach(async () => {
  // A cache expires after 14 days.
  const items = { ...storedItems, queryCache: { ...storedItems.queryCache, timestamp: Date.now() } };
  await AsyncStorage.multiSet(Object.entries(items).map(([key, value]) => [key, JSON.stringify(value)]));
  await rehydrateAllStores();
});

test.each([
  ['account', getUserId, 'user-1'],
  ['appearance', () => useAppearanceStore.getState().appearance, 'dark'],
  ['CV template', () => useCvTemplateStore.getState().template, 'classic'],
  ['recent search', () => useJobSearchStore.getState().recentSearches[0], 'analyst'],
])('the stored %s is restored', (_name, getValue, expected) => {
  expect(getValue()).toBe(expected);
});

test('a stored note draft is restored', () => {
  expect(renderHook(() => useNoteDraft(5)).result.current).toBe('Call on Monday');
});

test('a stored handled notification stays handled', async () => {
  expect(await claimNotification({ id: 3, userId: 'user-1' })).toBe(false);
});

test('a stored CV draft syncs', async () => {
  const server = serveCv();

  await renderApp();

  await waitFor(() => expect(server.cv.about).toBe('I turn figures into decisions.'));
});

test('a stored unfinished form opens with its input', async () => {
  serveCv();
  const entryId = storedItems.cvForms.state.forms[0]?.location.entryId;

  await renderApp({ route: { name: 'CvSection', params: { location: { section: 'experience', entryId } } } });

  expect(await screen.findByDisplayValue('Ran the night shift')).toBeOnTheScreen();
});

test('a stored letter draft syncs', async () => {
  api.onPut('/cover-letters/7').reply(createLetterReply(7));

  await renderApp();

  await waitFor(() =>
    expect(api.history.put.find(({ url }) => url === '/cover-letters/7')?.data).toContain('Dear hiring team,'),
  );
});

test('the stored query cache is shown offline', async () => {
  mockExpoConfig.version = '1.0.0';
  setNetworkConnected(false);

  await renderApp({ route: { name: 'JobDetail', params: { jobId: 1 } } });

  expect(await screen.findByText('You will turn sales data into reports.')).toBeOnTheScreen();
});

test('another app version discards the stored query cache', async () => {
  mockExpoConfig.version = '1.0.1';

  await restoreCache('user-1');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
