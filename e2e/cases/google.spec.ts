import type { Page } from '@playwright/test';

import { createSeeker, createUniqueWord, expect, openApp, SAMPLE_CV, test, waitForCode } from '../harness';

async function openAccountChooser(page: Page) {
  await openApp(page, { path: '/profile' });
  await page.getByRole('button', { name: 'Sign in or register' }).tap();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).tap();
  return popup;
}

async function continueWithGoogle(page: Page, email: string) {
  const chooser = await openAccountChooser(page);
  await chooser.getByLabel('Email').fill(email);
  await chooser.getByRole('button', { name: 'Continue' }).tap();
}

test('a Gmail account signs in without a code', async ({ page }) => {
  await continueWithGoogle(page, `jobfinch_${createUniqueWord().toLowerCase()}@gmail.com`);

  await expect(page.getByRole('heading', { name: 'Create your CV' })).toBeVisible();
});

test('an address that Google does not host is linked by an email code', async ({ page }) => {
  const fullName = createUniqueWord();
  const seeker = await createSeeker({ cv: { ...SAMPLE_CV, fullName } });

  await continueWithGoogle(page, seeker.email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForCode(seeker.email));

  await expect(page.getByRole('heading', { name: fullName })).toBeVisible();
});

test('cancelling at Google returns to Sign in', async ({ page }) => {
  const chooser = await openAccountChooser(page);

  await chooser.getByRole('button', { name: 'Cancel' }).tap();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});
