import type { Page } from '@playwright/test';

import { dropNextResponse } from '../fixtures/lostResponse';
import {
  createSeeker,
  createUniqueEmail,
  createUniqueWord,
  expect,
  getApiUrl,
  holdRequests,
  openApp,
  SAMPLE_CV,
  signInWithEmail,
  SUPPORT_EMAIL,
  test,
  waitForCode,
  waitForMail,
} from '../harness';

async function sendSupportMessage(page: Page, message: string, email: string) {
  await openApp(page, { path: '/profile' });
  await page.getByRole('button', { name: 'Contact us' }).tap();
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await page.getByRole('button', { name: 'Send' }).tap();
}

async function deleteAccount(page: Page) {
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
}

test('acceptance 10: deleting the account signs out, and the next sign-in shows "Deletion pending"', async ({
  page,
}) => {
  const seeker = await createSeeker();
  await openApp(page, { seeker, path: '/profile' });

  await deleteAccount(page);
  await page.getByRole('button', { name: 'Sign in or register' }).tap();
  await signInWithEmail(page, seeker.email);

  await expect(page.getByRole('heading', { name: 'Deletion pending' })).toBeVisible();
});

test('a deletion whose response is lost is confirmed', async ({ page }) => {
  await dropNextResponse(page, 'DELETE', '/me');
  await openApp(page, { seeker: await createSeeker(), path: '/profile' });

  await deleteAccount(page);

  await expect(page.getByRole('alert')).toContainText('Your account will be deleted');
  await expect(page.getByRole('button', { name: 'Sign in or register' })).toBeVisible();
});

test('a sign-in whose response is lost finishes with a new code', async ({ page }) => {
  const email = createUniqueEmail();
  await dropNextResponse(page, 'POST', '/auth/verify');
  await openApp(page, { path: '/profile' });
  await page.getByRole('button', { name: 'Sign in or register' }).tap();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill(await waitForCode(email));

  await page.getByRole('button', { name: 'Retry' }).tap();
  await page.getByRole('button', { name: 'Send a new code', exact: true }).tap();
  await expect(codeField).toBeEmpty();
  await codeField.fill(await waitForCode(email));

  await expect(page.getByRole('heading', { name: 'Create your CV' })).toBeVisible();
});

test('a tap on the title of a setting switches it', async ({ page }) => {
  const seeker = await createSeeker();
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).tap();

  await page.getByText('Email updates').tap();

  await expect.poll(async () => (await seeker.api.get('/me')).data.emailUpdatesEnabled).toBe(false);
});

test('acceptance 11: a 5-character message gets the 10-character minimum', async ({ page }) => {
  await sendSupportMessage(page, 'Hello', createUniqueEmail());

  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
});

test('a guest’s message reaches support with the guest as Reply-To', async ({ page }) => {
  const email = createUniqueEmail();
  const word = createUniqueWord();

  await sendSupportMessage(page, `A question about ${word}`, email);

  expect((await waitForMail(SUPPORT_EMAIL, new RegExp(word))).headers['reply-to']).toBe(email);
});

test('signing out leaves nothing personal in storage', async ({ page }) => {
  const fullName = createUniqueWord();
  const seeker = await createSeeker({ cv: { ...SAMPLE_CV, fullName } });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, { seeker, path: '/profile' });
  await expect.poll(readStorage).toContain(fullName);

  await page.getByRole('button', { name: 'Sign out' }).tap();

  for (const personalText of [fullName, seeker.email, seeker.session.user.id, seeker.session.token]) {
    await expect.poll(readStorage).not.toContain(personalText);
  }
});

test('a revoked token opens Sign in after a restart', async ({ page }) => {
  const seeker = await createSeeker();
  await openApp(page, { seeker });
  await seeker.api.post('/auth/signout');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
});

test('a revoked token opens Sign in', async ({ page }) => {
  const seeker = await createSeeker();
  const releaseRequests = await holdRequests(page, '/');
  await openApp(page, { seeker });
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
  await seeker.api.post('/auth/signout');

  releaseRequests();

  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
});

test('the email address changes with a code sent to the new one', async ({ page }) => {
  const newEmail = createUniqueEmail();
  await openApp(page, { seeker: await createSeeker(), path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /Email address/ }).tap();

  await page.getByRole('textbox', { name: 'New email' }).fill(newEmail);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForCode(newEmail));

  await expect(page.getByRole('button', { name: /Email address/ })).toContainText(newEmail);
});

test('the web page requests deletion without the app', async ({ page }) => {
  const seeker = await createSeeker();
  await page.goto(`${getApiUrl()}/delete-account`);

  await page.getByLabel('Email').fill(seeker.email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await page.getByLabel('Code').fill(await waitForCode(seeker.email));
  await page.getByRole('button', { name: 'Delete my account' }).tap();

  expect((await waitForMail(seeker.email, /Keep my account/)).subject).toBe('Your Jobfinch account will be deleted');
});
