import { expect, test } from 'vitest';

import { buildBanners } from './banners';
import { parseNotificationTarget } from './target';
import type { NotificationItem, NotificationKind } from '../api';

function buildNotifications(kind: NotificationKind, count: number) {
  const refType = kind === 'job_alert' ? 'job' : 'application';
  return Array.from(
    { length: count },
    (_, id) => ({ id, kind, refType, refId: 7, title: `${kind} ${id}` }) as NotificationItem,
  );
}

test.each([
  ['job_alert', 0, []],
  ['job_alert', 1, ['job_alert 0']],
  ['job_alert', 2, ['2 new job alerts']],
  ['job_alert', 200, ['99+ new job alerts']],
  ['hr_message', 3, ['hr_message 0', 'hr_message 1', 'hr_message 2']],
  ['status_change', 4, ['4 updates on your applications']],
] as const)('%s × %i gives the banners %j', (kind, count, expectedTitles) => {
  expect(buildBanners(buildNotifications(kind, count)).map(({ title }) => title)).toEqual(expectedTitles);
});

test('a message keeps its own banner during a burst of job alerts', () => {
  const banners = buildBanners([...buildNotifications('job_alert', 50), ...buildNotifications('hr_message', 1)]);

  expect(banners).toMatchObject([{ channel: 'jobs' }, { channel: 'applications', title: 'hr_message 0' }]);
});

test.each([
  [1, { id: 0, refType: 'job', refId: 7 }],
  [2, undefined],
])('the banner of %i job alerts has the target %j', (count, expectedTarget) => {
  const [banner] = buildBanners(buildNotifications('job_alert', count));

  expect(parseNotificationTarget(banner?.data)).toEqual(expectedTarget);
});
