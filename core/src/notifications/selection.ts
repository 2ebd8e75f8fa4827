import type { NotificationItem, NotificationSelection } from '../api';

/** Returns whether `POST /notifications/read` with `selection` marks `notification`. */
export function isNotificationSelected(notification: NotificationItem, selection: NotificationSelection): boolean {
  const { ids, upToId, applicationId } = selection;
  if (ids && !ids.includes(notification.id)) return false;
  if (upToId && notification.id > upToId) return false;
  return !applicationId || (notification.refType === 'application' && notification.refId === applicationId);
}
