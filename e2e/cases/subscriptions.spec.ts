import type { Locator, Page } from '@playwright/test';

import { openAppWithNotifications, waitForNotificationPoll } from '../fixtures/notifications';
import {
  createCatalogEntry,
  createEmployer,
  createSeeker,
  createUniqueWord,
  expect,
  goOffline,
  openApp,
  signInWithEmail,
  test,
  type Seeker,
} from '../harness';

async function openSubscriptions(page: Page, seeker: Seeker) {
  await openAppWithNotifications(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: /Subscriptions/ }).tap();
}

async function saveSubscription(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
}

test('acceptance 7: a job that matches an instant subscription for a skill raises a job alert', async ({ page }) => {
  const skill = await createCatalogEntry('skills');
  const employer = await createEmployer();
  await openSubscriptions(page, await createSeeker());
  await page.getByRole('button', { name: 'New subscription' }).tap();
  await page.getByRole('searchbox').fill(skill.slice(0, 7));
  await page.getByRole('button', { name: `Add skill ${skill}` }).tap();
  await saveSubscription(page);
  await expect(page.getByRole('switch', { name: `Alerts for ${skill}` })).toBeChecked();

  await employer.postJob({ title: 'Pastry Chef', skills: [skill] });

  await page.getByRole('button', { name: `Notification: New job at ${employer.name}` }).tap();
  await expect(page.getByRole('heading', { name: 'Pastry Chef' })).toBeVisible();
});

test('acceptance 8: saving a subscription without criteria shows a validation error', async ({ page }) => {
  const seeker = await createSeeker();
  await openSubscriptions(page, seeker);
  await page.getByRole('button', { name: 'New subscription' }).tap();

  await saveSubscription(page);

  await expect(page.getByRole('alert')).toHaveText('Choose at least one thing to be alerted about.');
  expect((await seeker.api.get('/subscriptions')).data.items).toEqual([]);
});

test('a job search becomes an alert that means the same', async ({ page }) => {
  const word = createUniqueWord();
  const employer = await createEmployer();
  await employer.postJob({ title: `${word} Baker` });
  await openAppWithNotifications(page, { seeker: await createSeeker() });
  await page.getByRole('searchbox').fill(`${word} baker`);
  await page.getByRole('searchbox').press('Enter');

  await page.getByRole('button', { name: 'Create a job alert' }).tap();
  await expect(page.getByText('1 open job matches right now')).toBeVisible();
  await saveSubscription(page);
  await expect(page.getByText('Subscription saved')).toBeVisible();
  await employer.postJob({ title: `${word} Welder` });
  await employer.postJob({ title: `Head Baker, ${word}` });

  await expect(page.getByRole('button', { name: /^Notification: New job at .* Head Baker/ })).toBeVisible();
});

test('a guest who taps Follow signs in and is then alerted to the company’s jobs', async ({ page }) => {
  const employer = await createEmployer();
  await openApp(page, { path: `/companies/${employer.id}` });

  await page.getByRole('button', { name: 'Follow', exact: true }).tap();
  await Promise.all([waitForNotificationPoll(page), signInWithEmail(page)]);
  await expect(page.getByRole('button', { name: 'Following', exact: true })).toBeVisible();
  await employer.postJob({ title: 'Pastry Chef' });

  await expect(page.getByRole('button', { name: `Notification: New job at ${employer.name}` })).toBeVisible();
});

test.describe('the list', () => {
  let card: Locator;

  test.beforeEach(async ({ page }) => {
    const seeker = await createSeeker();
    await seeker.createSubscription({ name: 'Baking', keywords: createUniqueWord() });
    await openSubscriptions(page, seeker);
    card = page.getByRole('button', { name: /Baking/ });
  });

  test('shows an edit', async ({ page }) => {
    await card.tap();
    await page.getByRole('button', { name: 'Add region' }).tap();
    await page.getByRole('checkbox', { name: 'Leeds' }).tap();
    await page.getByRole('button', { name: 'Done' }).tap();
    await page.getByRole('radio', { name: 'Daily at 09:00' }).tap();
    await saveSubscription(page);

    await expect(card).toContainText('Leeds');
    await expect(page.getByText('Daily at 09:00', { exact: true })).toBeVisible();
  });

  test('shows a pause', async ({ page }) => {
    await page.getByRole('switch').tap();

    await expect(page.getByText('Paused')).toBeVisible();
  });

  test('shows a deletion', async ({ page }) => {
    await card.tap();
    await page.getByRole('button', { name: 'Delete', exact: true }).tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

    await expect(page.getByRole('heading', { name: 'Hear about new jobs first' })).toBeVisible();
  });
});

test('saving offline is blocked and keeps the input', async ({ page }) => {
  await openSubscriptions(page, await createSeeker());
  await page.getByRole('button', { name: 'New subscription' }).tap();
  await page.getByRole('textbox', { name: 'Keywords' }).fill('baker');
  await goOffline(page);

  await saveSubscription(page);

  await expect(page.getByText('Connect to save this subscription.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Keywords' })).toHaveValue('baker');
});
