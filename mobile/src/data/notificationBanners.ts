import { listNotifications, type NotificationItem } from '@jobfinch/core/api';
import { buildBanners } from '@jobfinch/core/notifications';

import { restoreSession } from './session';
import type { AppServices, PushService } from '../services';
import { claimNotificationPage } from '../stores/handledNotifications';
import { getUserId, useSessionStore } from '../stores/session';

const POLL_PAGE_SIZE = 100;

export async function presentBanners(push: PushService, notifications: NotificationItem[]): Promise<void> {
  if (!useSessionStore.getState().account?.notificationsEnabled) return;
  // The user can sign out between a notification's arrival and its banner.
  const ownNotifications = notifications.filter(({ userId }) => userId === getUserId());
  for (const { channel, ...message } of buildBanners(ownNotifications)) {
    await push.presentNotification(message, channel);
  }
}

/** Resolves with the unread notifications that this phone has not handled before, oldest first. */
export async function pollNotifications(): Promise<NotificationItem[]> {
  const userId = getUserId();
  if (!userId) return [];
  const { data } = await listNotifications({ query: { unread: true, pageSize: POLL_PAGE_SIZE } });
  return userId === getUserId() ? (await claimNotificationPage(userId, data)).reverse() : [];
}

export async function runBackgroundPoll(services: AppServices): Promise<void> {
  if (!useSessionStore.getState().token) await restoreSession(services);
  await presentBanners(services.push, await pollNotifications());
}
