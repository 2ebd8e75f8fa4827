import { act, screen, waitFor } from '@testing-library/react-native';

import { editCv } from '../../data/cv';
import { buildCv, EMPTY_CV } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp, TEST_TOKEN } from '../../testing/renderApp';

const route = { name: 'Tabs', params: { screen: 'Profile' } } as const;

test('an empty CV shows the prompt to create one', async () => {
  api.onGet('/cv').reply(200, EMPTY_CV);

  await renderApp({ route });

  expect(await screen.findByRole('heading', { name: 'Create your CV' })).toBeOnTheScreen();
});

test('the profile is marked as cached while offline', async () => {
  api.onGet('/cv').reply(200, buildCv());
  await renderApp({ route });
  await screen.findByRole('button', { name: 'Edit CV' });

  await act(async () => setNetworkConnected(false));

  expect(await screen.findByText(/^Offline. Showing your profile/)).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  await renderApp({ route });

  await pressControl('Sign out');

  await waitFor(() =>
    expect(api.history.post).toMatchObject([
      { url: '/auth/signout', headers: { Authorization: `Bearer ${TEST_TOKEN}` } },
    ]),
  );
});

test('signing out with unsynced edits asks first', async () => {
  api.onGet('/cv').reply(200, buildCv());
  const services = await renderApp({ route });
  services.confirmAction.mockResolvedValue(false);
  await screen.findByRole('button', { name: 'Edit CV' });
  await act(async () => {
    setNetworkConnected(false);
    editCv((cv) => ({ ...cv, about: 'Unsynced' }));
  });

  await pressControl('Sign out');

  expect(services.confirmAction).toHaveBeenCalled();
  expect(services.tokenStorage.deleteToken).not.toHaveBeenCalled();
});
