import type { Locator, Page } from '@playwright/test';

import { openAppWithNotifications } from '../fixtures/notifications';
import { createEmployer, createSeeker, expect, SAMPLE_CV, test, type Employer, type Seeker } from '../harness';

let employer: Employer;
let seeker: Seeker;
let applicationId: number;

test.beforeEach(async () => {
  [employer, seeker] = await Promise.all([createEmployer(), createSeeker({ cv: SAMPLE_CV })]);
  const job = await employer.postJob({ title: 'Data Analyst' });
  applicationId = (await seeker.applyToJob(job.id)).id;
});

function getTimelineEntries(page: Page): Locator {
  return page.getByRole('group', { name: 'Status timeline' }).getByRole('group');
}

function getApplicationCard(page: Page, status: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^Data Analyst ${employer.name}.* ${status}`) });
}

async function openApplication(page: Page): Promise<void> {
  await openAppWithNotifications(page, { seeker, path: '/activity' });
  await getApplicationCard(page, 'Submitted').tap();
  await expect(getTimelineEntries(page)).toHaveCount(1);
}

async function typeNote(page: Page, text: string): Promise<void> {
  await openApplication(page);
  await page.getByRole('button', { name: 'Add a private note' }).tap();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
}

test('acceptance 5: In review arrives as a push notification, an alert and a second timeline entry', async ({
  page,
}) => {
  await openAppWithNotifications(page, { seeker, path: '/activity' });
  await expect(getApplicationCard(page, 'Submitted')).toBeVisible();

  await employer.setStatus(applicationId, 'in_review');

  await expect(page.getByRole('button', { name: 'Notification: Your application is in review' })).toBeVisible();
  await expect(getApplicationCard(page, 'In review')).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts · 1' }).tap();
  await page.getByRole('button', { name: /^Unread Your application is in review/ }).tap();
  await expect(getTimelineEntries(page)).toHaveText([/^In review/, /^Submitted/]);
});

test('an open application shows a status and a message without a refresh', async ({ page }) => {
  await openApplication(page);

  await employer.setStatus(applicationId, 'shortlisted');
  await employer.sendMessage(applicationId, 'Are you free on Thursday?');

  await expect(getTimelineEntries(page).first()).toContainText('Shortlisted');
  await expect(page.getByText('Are you free on Thursday?')).toBeVisible();
});

test('a withdrawal is confirmed as final, then shows in the list', async ({ page }) => {
  await openApplication(page);

  await page.getByRole('button', { name: 'Withdraw application' }).tap();
  await expect(page.getByRole('alertdialog')).toContainText('This is final.');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(getApplicationCard(page, 'Withdrawn')).toBeVisible();
});

test('the sent CV keeps its text after the CV changes', async ({ page }) => {
  await seeker.saveCv({ ...SAMPLE_CV, fullName: 'Maya Berg' });
  await openApplication(page);

  await page.getByRole('button', { name: 'CV you sent' }).tap();

  await expect(page.frameLocator('iframe').getByRole('heading', { name: SAMPLE_CV.fullName })).toBeVisible();
});

test('a saved note reaches the server', async ({ page }) => {
  await typeNote(page, 'Ask about remote days');

  await page.getByRole('button', { name: 'Save note' }).tap();

  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();
  expect((await seeker.api.get(`/applications/${applicationId}`)).data.note).toBe('Ask about remote days');
});

test('an unsaved note survives a restart', async ({ page }) => {
  await typeNote(page, 'Ask about remote days');

  await openApplication(page);

  await expect(page.getByText('Ask about remote days')).toBeVisible();
  await expect(page.getByText('Draft, only on this phone')).toBeVisible();
});
