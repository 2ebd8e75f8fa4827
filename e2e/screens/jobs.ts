import type { Page } from '@playwright/test';

import { serveEmptyList } from '../fixtures/emptyList';
import {
  createEmployer,
  createSeeker,
  expect,
  failRequests,
  getRelativeDate,
  getSampleEmployer,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
  type JobFields,
  type Seeker,
} from '../harness';

const SAVED_PATH = '/activity?segment=saved';

const LONG_JOB: JobFields = {
  title:
    'Senior Deputy Director of Regional Infrastructure Planning, Capital Programme Delivery and Community Engagement for the Northern Water and Wastewater Operations Division',
  salaryText:
    '£78,574 to £202,744 a year, depending on experience, plus a car allowance, relocation support and a bonus',
  description:
    'You will lead a team of forty.\n\nWhat you will do:\n- Plan the five-year capital programme and report on it to the board\n- Meet residents',
  requirements: '1. A degree in civil engineering; or\n2. Ten years of comparable work',
  deadline: getRelativeDate(2),
};

async function openJobs(page: Page, options?: Parameters<typeof openApp>[1]): Promise<void> {
  await openApp(page, options);
  await expect(page.getByRole('heading', { name: /\d open jobs/ })).toBeVisible();
}

async function selectFilters(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Filters' }).tap();
  for (const name of ['Full-time', 'Part-time']) await page.getByRole('checkbox', { name }).tap();
  await page.getByRole('group', { name: 'Region' }).getByRole('checkbox').first().tap();
  await expect(page.getByRole('button', { name: /^Apply · / })).toBeVisible();
}

async function openHiddenItems(page: Page, seeker: Seeker): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Hidden/ }).tap();
}

async function openCompanyJobs(page: Page): Promise<void> {
  await openApp(page, { path: `/companies/${getSampleEmployer('Northwave').id}` });
  await page.getByRole('button', { name: /^See all/ }).tap();
}

scene('list', async ({ page }) => {
  await openJobs(page, { seeker: getSampleSeeker() });
  await expect(page.getByText(/skills? match/).first()).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/jobs');
  await openApp(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/jobs');
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list offline', async ({ page }) => {
  await openJobs(page);
  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.getByRole('button', { name: 'Save job' }).first().tap();
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await serveEmptyList(page, '/jobs');
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'No open jobs right now' })).toBeVisible();
});

scene('list end with long text', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('searchbox').fill('senior programme manager');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('That’s every job for this search.')).toBeInViewport();
});

scene('search loading', async ({ page }) => {
  await openJobs(page);
  await holdRequests(page, '/jobs');
  await page.getByRole('searchbox').fill('nurse');
  await expect(page.getByRole('progressbar', { name: 'Loading jobs' })).toBeVisible();
});

scene('search offline', async ({ page }) => {
  await openJobs(page);
  await goOffline(page);
  await page.getByRole('searchbox').fill('nurse');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

scene('suggestions', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('searchbox').fill('dat');
  await expect(page.getByRole('menu', { name: 'Suggestions' })).toBeVisible();
});

scene('recent searches', async ({ page }) => {
  await openJobs(page);
  for (const text of ['nurse', 'data analyst', '']) {
    await page.getByRole('searchbox').press('Enter');
    await page.getByRole('searchbox').fill(text);
  }
  await expect(page.getByRole('menu', { name: 'Recent searches' })).toBeVisible();
});

scene('corrected search', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('searchbox').fill('anaylst');
  await expect(page.getByText(/^Showing results for/)).toBeVisible();
});

scene('no results', async ({ page }) => {
  await openJobs(page);
  await selectFilters(page);
  await page.getByRole('button', { name: /^Apply/ }).tap();
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('glassblower');
  await expect(page.getByText(/^Nothing matches “glassblower”/)).toBeVisible();
});

scene('filter sheet', async ({ page }) => {
  await openJobs(page);
  await selectFilters(page);
});

scene('filter sheet for industries', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('button', { name: 'Industry', exact: true }).tap();
  await expect(page.getByRole('checkbox', { name: 'Technology' })).toBeVisible();
});

scene('filter sheet with an expanded group', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('button', { name: 'Filters' }).tap();
  await page.getByRole('button', { name: /^All \d+ industries/ }).tap();
  await expect(page.getByRole('searchbox', { name: 'Search industries' })).toBeInViewport();
});

scene('filter sheet error', async ({ page }) => {
  await failRequests(page, '/catalog');
  await openJobs(page);
  await page.getByRole('button', { name: 'Filters' }).tap();
  await expect(page.getByText('Couldn’t load industries.')).toBeInViewport();
});

scene('sort sheet', async ({ page }) => {
  await openJobs(page);
  await page.getByRole('button', { name: /^Sort/ }).tap();
  await expect(page.getByRole('radio', { name: 'Closing soon' })).toBeInViewport();
});

scene('detail', { tag: '@tall' }, async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await expect(page.getByRole('heading', { name: 'Similar jobs' })).toBeVisible();
});

scene('detail loading', async ({ page }) => {
  await holdRequests(page, '/jobs');
  await openApp(page, { path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('detail error', async ({ page }) => {
  await failRequests(page, '/jobs');
  await openApp(page, { path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('detail offline', async ({ page }) => {
  await openApp(page, { path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await expect(page.getByRole('heading', { name: 'Similar jobs' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing this job/)).toBeVisible();
});

scene('detail menu for a guest', async ({ page }) => {
  await openApp(page, { path: `/jobs/${getSampleJob('Data Analyst').id}` });
  await page.getByRole('button', { name: 'More options' }).tap();
  await expect(page.getByRole('button', { name: 'Report this job' })).toBeInViewport();
});

scene('detail closed and hidden with long text', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  const job = await employer.updateJob(await employer.postJob(LONG_JOB), { status: 'closed' });
  await seeker.saveJob(job.id);
  await seeker.api.put(`/hidden/jobs/${job.id}`);
  await openApp(page, { seeker, path: `/jobs/${job.id}` });
  await expect(page.getByText('You hid this job.')).toBeVisible();
});

scene('saved', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  const closedJob = await employer.updateJob(await employer.postJob(LONG_JOB), { status: 'closed' });
  for (const job of [getSampleJob('Data Analyst'), closedJob, getSampleJob('Insight Analyst')])
    await seeker.saveJob(job.id);
  await openApp(page, { seeker, path: SAVED_PATH });
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

scene('saved empty', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path: SAVED_PATH });
  await expect(page.getByRole('heading', { name: 'No saved jobs' })).toBeVisible();
});

scene('saved loading', async ({ page }) => {
  await holdRequests(page, '/saved');
  await openApp(page, { seeker: getSampleSeeker(), path: SAVED_PATH });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('saved error', async ({ page }) => {
  await failRequests(page, '/saved');
  await openApp(page, { seeker: getSampleSeeker(), path: SAVED_PATH });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('saved offline', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: SAVED_PATH });
  await expect(page.getByText('Swipe left on a job to remove it.')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing saved jobs/)).toBeVisible();
});

scene('hidden items', async ({ page }) => {
  const seeker = await createSeeker();
  await seeker.api.put(`/hidden/jobs/${getSampleJob('Insight Analyst').id}`);
  await seeker.api.put(`/hidden/companies/${getSampleEmployer('Northwave').id}`);
  await openHiddenItems(page, seeker);
  await expect(page.getByText('All its jobs')).toBeVisible();
});

scene('hidden items empty', async ({ page }) => {
  await openHiddenItems(page, await createSeeker());
  await expect(page.getByRole('heading', { name: 'Nothing hidden' })).toBeVisible();
});

scene('hidden items loading', async ({ page }) => {
  await holdRequests(page, '/hidden');
  await openHiddenItems(page, getSampleSeeker());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('hidden items error', async ({ page }) => {
  await failRequests(page, '/hidden');
  await openHiddenItems(page, getSampleSeeker());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('company jobs', async ({ page }) => {
  await openCompanyJobs(page);
  await expect(page.getByRole('heading', { name: /^\d+ jobs at Northwave/ })).toBeVisible();
});

scene('company jobs loading', async ({ page }) => {
  await holdRequests(page, '/jobs');
  await openCompanyJobs(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('company jobs error', async ({ page }) => {
  await failRequests(page, '/jobs');
  await openCompanyJobs(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
