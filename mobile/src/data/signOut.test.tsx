import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { startSession } from './session';
import { navigationRef } from '../navigation/navigationRef';
import { setNoteDraft } from '../stores/noteDrafts';
import { pressControl } from '../testing/interactions';
import { buildJobSummary } from '../testing/jobFactories';
import { api, renderApp, TEST_ACCOUNT } from '../testing/renderApp';

const route = { name: 'Tabs', params: { screen: 'Profile' } } as const;

test('jobs load again after an account whose deletion is pending signs out', async () => {
  api.onGet('/jobs').reply(200, { items: [buildJobSummary()], nextPage: null, correctedQuery: null });
  const account = { ...TEST_ACCOUNT, deletionRequestedAt: '2027-01-02T09:00:00Z', purgeAt: '2027-01-30T09:00:00Z' };
  await renderApp({ route, account });

  await pressControl('Sign out');
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Jobs' }));

  expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
});

test('signing out keeps the note draft of another account', async () => {
  const services = await renderApp({ route });
  await act(async () => setNoteDraft(5, 'Call on Monday'));
  await act(() => startSession(services, { token: 'other-token', user: { ...TEST_ACCOUNT, id: 'user-2' } }));

  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in or register' });

  expect(await AsyncStorage.getItem('noteDrafts')).toContain('Call on Monday');
});
