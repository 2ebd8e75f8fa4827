import type { NotificationItem } from '@jobfinch/core/api';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';
import { pollNotifications, presentBanners } from '../data/notificationBanners';
import { openNotificationStream } from '../data/notificationStream';
import { invalidateTags } from '../data/queryClient';
import { useServices } from '../services';
import { claimNotification } from '../stores/handledNotifications';
import { useIsSignedIn, useSessionStore } from '../stores/session';

const REFETCH_THROTTLE_MS = 500;
const BURST_DEBOUNCE_MS = 3000;
const BURST_MAX_WAIT_MS = 60_000;

/** Holds the stream while the app is in the foreground, and turns its notifications into refetches and banners. */
export function useNotificationStream(): void {
  const { apiUrl, push } = useServices();
  const token = useSessionStore((state) => state.token);
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const pendingJobAlerts = useRef<NotificationItem[]>([]);

  const refetchQueries = useThrottledCallback(
    () => void invalidateTags('notifications', 'applications'),
    REFETCH_THROTTLE_MS,
  );
  const presentJobAlerts = useDebouncedCallback(
    () => void presentBanners(push, pendingJobAlerts.current.splice(0)),
    BURST_DEBOUNCE_MS,
    { maxWait: BURST_MAX_WAIT_MS },
  );

  // An employer's answer is presented at once. Job alerts wait for the end of their burst and share one banner.
  const enqueueBanners = useEffectEvent((notifications: NotificationItem[]) => {
    const jobAlerts = notifications.filter(({ kind }) => kind === 'job_alert');
    const applicationUpdates = notifications.filter(({ kind }) => kind !== 'job_alert');
    pendingJobAlerts.current.push(...jobAlerts);
    if (jobAlerts.length > 0) presentJobAlerts();
    void presentBanners(push, applicationUpdates);
  });

  useEffect(() => push.onReceive(() => refetchQueries()), [push, refetchQueries]);

  useEffect(() => {
    if (!token || !isSignedIn || !isOnline || !isInForeground) return;

    function fetchMissedNotifications(): void {
      refetchQueries();
      // A failed poll claims nothing, so the next one presents its banners.
      pollNotifications().then(
        (notifications) => enqueueBanners(notifications),
        () => undefined,
      );
    }

    const closeStream = openNotificationStream({
      apiUrl,
      token,
      onNotification: async (notification) => {
        refetchQueries();
        if (await claimNotification(notification)) enqueueBanners([notification]);
      },
      onResync: fetchMissedNotifications,
      // The poll gets a 401, on which the API client ends the session.
      onUnauthorized: fetchMissedNotifications,
    });
    return () => {
      closeStream();
      // Timers do not run in the background.
      presentJobAlerts.flush();
    };
  }, [apiUrl, token, isSignedIn, isOnline, isInForeground, refetchQueries, presentJobAlerts]);
}
