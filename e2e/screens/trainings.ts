import type { Page, Route } from '@playwright/test';

import { serveEmptyList } from '../fixtures/emptyList';
import {
  createEmployer,
  createSeeker,
  expect,
  failRequests,
  getRelativeDate,
  getSampleSeeker,
  getSampleTraining,
  goOffline,
  holdRequests,
  openApp,
  scene,
} from '../harness';

const LONG_TRAINING = {
  title:
    'Level 5 Diploma in Leadership and Management for Residential Childcare, Adult Social Care and Community Health Services, with Assessed Workplace Practice',
  provider: 'The Northern Institute of Continuing Professional Education',
  priceText: '£2,450, or twelve monthly payments of £215, with bursaries available',
  region: 'Manchester',
  startDate: getRelativeDate(-3),
};

const REGISTRATION_PAGE = '<html lang="en"><title>Register</title><main><h1>Book a seat</h1></main></html>';

async function openRegistration(page: Page, handleRequest: (route: Route) => Promise<void>): Promise<void> {
  await page.route((url) => url.protocol === 'https:', handleRequest);
  await openApp(page, { path: `/trainings/${getSampleTraining('Power BI for Analysts').id}` });
  await page.getByRole('button', { name: 'Register' }).tap();
}

scene('list', { tag: '@tall' }, async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: '/trainings' });
  await expect(page.getByRole('heading', { name: 'Skills worth learning' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See all matching trainings' })).toBeVisible();
});

scene('list of a new user', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path: '/trainings' });
  await expect(page.getByText('See trainings that fit you')).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/trainings');
  await openApp(page, { path: '/trainings' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/trainings');
  await openApp(page, { path: '/trainings' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await serveEmptyList(page, '/trainings');
  await openApp(page, { path: '/trainings' });
  await expect(page.getByRole('heading', { name: 'No trainings yet' })).toBeVisible();
});

scene('list offline for a guest', async ({ page }) => {
  await openApp(page, { path: '/trainings' });
  await expect(page.getByRole('heading', { name: 'Starting soon' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing trainings/)).toBeVisible();
});

scene('no results', async ({ page }) => {
  await openApp(page, { path: '/trainings' });
  await page.getByRole('tab', { name: 'Classroom' }).tap();
  await page.getByRole('searchbox').fill('falconry');
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
});

scene('search result with long text', async ({ page }) => {
  const employer = await createEmployer();
  await employer.postTraining(LONG_TRAINING);
  await openApp(page, { path: '/trainings' });
  await page.getByRole('searchbox').fill('care');
  await expect(page.getByText(LONG_TRAINING.title).first()).toBeVisible();
});

scene('detail', async ({ page }) => {
  await openApp(page, {
    seeker: getSampleSeeker(),
    path: `/trainings/${getSampleTraining('Power BI for Analysts').id}`,
  });
  await expect(page.getByLabel(/on your CV/).first()).toBeVisible();
});

scene('detail loading', async ({ page }) => {
  await holdRequests(page, '/trainings');
  await openApp(page, { path: '/trainings/1' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('detail error', async ({ page }) => {
  await failRequests(page, '/trainings');
  await openApp(page, { path: '/trainings/1' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('detail of a started training offline', async ({ page }) => {
  await openApp(page, { path: `/trainings/${getSampleTraining('Excel Beyond the Basics').id}` });
  await expect(page.getByText(/^Already started\./)).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing this training/)).toBeVisible();
});

scene('detail of an ended training with long text', async ({ page }) => {
  const employer = await createEmployer();
  const training = await employer.postTraining({ ...LONG_TRAINING, endDate: getRelativeDate(-2) });
  await openApp(page, { path: `/trainings/${training.id}` });
  await expect(page.getByText('This training has ended.')).toBeVisible();
});

scene('registration', async ({ page }) => {
  await openRegistration(page, (route) => route.fulfill({ contentType: 'text/html', body: REGISTRATION_PAGE }));
  await expect(page.frameLocator('iframe').getByText('Book a seat')).toBeVisible();
});

scene('registration error', async ({ page }) => {
  await openRegistration(page, (route) => route.abort());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
