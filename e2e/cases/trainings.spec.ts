import type { Page } from '@playwright/test';

import { createEmployer, createUniqueWord, expect, goOffline, openApp, test, waitForCachedText } from '../harness';

const REGISTER_URL = 'https://academy.test/register';

async function openRegistration(page: Page): Promise<void> {
  const employer = await createEmployer();
  const training = await employer.postTraining({ title: 'Spreadsheets', registerUrl: REGISTER_URL });
  await openApp(page, { path: `/trainings/${training.id}` });
  await page.getByRole('button', { name: 'Register' }).tap();
}

async function serveRegistrationPage(page: Page): Promise<void> {
  await page.route(REGISTER_URL, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Book a seat</h1>' }));
}

test('a guest searches trainings by provider and skill, then by format', async ({ page }) => {
  const employer = await createEmployer();
  await employer.postTraining({ title: 'Formulas', skills: ['Excel'] });
  await employer.postTraining({ title: 'Pivot Tables', skills: ['Excel'], region: 'Leeds' });
  await employer.postTraining({ title: 'Queries', skills: ['SQL'], region: 'Leeds' });
  await openApp(page, { path: '/trainings' });
  const cards = page.getByRole('button', { name: employer.name });

  await page.getByRole('searchbox', { name: 'Search trainings' }).fill(`excel ${employer.name}`);
  await expect(cards).toHaveCount(2);
  await page.getByRole('tab', { name: 'Classroom' }).tap();

  await expect(cards).toHaveText([/Pivot Tables/]);
});

test('Register opens the provider’s page, and Close returns to the training', async ({ page }) => {
  await serveRegistrationPage(page);

  await openRegistration(page);
  await expect(page.frameLocator('iframe').getByText('Book a seat')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByRole('heading', { name: 'Spreadsheets' })).toBeVisible();
});

test('a registration page that failed loads after Retry', async ({ page }) => {
  await page.route(REGISTER_URL, (route) => route.abort());
  await openRegistration(page);
  await expect(page.getByRole('heading', { name: 'Couldn’t open this page' })).toBeVisible();

  await serveRegistrationPage(page);
  await page.getByRole('button', { name: 'Retry' }).tap();

  await expect(page.frameLocator('iframe').getByText('Book a seat')).toBeVisible();
});

test('a training seen earlier is readable after an offline restart', async ({ page }) => {
  const employer = await createEmployer();
  const training = await employer.postTraining({ title: createUniqueWord() });
  await openApp(page, { path: `/trainings/${training.id}` });
  await waitForCachedText(page, training.title);

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: training.title })).toBeVisible();
  await expect(page.getByText(/^Offline\. Showing this training/)).toBeVisible();
});
