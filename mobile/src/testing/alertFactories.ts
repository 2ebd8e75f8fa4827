import type { NotificationItem, SubscriptionDetail } from '@jobfinch/core/api';

import { api, TEST_ACCOUNT } from './renderApp';

export function buildStatusNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: 1,
    userId: TEST_ACCOUNT.id,
    kind: 'status_change',
    event: 'shortlisted',
    refType: 'application',
    refId: 7,
    title: 'You were shortlisted',
    body: 'Data Analyst at Northwave',
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildJobAlert(overrides: Partial<NotificationItem> = {}): NotificationItem {
  const title = 'New job at Northwave';
  return buildStatusNotification({ kind: 'job_alert', event: 'new_job', refType: 'job', title, ...overrides });
}

export function mockNotifications(items: NotificationItem[]): void {
  api.onGet('/notifications').reply(200, { items, nextPage: null });
  api.onGet('/notifications/unread-count').reply(200, { count: items.filter(({ read }) => !read).length });
  api.onPost('/notifications/read').reply(200, { count: 0 });
}

export function buildSubscription(overrides: Partial<SubscriptionDetail> = {}): SubscriptionDetail {
  return {
    id: 1,
    name: 'Data roles',
    companyIds: [],
    companies: [],
    skillIds: ['sql'],
    skills: [{ id: 'sql', name: 'SQL' }],
    categoryIds: [],
    categories: [],
    industryIds: [],
    industries: [],
    regionIds: [],
    regions: [],
    types: [],
    keywords: '',
    frequency: 'daily',
    active: true,
    isFollowList: false,
    lastSentAt: null,
    ...overrides,
  };
}

export function mockSubscriptions(items: SubscriptionDetail[]): void {
  api.onGet('/subscriptions').reply(200, { items, nextPage: null, maxCount: 10 });
}

/** The parsed JSON bodies that the app sent to `path`, oldest first. */
export function getRequestBodies(path: string): object[] {
  return api.history.filter(({ url, data }) => url === path && data).map(({ data }) => JSON.parse(data));
}
