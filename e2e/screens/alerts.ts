import type { Page } from '@playwright/test';

import { createLongTextApplication } from '../fixtures/longText';
import { setPushPermission } from '../fixtures/notifications';
import {
  createSeeker,
  expect,
  failRequests,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
} from '../harness';

const path = '/activity?segment=alerts';
const DIGEST_JOBS_URL = /\/notifications\/\d+\/jobs/;

async function openDigest(page: Page): Promise<void> {
  // Other scenes show this seeker's unread alerts.
  await failRequests(page, '/notifications/read');
  await openApp(page, { seeker: getSampleSeeker(), path });
  await page.getByRole('button', { name: /for “Data roles”/ }).tap();
}

scene('list', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
});

scene('list offline', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path });
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/Offline/)).toBeVisible();
});

scene('list with a permission offer', async ({ page }) => {
  await setPushPermission(page, 'undetermined');
  await openApp(page, { seeker: getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path });
  await expect(page.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/notifications');
  await openApp(page, { seeker: getSampleSeeker(), path });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/notifications');
  await openApp(page, { seeker: getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list end with long text', async ({ page }) => {
  const { employer, seeker, applicationId } = await createLongTextApplication();
  await employer.setStatus(applicationId, 'shortlisted');
  await employer.sendMessage(applicationId, 'Please bring your passport and proof of address. '.repeat(8));
  await openApp(page, { seeker, path });
  await expect(page.getByText('That’s all your alerts.')).toBeVisible();
});

scene('digest', async ({ page }) => {
  await openDigest(page);
  await expect(page.getByRole('button', { name: 'Edit subscription' })).toBeVisible();
});

scene('digest error', async ({ page }) => {
  await page.route(DIGEST_JOBS_URL, (route) => route.abort());
  await openDigest(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('digest loading', async ({ page }) => {
  // A route that is never fulfilled leaves the request pending.
  await page.route(DIGEST_JOBS_URL, () => undefined);
  await openDigest(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('digest empty', async ({ page }) => {
  await page.route(DIGEST_JOBS_URL, async (route) => {
    const digest = await (await route.fetch()).json();
    await route.fulfill({ json: { ...digest, items: [], nextPage: null } });
  });
  await openDigest(page);
  await expect(page.getByRole('heading', { name: 'No jobs to show' })).toBeVisible();
});

scene('digest offline', async ({ page }) => {
  await openDigest(page);
  await expect(page.getByRole('button', { name: 'Edit subscription' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing these jobs/)).toBeVisible();
});
