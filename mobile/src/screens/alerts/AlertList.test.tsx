import type { NotificationItem } from '@jobfinch/core/api';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import {
  buildJobAlert,
  buildStatusNotification,
  getRequestBodies,
  mockNotifications,
} from '../../testing/alertFactories';
import { createFakeServices } from '../../testing/fakeServices';
import { getLatestSocket } from '../../testing/fakeWebSocket';
import { pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

async function renderAlerts(items: NotificationItem[], services = createFakeServices()) {
  mockNotifications(items);
  await renderApp({ services, route: { name: 'Tabs', params: { screen: 'Activity', params: { segment: 'alerts' } } } });
}

test('separates today’s alerts from earlier ones', async () => {
  const recentAlert = buildStatusNotification({ id: 2 });
  // With the real clock, the date could change between building the alert and rendering it.
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(recentAlert.createdAt));
  try {
    await renderAlerts([recentAlert, buildJobAlert({ createdAt: '2020-01-05T09:00:00Z' })]);

    expect(await screen.findAllByRole('heading', { name: /Today|Earlier/ })).toHaveLength(2);
  } finally {
    nowSpy.mockRestore();
  }
});

test('the empty state opens the subscription editor', async () => {
  await renderAlerts([]);

  await pressControl('Create a job alert');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SubscriptionEditor');
});

test('adds a streamed alert without a refresh', async () => {
  await renderAlerts([]);
  await screen.findByRole('heading', { name: 'No alerts yet' });
  const notification = buildJobAlert();
  mockNotifications([notification]);

  await act(async () => getLatestSocket().emitMessage({ type: 'notification', notification }));

  expect(await screen.findByRole('button', { name: 'Unread' })).toHaveTextContent(/New job at Northwave/);
});

test('marks the alerts on screen as read', async () => {
  await renderAlerts([buildStatusNotification({ id: 2 }), buildJobAlert()]);
  await screen.findByRole('button', { name: 'Mark all read' });
  mockNotifications([buildStatusNotification({ id: 2, read: true }), buildJobAlert({ read: true })]);

  await pressControl('Mark all read');

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread|Mark all read/ })).toHaveLength(0));
  expect(getRequestBodies('/notifications/read')).toEqual([{ upToId: 2 }]);
});

test.each([
  { name: 'JobDetail', params: { jobId: 7 }, notification: buildJobAlert() },
  { name: 'ApplicationDetail', params: { applicationId: 7 }, notification: buildStatusNotification() },
])('a tap marks the alert as read and opens $name', async ({ notification, ...expectedRoute }) => {
  await renderAlerts([notification]);

  await pressControl(/^Unread/);

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  expect(getRequestBodies('/notifications/read')).toContainEqual({ ids: [1] });
});

test('a digest opens the list of its jobs', async () => {
  const digest = buildJobAlert({ id: 5, event: 'digest', refType: 'subscription' });
  const items = [buildJobSummary({ title: 'BI Developer' })];
  api.onGet('/notifications/5/jobs').reply(200, { ...digest, subscriptionId: 7, items, nextPage: null });
  await renderAlerts([digest]);

  await pressControl(/^Unread/);

  expect(await screen.findByText('BI Developer')).toBeOnTheScreen();
});

test('offers notifications when the permission is undecided', async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue('undetermined');
  await renderAlerts([buildJobAlert()], services);

  await pressControl('Turn on');

  expect(services.push.register).toHaveBeenCalledTimes(1);
});
