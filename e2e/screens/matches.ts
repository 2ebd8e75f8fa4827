import type { Page } from '@playwright/test';

import {
  createSeeker,
  expect,
  failRequests,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  goOnline,
  holdRequests,
  openApp,
  scene,
  signInWithEmail,
} from '../harness';

/** A full list shares its section's query, so it lacks data only after a session has expired while it was open. */
async function expireSessionOnFullList(page: Page, kind: 'jobs' | 'trainings'): Promise<void> {
  await openApp(page, { seeker: getSampleSeeker(), path: kind === 'jobs' ? '/' : '/trainings' });
  await page.getByRole('button', { name: `See all matching ${kind}` }).tap();
  await expect(page.getByText(/^Ranked by/)).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing your matches/)).toBeVisible();
  // The app fetches missed notifications when it reconnects.
  const restoreRequests = await failRequests(page, '/notifications', 401);
  await goOnline(page);
  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  await restoreRequests();
}

scene('strip loading', async ({ page }) => {
  await holdRequests(page, '/matches');
  await openApp(page, { seeker: getSampleSeeker() });
  await expect(page.getByRole('heading', { name: 'Matching for you' })).toBeVisible();
});

scene('strip of a new user', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker() });
  await expect(page.getByText('See jobs that fit you')).toBeVisible();
});

scene('strip error', async ({ page }) => {
  await failRequests(page, '/matches');
  await openApp(page, { seeker: getSampleSeeker() });
  await expect(page.getByText('Couldn’t load your matches.')).toBeVisible();
});

scene('jobs', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker() });
  await page.getByRole('button', { name: 'See all matching jobs' }).tap();
  await expect(page.getByText(/^Ranked by/)).toBeVisible();
});

scene('jobs offline', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker() });
  await page.getByRole('button', { name: 'See all matching jobs' }).tap();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing your matches/)).toBeVisible();
});

scene('trainings', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: '/trainings' });
  await page.getByRole('button', { name: 'See all matching trainings' }).tap();
  await expect(page.getByText(/^Ranked by/)).toBeVisible();
});

for (const kind of ['jobs', 'trainings'] as const) {
  scene(`${kind} loading`, async ({ page }) => {
    await expireSessionOnFullList(page, kind);
    await holdRequests(page, '/matches');
    await signInWithEmail(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  scene(`${kind} error`, async ({ page }) => {
    await expireSessionOnFullList(page, kind);
    await failRequests(page, '/matches');
    await signInWithEmail(page);
    await expect(page.getByRole('heading', { name: 'Couldn’t load your matches' })).toBeVisible();
  });
}

scene('skill gap', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: `/jobs/${getSampleJob('Data Analyst').id}` });
  await expect(page.getByRole('button', { name: 'Learn Power BI' })).toBeVisible();
});

scene('skill gap after adding a skill', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path: `/jobs/${getSampleJob('Data Analyst').id}` });
  await page.getByRole('button', { name: 'Add SQL to your CV' }).tap();
  await expect(page.getByText('SQL added to your CV')).toBeVisible();
});
