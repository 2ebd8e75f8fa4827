import {
  getUnreadCountOptions,
  listDigestJobsInfiniteOptions,
  listNotificationsInfiniteOptions,
  markNotificationsRead,
  type DigestPage,
  type NotificationSelection,
  type PageNotificationItem,
} from '@jobfinch/core/api';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTags, pagingOptions } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices } from '../services';
import { useIsSignedIn } from '../stores/session';

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<PageNotificationItem>> {
  return useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...pagingOptions, enabled: useIsSignedIn() });
}

export function useUnreadCount(): number {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({ ...getUnreadCountOptions(), enabled: isSignedIn });
  return isSignedIn ? (data?.count ?? 0) : 0;
}

export function useDigestJobs(notificationId: number): UseInfiniteQueryResult<InfiniteData<DigestPage>> {
  return useInfiniteQuery({
    ...listDigestJobsInfiniteOptions({ path: { notificationId } }),
    ...pagingOptions,
    initialPageParam: { path: { notificationId } },
    enabled: useIsSignedIn(),
  });
}

async function markRead(selection: NotificationSelection): Promise<void> {
  await markNotificationsRead({ body: selection });
  await invalidateTags('notifications');
}

/** For a side effect of opening a screen. After a failure the notification stays unread, which needs no message. */
export function markReadSilently(selection: NotificationSelection): void {
  markRead(selection).catch(() => undefined);
}

/** Its variable is the newest id on screen, so that a notification that arrives meanwhile stays unread. */
export function useMarkAllRead(): WriteMutation<void, number> {
  const { push } = useServices();
  return useWriteMutation({
    action: 'mark your alerts as read',
    mutationFn: (upToId: number) => markRead({ upToId }),
    onSuccess: () => void push.dismissAll(),
  });
}

/** Marks an application's notifications as read while its screen has focus. */
export function useMarkApplicationRead(applicationId: number): void {
  const isFocused = useIsFocused();
  const unreadCount = useUnreadCount();
  useEffect(() => {
    if (isFocused && unreadCount > 0) markReadSilently({ applicationId });
  }, [applicationId, isFocused, unreadCount]);
}
