import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { endSession, startSession } from '../../data/session';
import { navigationRef } from '../../navigation/navigationRef';
import { editLetterDraft } from '../../stores/letterDrafts';
import { pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

const CONFIRMATION = 'Your account will be deleted';

function renderScreen() {
  api.onGet('/me').reply(200, TEST_ACCOUNT);
  return renderApp({ route: { name: 'DeleteAccount' } });
}

function revokeToken() {
  api.onGet('/me').reply(401, { code: 'unauthorized' });
}

test('drafts are removed even if the session ends before the response', async () => {
  const services = await renderScreen();
  api.onDelete('/me').reply(() => endSession(services).then(() => [204]));
  await act(async () => editLetterDraft('draft-1', { title: 'Unsynced letter' }));

  await pressControl('Delete my account');
  await screen.findByText(CONFIRMATION);

  expect(await AsyncStorage.getItem('letterDrafts')).not.toContain('Unsynced letter');
});

test('a 401 after a lost response confirms the deletion, and does not leave Sign in open', async () => {
  api.onDelete('/me').networkError();
  await renderScreen();
  await pressControl('Delete my account');
  await screen.findByText('Couldn’t delete your account');
  revokeToken();

  await pressControl('Retry');

  await screen.findByText(CONFIRMATION);
  expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs');
});

test('a session that ends after a refused request confirms no deletion', async () => {
  api.onDelete('/me').reply(429, { code: 'rate_limited' }, { 'retry-after': '60' });
  const services = await renderScreen();
  await pressControl('Delete my account');
  await screen.findByText('Couldn’t delete your account');

  await act(() => endSession(services));

  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});

describe('with a token that had already expired', () => {
  async function attemptDeletion() {
    const services = await renderScreen();
    revokeToken();
    await pressControl('Delete my account');
    await screen.findByRole('heading', { name: 'Sign in to continue' });
    return services;
  }

  test('no deletion is confirmed', async () => {
    await attemptDeletion();

    expect(screen.queryByText(CONFIRMATION)).toBeNull();
  });

  test('the next sign-in does not delete the account', async () => {
    const services = await attemptDeletion();
    api.onGet('/me').reply(200, TEST_ACCOUNT);

    await act(() => startSession(services, { token: 'new-token', user: TEST_ACCOUNT }));

    await screen.findByRole('button', { name: 'Delete my account', busy: false });
    expect(api.history.delete).toEqual([]);
  });
});
