import type { Page } from '@playwright/test';

import {
  createEmployer,
  createSeeker,
  expect,
  failRequests,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  SAMPLE_CV,
  scene,
  type Seeker,
} from '../harness';

const LONG_TITLE =
  'Senior Principal Reporting and Insight Analyst, Customer Operations and Regional Network Performance (Fixed Term, Maternity Cover, Hybrid, Security Clearance Is Required)';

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

scene('detail with a message', { tag: '@tall' }, ({ page }) => openSampleApplication(page, 'Data Analyst'));

scene('detail while waiting', ({ page }) => openSampleApplication(page, 'Product Analyst'));

scene('detail of a closed job with long text', { tag: '@tall' }, async ({ page }) => {
  const employer = await createEmployer({ name: 'Greater Manchester and Cheshire Community Transport Partnership' });
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  const job = await employer.postJob({ title: LONG_TITLE });
  const { id } = await seeker.applyToJob(job.id);
  await employer.updateJob(job, { status: 'closed' });
  await seeker.api.put(`/applications/${id}/note`, { note: 'Met Sam at the careers fair.\nFollow up on Friday.' });
  await openApp(page, { seeker, path: `/applications/${id}` });
  await expect(page.getByText('This job has closed')).toBeVisible();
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
