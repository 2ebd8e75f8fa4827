import type { Page } from '@playwright/test';

import {
  createSeeker,
  expect,
  failRequests,
  getSampleEmployer,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
  type Seeker,
} from '../harness';

async function openFromSubscriptions(page: Page, seeker: Seeker, ...buttonNames: string[]): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  for (const name of ['Subscriptions', ...buttonNames]) await page.getByRole('button', { name }).tap();
}

scene('list', async ({ page }) => {
  await openFromSubscriptions(page, getSampleSeeker());
  await expect(page.getByRole('switch', { name: 'Alerts for Data roles' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await openFromSubscriptions(page, await createSeeker());
  await expect(page.getByRole('heading', { name: 'Hear about new jobs first' })).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/subscriptions');
  await openFromSubscriptions(page, getSampleSeeker());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('list offline', async ({ page }) => {
  await openFromSubscriptions(page, getSampleSeeker());
  await expect(page.getByRole('switch', { name: 'Alerts for Data roles' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline. Showing your subscriptions/)).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/subscriptions');
  await openFromSubscriptions(page, getSampleSeeker());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list at the limit', async ({ page }) => {
  const seeker = await createSeeker();
  for (let index = 0; index < 10; index += 1) {
    await seeker.createSubscription({
      name: 'Senior reporting roles in the North West',
      skills: ['SQL', 'Python', 'Power BI', 'Tableau'],
      categories: ['Data and analytics'],
      regions: ['Manchester', 'Leeds'],
    });
  }
  await seeker.api.put(`/subscriptions/followed-companies/${getSampleEmployer('Northwave').id}`);
  await openFromSubscriptions(page, seeker);
  await expect(page.getByText('Delete one to add another')).toBeVisible();
});

scene('editor', async ({ page }) => {
  await openFromSubscriptions(page, getSampleSeeker(), 'SQL at Northwave');
  await page.getByRole('searchbox').fill('pow');
  await expect(page.getByRole('button', { name: 'Add skill Power BI' })).toBeVisible();
});

scene('editor of followed companies', async ({ page }) => {
  const seeker = await createSeeker();
  await seeker.api.put(`/subscriptions/followed-companies/${getSampleEmployer('Northwave').id}`);
  await openFromSubscriptions(page, seeker, 'Followed companies');
  await expect(page.getByText(/match.* right now/)).toBeVisible();
});

scene('editor search error', async ({ page }) => {
  await failRequests(page, '/subscriptions/');
  await openFromSubscriptions(page, getSampleSeeker(), 'SQL at Northwave');
  await page.getByRole('searchbox').fill('pow');
  await expect(page.getByText('Couldn’t search.')).toBeVisible();
});

scene('editor without criteria', async ({ page }) => {
  await openFromSubscriptions(page, getSampleSeeker(), 'New subscription', 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('editor industry sheet', async ({ page }) => {
  await openFromSubscriptions(page, getSampleSeeker(), 'New subscription', 'Add industry');
  await page.getByRole('checkbox', { name: 'Technology' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Technology' })).toBeChecked();
});
