import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startSession } from './session';
import { pressControl } from '../testing/interactions';
import { setNetworkConnected } from '../testing/networkMock';
import { api, renderApp, TEST_ACCOUNT } from '../testing/renderApp';

const route = { name: 'Settings' } as const;

function startWrite() {
  fireEvent(screen.getByRole('switch', { name: 'Email updates' }), 'valueChange', false);
}

async function signInAfterRefusedWrite(userId: string) {
  api.onPatch('/me').replyOnce(401, { code: 'unauthorized' });
  const services = await renderApp({ route });
  startWrite();
  await screen.findByRole('heading', { name: 'Sign in to change this setting' });
  await act(() => startSession(services, { token: 'new-token', user: { ...TEST_ACCOUNT, id: userId } }));
  await screen.findByRole('switch', { name: 'Email updates' });
}

test('an offline write shows a toast and sends nothing', async () => {
  setNetworkConnected(false);
  await renderApp({ route });

  startWrite();

  expect(await screen.findByText('Connect to change this setting.')).toBeOnTheScreen();
  expect(api.history.patch).toEqual([]);
});

test('a timeout offers Retry, which repeats the write', async () => {
  api.onPatch('/me').timeout();
  await renderApp({ route });
  startWrite();

  await pressControl('Retry');

  await waitFor(() => expect(api.history.patch).toHaveLength(2));
});

test('a second attempt removes the toast of the first', async () => {
  api.onPatch('/me').timeoutOnce().onPatch('/me').reply(200, TEST_ACCOUNT);
  await renderApp({ route });
  startWrite();
  await screen.findByRole('button', { name: 'Retry' });

  await act(async () => startWrite());

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a write that got 401 is repeated with the new token', async () => {
  await signInAfterRefusedWrite(TEST_ACCOUNT.id);

  await waitFor(() => expect(api.history.patch[1]?.headers?.Authorization).toBe('Bearer new-token'));
});

test('a write that got 401 is dropped when another account signs in', async () => {
  await signInAfterRefusedWrite('user-2');

  expect(api.history.patch).toHaveLength(1);
});
