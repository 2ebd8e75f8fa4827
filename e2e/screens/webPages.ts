// The pages that the server renders for a browser.

import type { Page } from '@playwright/test';

import {
  createSeeker,
  createUniqueEmail,
  expect,
  getApiUrl,
  getSampleJob,
  scene,
  tapButton,
  waitForCode,
} from '../harness';

async function openWebPage(page: Page, path: string, heading: string): Promise<void> {
  await page.goto(getApiUrl() + path);
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
}

async function openJobPage(page: Page, title: string): Promise<void> {
  await openWebPage(page, `/share/jobs/${getSampleJob(title).id}`, title);
}

async function requestDeletionCode(page: Page, email: string): Promise<void> {
  await openWebPage(page, '/delete-account', 'Delete your account');
  await page.getByLabel('Email').fill(email);
  await tapButton(page, 'Email me a code');
}

async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code').fill(code);
  await tapButton(page, 'Delete my account');
}

scene('job', { tag: '@tall' }, ({ page }) => openJobPage(page, 'Insight Analyst'));

scene('closed job', ({ page }) => openJobPage(page, 'Performance Analyst'));

scene('unknown job', ({ page }) => openWebPage(page, '/share/jobs/0', 'This job isn’t available'));

scene('expired Google sign-in', ({ page }) => openWebPage(page, '/auth/google/callback', 'This sign-in has expired'));

scene('account deletion', ({ page }) => openWebPage(page, '/delete-account', 'Delete your account'));

scene('account deletion with a wrong code', async ({ page }) => {
  await requestDeletionCode(page, createUniqueEmail());
  await submitDeletionCode(page, '12345');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');
});

scene('account deletion confirmed', async ({ page }) => {
  const { email } = await createSeeker();
  await requestDeletionCode(page, email);
  await submitDeletionCode(page, await waitForCode(email));
  await expect(page.getByRole('heading', { name: 'Your account will be deleted' })).toBeVisible();
});
