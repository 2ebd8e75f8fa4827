import type { Page } from '@playwright/test';

import { dropNextResponse } from '../fixtures/lostResponse';
import { setPushPermission } from '../fixtures/notifications';
import {
  createSeeker,
  createUniqueEmail,
  expect,
  failRequests,
  getApiUrl,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
  signInWithEmail,
  waitForCode,
  type Seeker,
} from '../harness';

async function openFromProfile(page: Page, seeker: Seeker | undefined, ...buttonNames: string[]): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  for (const name of buttonNames) await page.getByRole('button', { name }).tap();
}

async function requestCode(page: Page, email: string): Promise<void> {
  await openFromProfile(page, undefined, 'Sign in or register');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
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

scene('Profile, incomplete CV with long text', async ({ page }) => {
  const cv = {
    fullName: 'Maria Alexandra Konstantinopoulou-Featherstonehaugh de la Cruz',
    headline: 'Senior reporting and insight analyst for customer operations and regional network performance',
  };
  await openFromProfile(page, await createSeeker({ cv }));
  await expect(page.getByText('Needs 60%')).toBeVisible();
});

scene('Profile, loading', async ({ page }) => {
  await holdRequests(page, '/cv');
  await openFromProfile(page, getSampleSeeker());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('Profile, error', async ({ page }) => {
  await failRequests(page, '/cv');
  await openFromProfile(page, getSampleSeeker());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('Profile, offline', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker());
  await expect(page.getByText('Ready to apply')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

scene('Profile, after an offline restart', async ({ page }) => {
  await openFromProfile(page, getSampleSeeker());
  await expect(page.getByText('Ready to apply')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline. Showing your profile as saved on this phone.')).toBeVisible();
});

scene('Sign in, invalid email', async ({ page }) => {
  await requestCode(page, 'maya');
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('Sign in to apply', async ({ page }) => {
  await openApp(page, { path: `/jobs/${getSampleJob('Data Analyst').id}` });
  await page.getByRole('button', { name: 'Apply', exact: true }).tap();
  await expect(page.getByText('Continue with Google')).toBeVisible();
});

scene('Code, incomplete', async ({ page }) => {
  await requestCode(page, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Code' }).fill('4821');
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  await expect(page.getByText('Enter all 6 digits.')).toBeVisible();
});

scene('Code, after a lost response', async ({ page }) => {
  const email = createUniqueEmail();
  await dropNextResponse(page, 'POST', '/auth/verify');
  await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForCode(email));
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText(/^The connection dropped/)).toBeVisible();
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

scene('Settings, notifications blocked', async ({ page }) => {
  await setPushPermission(page, 'denied');
  await openFromProfile(page, getSampleSeeker(), 'Settings');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

scene('Settings, guest', async ({ page }) => {
  await openFromProfile(page, undefined, 'Settings');
  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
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
