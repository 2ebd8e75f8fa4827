import type { Locator, Page } from '@playwright/test';

import {
  createCatalogEntry,
  createEmployer,
  createUniqueWord,
  expect,
  goOffline,
  openApp,
  test,
  waitForCachedText,
} from '../harness';

function getCards(page: Page, companyName: string): Locator {
  return page.getByRole('button', { name: `${companyName} ·` });
}

async function searchJobs(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(text);
}

test('acceptance 6: a region and two types list only those jobs, and the badge shows 3', async ({ page }) => {
  const [employer, region] = await Promise.all([createEmployer(), createCatalogEntry('regions')]);
  await employer.postJob({ title: 'Baker', region, type: 'full_time' });
  await employer.postJob({ title: 'Barista', region, type: 'part_time' });
  await employer.postJob({ title: 'Trainee Chef', region, type: 'internship' });
  await employer.postJob({ title: 'Butcher', region: 'Leeds', type: 'full_time' });
  await openApp(page);

  await page.getByRole('button', { name: 'Filters' }).tap();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: 'Full-time' }).tap();
  await sheet.getByRole('checkbox', { name: 'Part-time' }).tap();
  await sheet.getByRole('button', { name: /^All \d+ regions/ }).tap();
  await sheet.getByRole('searchbox', { name: 'Search regions' }).fill(region);
  await sheet.getByRole('checkbox', { name: region }).tap();
  await sheet.getByRole('button', { name: 'Apply · 2 jobs' }).tap();

  await expect(getCards(page, employer.name)).toHaveText([/Barista/, /Baker/]);
  await expect(page.getByRole('button', { name: 'Save job' })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Filters, 3 selected' })).toContainText('3');
});

test('a query with symbols or two letters finds only its own job', async ({ page }) => {
  const employer = await createEmployer();
  const terms = ['C++', 'C#', '.NET', 'QA', 'IT', 'Go'];
  for (const term of terms) await employer.postJob({ title: `${term} Specialist` });
  await openApp(page);

  for (const term of terms) {
    await searchJobs(page, `${employer.name} ${term}`);
    await expect(getCards(page, employer.name)).toHaveCount(1);
    await expect(getCards(page, employer.name)).toContainText(`${term} Specialist`);
  }
});

test('a misspelt query shows the results of its correction', async ({ page }) => {
  const employer = await createEmployer();
  await employer.postJob({ title: 'Python Developer' });
  await openApp(page);

  await searchJobs(page, `pyhton ${employer.name}`);

  await expect(page.getByText(/^Showing results for python/)).toBeVisible();
  await expect(getCards(page, employer.name)).toContainText('Python Developer');
});

test('a query over the length limit finds nothing and causes no error', async ({ page }) => {
  await openApp(page);

  await searchJobs(page, createUniqueWord().repeat(60));

  await expect(page.getByRole('heading', { name: 'No jobs found' })).toBeVisible();
});

test('scrolling reaches the end of a long list with a bounded number of mounted cards', async ({ page }) => {
  const employer = await createEmployer();
  for (let index = 0; index < 70; index += 1) await employer.postJob({ title: `Picker ${index}` });
  await openApp(page);
  await searchJobs(page, employer.name);
  await page.getByRole('heading', { name: '70 open jobs' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('That’s every job for this search.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByText('Picker 0')).toBeInViewport();
  expect(await getCards(page, employer.name).count()).toBeLessThan(30);
});

test('a list and a job seen earlier are readable after an offline restart', async ({ page }) => {
  const employer = await createEmployer();
  const description = `You will restore ${createUniqueWord()} clocks.`;
  await employer.postJob({ title: 'Clockmaker', description });
  await openApp(page);
  await searchJobs(page, employer.name);
  await expect(page.getByText('That’s every job for this search.')).toBeVisible();
  await getCards(page, employer.name).tap();
  await waitForCachedText(page, description);
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.waitForURL((url) => url.pathname === '/');

  await goOffline(page);
  await page.reload();
  await page.getByRole('searchbox', { name: 'Search jobs' }).tap();
  await page.getByRole('menuitem', { name: employer.name }).tap();
  await expect(page.getByText('That’s every job for this search.')).toBeVisible();
  await getCards(page, employer.name).tap();

  await expect(page.getByText(description)).toBeVisible();
  await expect(page.getByText(/^Offline\. Showing this job from/)).toBeVisible();
});

for (const timezoneId of ['Etc/GMT+8', 'Etc/GMT-13']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a deadline keeps its calendar day', async ({ page }) => {
      const year = new Date().getFullYear() + 2;
      const job = await (await createEmployer()).postJob({ title: 'Surveyor', deadline: `${year}-08-13` });

      await openApp(page, { path: `/jobs/${job.id}` });

      await expect(page.getByText(`13 August ${year}`)).toBeVisible();
    });
  });
}
