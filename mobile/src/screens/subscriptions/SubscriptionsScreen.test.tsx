import type { SubscriptionDetail } from '@jobfinch/core/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSubscription, getRequestBodies, mockSubscriptions } from '../../testing/alertFactories';
import { pressControl } from '../../testing/interactions';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

async function renderSubscriptions(items: SubscriptionDetail[]) {
  mockSubscriptions(items);
  await renderApp({ route: { name: 'Subscriptions' } });
}

async function pauseSubscription() {
  fireEvent(await screen.findByRole('switch', { name: 'Alerts for Data roles' }), 'valueChange', false);
}

test('shows the criteria and frequency of a subscription', async () => {
  await renderSubscriptions([buildSubscription({ types: ['remote'] })]);

  expect(await screen.findByRole('button', { name: /Data roles/ })).toHaveTextContent(/SQL · Remote/);
  expect(screen.getByText('Daily at 09:00')).toBeOnTheScreen();
});

test('opens the editor from the empty state', async () => {
  await renderSubscriptions([]);

  await pressControl('New subscription');

  expect(await screen.findByLabelText('Keywords')).toBeOnTheScreen();
});

test('pauses a subscription with its switch', async () => {
  await renderSubscriptions([buildSubscription()]);

  await pauseSubscription();

  await waitFor(() =>
    expect(getRequestBodies('/subscriptions/1')).toMatchObject([{ active: false, skillIds: ['sql'] }]),
  );
});

test('restores the switch when the request fails', async () => {
  api.onPut('/subscriptions/1').reply(503);
  await renderSubscriptions([buildSubscription()]);

  await pauseSubscription();

  expect(await screen.findByText('Couldn’t save this subscription')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('blocks the switch while offline', async () => {
  await renderSubscriptions([buildSubscription()]);
  await screen.findByRole('switch');
  await act(async () => setNetworkConnected(false));

  await pauseSubscription();

  expect(await screen.findByText('Connect to save this subscription.')).toBeOnTheScreen();
  expect(api.history.put).toEqual([]);
});

describe('the limit of 10', () => {
  const nineSubscriptions = Array.from({ length: 9 }, (_, index) => buildSubscription({ id: index + 2 }));

  test('replaces New subscription with an explanation', async () => {
    await renderSubscriptions([buildSubscription(), ...nineSubscriptions]);

    await screen.findByText(/up to 10 subscriptions/);
    expect(screen.queryByRole('button', { name: 'New subscription' })).toBeNull();
  });

  test('does not count the follow list', async () => {
    await renderSubscriptions([buildSubscription({ isFollowList: true }), ...nineSubscriptions]);

    expect(await screen.findByRole('button', { name: 'New subscription' })).toBeOnTheScreen();
  });
});
