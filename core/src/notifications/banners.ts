import type { NotificationTarget } from './target';
import type { NotificationItem } from '../api';

// A poll reads 100 notifications, so a higher count is not known exactly.
const MAX_EXACT_COUNT = 99;

const CHANNEL_RULES = {
  jobs: { maxSeparateCount: 1, summaryNoun: 'new job alerts' },
  applications: { maxSeparateCount: 3, summaryNoun: 'updates on your applications' },
};

type NotificationBanner = {
  id: string;
  channel: keyof typeof CHANNEL_RULES;
  title: string;
  body: string;
  data: Partial<NotificationTarget>;
};

function buildChannelBanners(
  channel: NotificationBanner['channel'],
  notifications: NotificationItem[],
): NotificationBanner[] {
  const { maxSeparateCount, summaryNoun } = CHANNEL_RULES[channel];
  if (notifications.length <= maxSeparateCount) {
    return notifications.map(({ id, title, body, refType, refId }) => ({
      id: String(id),
      channel,
      title,
      body,
      data: { id, refType, refId },
    }));
  }
  const count = notifications.length > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : notifications.length;
  return [
    {
      id: `${channel}-summary`,
      channel,
      title: `${count} ${summaryNoun}`,
      body: `Latest: ${notifications.at(-1)?.title}`,
      data: {},
    },
  ];
}

/** Returns the banners for notifications that arrived together, oldest first. Many share one summary. */
export function buildBanners(notifications: NotificationItem[]): NotificationBanner[] {
  const jobAlerts = notifications.filter(({ kind }) => kind === 'job_alert');
  const applicationUpdates = notifications.filter(({ kind }) => kind !== 'job_alert');
  return [...buildChannelBanners('jobs', jobAlerts), ...buildChannelBanners('applications', applicationUpdates)];
}
