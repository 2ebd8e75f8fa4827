import type { Page } from '@playwright/test';

import {
  createEmployer,
  createSeeker,
  createUniqueWord,
  expect,
  goOffline,
  openApp,
  test,
  waitForCachedText,
} from '../harness';

async function searchCompanies(page: Page, text: string): Promise<void> {
  const response = page.waitForResponse((candidate) => new URL(candidate.url()).searchParams.get('q') === text);
  await page.getByRole('searchbox', { name: 'Search companies' }).fill(text);
  await response;
  await expect(page.getByRole('button', { name: /open job/ })).toHaveCount(1);
}

test('a guest finds a company without its accent, reads about it and opens its job', async ({ page }) => {
  const word = createUniqueWord();
  const employer = await createEmployer({ name: `Café ${word}` });
  const testimonials = [{ quote: 'I learned to roast here.', authorRole: 'Head roaster' }];
  await employer.updateProfile({ about: 'We roast our own beans.', benefits: ['Free lunch'], testimonials });
  await employer.postJob({ title: 'Barista', description: 'You will make the coffee.' });
  await openApp(page, { path: '/companies' });

  await searchCompanies(page, `${word} cafe`);
  await page.getByRole('button', { name: new RegExp(`${word}.*1 open job`) }).tap();
  for (const text of ['We roast our own beans.', 'Free lunch', 'I learned to roast here.']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await page.getByRole('button', { name: /^Barista/ }).tap();

  await expect(page.getByText('You will make the coffee.')).toBeVisible();
});

test('the list marks a company that was just followed', async ({ page }) => {
  const employer = await createEmployer();
  await openApp(page, { seeker: await createSeeker(), path: '/companies' });
  await searchCompanies(page, employer.name);
  const card = page.getByRole('button', { name: new RegExp(`^${employer.name}`) });

  await card.tap();
  await page.getByRole('button', { name: 'Follow', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Following', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(card).toContainText('Following');
});

test('a hidden company leaves the list', async ({ page }) => {
  const employer = await createEmployer();
  await openApp(page, { seeker: await createSeeker(), path: '/companies' });
  await searchCompanies(page, employer.name);

  await page.getByRole('button', { name: employer.name }).tap();
  await page.getByRole('button', { name: 'Hide this company' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('heading', { name: 'No companies found' })).toBeVisible();
});

test('a company search and a company seen earlier are readable after an offline restart', async ({ page }) => {
  const employer = await createEmployer();
  const about = `We restore ${createUniqueWord()} clocks.`;
  await employer.updateProfile({ about, benefits: [], testimonials: [] });
  await openApp(page, { path: '/companies' });
  const listUrl = page.url();
  await searchCompanies(page, employer.name);
  await page.getByRole('button', { name: employer.name }).tap();
  await waitForCachedText(page, about);

  await goOffline(page);
  await page.goto(listUrl);
  await page.getByRole('searchbox', { name: 'Search companies' }).fill(employer.name);
  await expect(page.getByRole('button', { name: /open job/ })).toHaveCount(1);
  await page.getByRole('button', { name: employer.name }).tap();

  await expect(page.getByText(about)).toBeVisible();
});
