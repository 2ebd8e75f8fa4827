import type { Page } from '@playwright/test';

import { createLongTextApplication, LONG_COMPANY_NAME, LONG_TITLE } from '../fixtures/longText';
import {
  createSeeker,
  expect,
  failRequests,
  getApiUrl,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  SAMPLE_CV,
  scene,
  type Seeker,
} from '../harness';

async function openApplySheet(page: Page, seeker: Seeker): Promise<void> {
  await openApp(page, { seeker, path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await page.getByRole('button', { name: 'Apply', exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
}

async function openActivity(page: Page, seeker = getSampleSeeker()): Promise<void> {
  await openApp(page, { seeker, path: '/activity' });
}

async function openSampleApplication(page: Page, jobTitle: string): Promise<void> {
  const seeker = getSampleSeeker();
  const { data: job } = await seeker.api.get(`/jobs/${getSampleJob(jobTitle).id}`);
  // Other scenes show this seeker's unread alerts.
  await failRequests(page, '/notifications/read');
  await openApp(page, { seeker, path: `/applications/${job.applicationId}` });
  await expect(page.getByRole('heading', { name: 'Status' })).toBeVisible();
}

scene('apply', async ({ page }) => {
  await openApplySheet(page, getSampleSeeker());
  await page.getByRole('radio', { name: 'Data roles' }).tap();
});

scene('apply with long text', async ({ page }) => {
  // A real open job would appear in the lists of other scenes.
  await page.route(`${getApiUrl()}/jobs/${getSampleJob('Insight Analyst').id}`, async (route) => {
    const job = await (await route.fetch()).json();
    await route.fulfill({ json: { ...job, title: LONG_TITLE, company: { ...job.company, name: LONG_COMPANY_NAME } } });
  });
  await openApplySheet(page, getSampleSeeker());
  await expect(page.getByRole('dialog')).toContainText(LONG_TITLE);
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport();
});

scene('apply with an empty CV', async ({ page }) => {
  await openApplySheet(page, await createSeeker());
});

scene('apply with an incomplete CV', async ({ page }) => {
  await openApplySheet(page, await createSeeker({ cv: { fullName: 'Maya Lindqvist', headline: 'Reporting analyst' } }));
});

scene('apply without the letter list', async ({ page }) => {
  await failRequests(page, '/cover-letters');
  await openApplySheet(page, getSampleSeeker());
  await expect(page.getByText('Couldn’t load your letters')).toBeVisible();
});

scene('apply while the letters load', async ({ page }) => {
  await holdRequests(page, '/cover-letters');
  await openApplySheet(page, getSampleSeeker());
  await expect(page.getByText('Loading your letters…')).toBeVisible();
});

scene('apply without the CV', async ({ page }) => {
  await failRequests(page, '/cv');
  await openApplySheet(page, getSampleSeeker());
  await expect(page.getByRole('dialog')).toContainText('Couldn’t load your CV');
});

scene('apply confirmation', async ({ page }) => {
  await openApplySheet(page, await createSeeker({ cv: SAMPLE_CV }));
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByRole('dialog')).toHaveText([/^Application sent/]);
});

scene('activity as a guest', async ({ page }) => {
  await openApp(page, { path: '/activity' });
  await expect(page.getByText('Follow every application')).toBeVisible();
});

scene('list', async ({ page }) => {
  await openActivity(page);
  await expect(page.getByRole('group', { name: 'Sent: 7' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await openActivity(page, await createSeeker());
  await expect(page.getByText('No applications yet')).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/applications');
  await openActivity(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/applications');
  await openActivity(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list offline', async ({ page }) => {
  await openActivity(page);
  await expect(page.getByRole('group', { name: 'Sent: 7' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

scene('list end with long text', async ({ page }) => {
  const { employer, seeker, applicationId } = await createLongTextApplication();
  await employer.setStatus(applicationId, 'shortlisted');
  await employer.sendMessage(applicationId, 'Are you free on Thursday?');
  await openActivity(page, seeker);
  await expect(page.getByText('That’s all your applications.')).toBeVisible();
});

scene('detail with a message', { tag: '@tall' }, ({ page }) => openSampleApplication(page, 'Data Analyst'));

scene('detail while waiting', ({ page }) => openSampleApplication(page, 'Product Analyst'));

scene('detail of a closed job with long text', { tag: '@tall' }, async ({ page }) => {
  const { seeker, applicationId } = await createLongTextApplication();
  const path = `/applications/${applicationId}`;
  await seeker.api.put(`${path}/note`, { note: 'Met Sam at the careers fair.\nFollow up on Friday.' });
  await openApp(page, { seeker, path });
  await expect(page.getByText('This job has closed')).toBeVisible();
});

scene('detail rejected', { tag: '@tall' }, async ({ page }) => {
  await openSampleApplication(page, 'Performance Analyst');
  await expect(page.getByRole('heading', { name: 'Similar jobs' })).toBeVisible();
});

scene('detail hired', async ({ page }) => {
  const { employer, seeker, applicationId } = await createLongTextApplication();
  await seeker.createSubscription({ name: 'Data roles', skills: ['SQL'] });
  await employer.setStatus(applicationId, 'hired');
  await openApp(page, { seeker, path: `/applications/${applicationId}` });
  await expect(page.getByText('Finished looking?')).toBeVisible();
});

scene('detail loading', async ({ page }) => {
  await holdRequests(page, '/applications');
  await openApp(page, { seeker: getSampleSeeker(), path: '/applications/1' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('detail error', async ({ page }) => {
  await failRequests(page, '/applications');
  await openApp(page, { seeker: getSampleSeeker(), path: '/applications/1' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('detail of another account', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path: '/applications/1' });
  await expect(page.getByText('Couldn’t find this application')).toBeVisible();
});

scene('detail offline', async ({ page }) => {
  await openSampleApplication(page, 'Demand Planner');
  await goOffline(page);
  await expect(page.getByText(/^Offline. Showing this application/)).toBeVisible();
});

scene('detail as a guest', async ({ page }) => {
  await openApp(page, { path: '/applications/1' });
  await expect(page.getByRole('heading', { name: 'Sign in to see your application' })).toBeVisible();
});

scene('sent CV', async ({ page }) => {
  await openSampleApplication(page, 'BI Developer');
  await page.getByRole('button', { name: 'CV you sent' }).tap();
  await expect(page.frameLocator('iframe').getByRole('heading', { name: SAMPLE_CV.fullName })).toBeVisible();
});

scene('sent letter', async ({ page }) => {
  await openSampleApplication(page, 'BI Developer');
  await page.getByRole('button', { name: 'Cover letter you sent' }).tap();
  await expect(page.getByRole('heading', { name: 'Data roles' })).toBeVisible();
});

scene('note editor', async ({ page }) => {
  await openSampleApplication(page, 'BI Developer');
  await page.getByRole('button', { name: 'Add a private note' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about remote days.');
});
