import type { Page } from '@playwright/test';

import {
  createSeeker,
  createUniqueEmail,
  expect,
  getApiUrl,
  getSampleJob,
  getSampleSeeker,
  openApp,
  scene,
  signInWithEmail,
  type Seeker,
} from '../harness';

async function openFromProfile(page: Page, seeker: Seeker | undefined, ...buttonNames: string[]): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  for (const name of buttonNames) await page.getByRole('button', { name }).tap();
}

scene('Profile, guest', async ({ page }) => {
  await openFromProfile(page, undefined);
  await expect(page.getByText('One CV for every job')).toBeVisible();
});

scene('Profile, no CV', async ({ page }) => {
  await openFromProfile(page, await createSeeker());
  await expect(page.getByText('Create your CV')).toBeVisible();
});

scene('Profile', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker());
  await expect(page.getByText('Ready to apply')).toBeVisible();
});

scene('Sign in to apply', async ({ page }) => {
  await openApp(page, { path: `/jobs/${getSampleJob('Data Analyst').id}` });
  await page.getByRole('button', { name: 'Apply', exact: true }).tap();
  await expect(page.getByText('Continue with Google')).toBeVisible();
});

scene('Code, incomplete', async ({ page }) => {
  await openFromProfile(page, undefined, 'Sign in or register');
  await page.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail());
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await page.getByRole('textbox', { name: 'Code' }).fill('4821');
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  await expect(page.getByText('Enter all 6 digits.')).toBeVisible();
});

scene('Deletion pending', async ({ page }) => {
  const seeker = await createSeeker();
  await seeker.api.delete('/me');
  await openFromProfile(page, undefined, 'Sign in or register');
  await signInWithEmail(page, seeker.email);
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeVisible();
});

scene('Delete account', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker(), 'Delete account');
  await expect(page.getByText('What stays')).toBeVisible();
});

scene('Deletion web page', async ({ page }) => {
  await page.goto(`${getApiUrl()}/delete-account`);
  await expect(page.getByLabel('Email')).toBeVisible();
});

scene('Settings', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker(), 'Settings');
  await expect(page.getByText('Phone notifications')).toBeVisible();
});

scene('Change email', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker(), 'Settings', 'Email address');
  await expect(page.getByText('Change your email')).toBeVisible();
});

scene('Stored data', async ({ page }) => {
  await openFromProfile(page, undefined, 'Settings', 'What Jobfinch stores');
  await expect(page.getByText('With employers')).toBeVisible();
});

scene('Contact us, invalid', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker(), 'Contact us');
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
});

scene('Contact us, sent', async ({ page }) => {
  await openFromProfile(page, await createSeeker(), 'Contact us');
  await page.getByRole('textbox', { name: 'Message' }).fill('Please add more jobs in Leeds.');
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByText('Message sent')).toBeVisible();
});
