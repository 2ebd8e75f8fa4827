import type { NotificationItem } from '@jobfinch/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { runBackgroundPoll } from '../data/notificationBanners';
import { endSession } from '../data/session';
import { navigationRef } from '../navigation/navigationRef';
import type { PushService } from '../services';
import { buildJobAlert, buildStatusNotification, mockNotifications } from '../testing/alertFactories';
import { createFakeServices } from '../testing/fakeServices';
import { FakeWebSocket, getLatestSocket } from '../testing/fakeWebSocket';
import { setNetworkConnected } from '../testing/networkMock';
import { api, renderApp, TEST_ACCOUNT } from '../testing/renderApp';

const TAPPED_BANNER = { id: '3', title: '', body: '', data: { id: 3, refType: 'job', refId: 7 } };

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

async function streamNotifications(...notifications: NotificationItem[]) {
  await act(async () => {
    for (const notification of notifications) getLatestSocket().emitMessage({ type: 'notification', notification });
  });
}

function getBannerTitles(push: PushService) {
  return jest.mocked(push.presentNotification).mock.calls.map(([message]) => message.title);
}

async function renderAfterFirstPoll(existingNotifications: NotificationItem[] = []) {
  mockNotifications(existingNotifications);
  const services = await renderApp();
  await act(() => runBackgroundPoll(services));
  return services;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('banners', () => {
  test('a streamed notification is not repeated by the background poll', async () => {
    const services = await renderAfterFirstPoll();
    mockNotifications([buildStatusNotification()]);

    await streamNotifications(buildStatusNotification());
    await act(() => runBackgroundPoll(services));

    expect(getBannerTitles(services.push)).toEqual(['You were shortlisted']);
  });

  test('a polled notification is not repeated by the stream', async () => {
    const services = await renderAfterFirstPoll();
    mockNotifications([buildStatusNotification({ title: 'Polled' })]);

    await act(() => runBackgroundPoll(services));
    await streamNotifications(buildStatusNotification());

    expect(getBannerTitles(services.push)).toEqual(['Polled']);
  });

  test('a reconnect presents what the stream missed', async () => {
    const { push } = await renderAfterFirstPoll();
    mockNotifications([buildStatusNotification()]);

    act(() => getLatestSocket().emitMessage({ type: 'ready' }));

    await waitFor(() => expect(getBannerTitles(push)).toEqual(['You were shortlisted']));
  });

  test('notifications that predate the sign-in get none', async () => {
    const { push } = await renderAfterFirstPoll([buildStatusNotification()]);

    expect(getBannerTitles(push)).toEqual([]);
  });

  test('200 job alerts share one summary', async () => {
    const { push } = await renderAfterFirstPoll();

    await streamNotifications(...Array.from({ length: 200 }, (_, index) => buildJobAlert({ id: index + 1 })));

    await waitFor(() => expect(getBannerTitles(push)).toEqual(['99+ new job alerts']), { timeout: 30_000 });
  });

  test('a pending job alert is presented when the app enters the background', async () => {
    const { push } = await renderAfterFirstPoll();
    await streamNotifications(buildJobAlert());

    setAppState('background');

    expect(getBannerTitles(push)).toEqual(['New job at Northwave']);
  });

  test('a user who switched notifications off gets none, and no background poll', async () => {
    const { push } = await renderApp({ account: { ...TEST_ACCOUNT, notificationsEnabled: false } });

    await streamNotifications(buildStatusNotification());

    expect(getBannerTitles(push)).toEqual([]);
    expect(push.setBackgroundPollEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe('taps', () => {
  test('the tap that launched the app opens its screen', async () => {
    const services = createFakeServices();
    services.push.onOpen.mockImplementationOnce((listener) => {
      listener(TAPPED_BANNER);
      return jest.fn();
    });

    await renderApp({ services });

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: 7 } }),
    );
  });

  test('a tap does not stack a screen that is already open', async () => {
    const { push } = await renderApp();

    await act(async () => push.emitOpen(TAPPED_BANNER));
    await act(async () => push.emitOpen(TAPPED_BANNER));

    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'JobDetail']);
  });

  test('a summary opens Alerts', async () => {
    const { push } = await renderApp();

    await act(async () => push.emitOpen({ ...TAPPED_BANNER, data: {} }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Activity', params: { segment: 'alerts' } });
  });
});

describe('lifecycle', () => {
  test('a guest has no stream', async () => {
    await renderApp({ account: null });

    expect(FakeWebSocket.instances).toEqual([]);
  });

  test.each([
    ['in the background', (isAvailable: boolean) => setAppState(isAvailable ? 'active' : 'background')],
    ['offline', (isAvailable: boolean) => act(() => setNetworkConnected(isAvailable))],
  ])('the stream closes while %s and reopens afterwards', async (_description, setAvailable) => {
    await renderApp();

    setAvailable(false);
    expect(getLatestSocket().close).toHaveBeenCalled();

    setAvailable(true);
    expect(getLatestSocket().close).not.toHaveBeenCalled();
  });

  test('a revoked token leads to Sign in', async () => {
    await renderAfterFirstPoll();
    api.onGet('/notifications').reply(401, { code: 'unauthorized' });

    act(() => getLatestSocket().emitClose(4401));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn'));
  });

  test('signing out leaves nothing for the next account', async () => {
    const services = await renderAfterFirstPoll();
    await streamNotifications(buildJobAlert());

    await act(() => endSession(services));

    expect(getBannerTitles(services.push)).toEqual([]);
    expect(services.push.dismissAll).toHaveBeenCalled();
    expect(services.push.setBackgroundPollEnabled.mock.calls).toEqual([[true], [false]]);
    expect(await AsyncStorage.getItem('handledNotifications')).toBeNull();
  });
});
