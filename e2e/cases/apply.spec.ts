import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns';

import { dropNextResponse } from '../fixtures/lostResponse';
import {
  createEmployer,
  createSeeker,
  expect,
  failRequests,
  getApiUrl,
  goOffline,
  openApp,
  SAMPLE_CV,
  signInWithEmail,
  tapButton,
  test,
  type Employer,
  type PostedJob,
  type Seeker,
} from '../harness';

let employer: Employer;
let job: PostedJob;

test.beforeEach(async () => {
  employer = await createEmployer();
  job = await employer.postJob({ title: 'Data Analyst' });
});

async function tapApply(page: Page, seeker?: Seeker): Promise<void> {
  await openApp(page, { seeker, path: `/jobs/${job.id}` });
  await tapButton(page, 'Apply');
}

test('acceptance 1: a guest who taps Apply signs in, and the Apply sheet opens', async ({ page }) => {
  await tapApply(page);
  await expect(page.getByRole('heading', { name: 'Sign in to apply' })).toBeVisible();

  await signInWithEmail(page);

  await expect(page.getByRole('dialog', { name: 'CV 0% – needs 60%' })).toBeVisible();
});

test('acceptance 3: an 80% CV and a letter make a submitted application with a letter snapshot', async ({ page }) => {
  const cv = { ...SAMPLE_CV, skills: SAMPLE_CV.skills.slice(0, 3), experiences: SAMPLE_CV.experiences.slice(0, 1) };
  const seeker = await createSeeker({ cv });
  await seeker.createCoverLetter('Data roles', '<p>I have built reports for three years.</p>');
  await tapApply(page, seeker);
  await expect(page.getByRole('dialog', { name: `Apply to ${employer.name}` })).toContainText('CV 80%');

  await page.getByRole('radio', { name: 'Data roles' }).tap();
  await tapButton(page, 'Send');
  await tapButton(page, 'See my applications');
  await page.getByRole('button', { name: /^Data Analyst .* Submitted/ }).tap();
  await tapButton(page, 'Cover letter you sent');

  await expect(page.getByText('I have built reports for three years.')).toBeVisible();
});

test('a guest who already applied sees that application after signing in', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await seeker.applyToJob(job.id);
  await tapApply(page);

  await signInWithEmail(page, seeker.email);

  await expect(page.getByRole('group', { name: 'Status timeline' })).toContainText('Submitted');
});

test('the selected letter survives a CV preview', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await seeker.createCoverLetter('Data roles', '<p>Dear team,</p>');
  await tapApply(page, seeker);
  await page.getByRole('radio', { name: 'Data roles' }).tap();

  await tapButton(page, 'Preview');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Data roles' })).toBeChecked();
});

test('the sheet shows a letter list failure that precedes its first frame', async ({ page }) => {
  await page.clock.install();
  await failRequests(page, '/cover-letters');
  await openApp(page, { seeker: await createSeeker({ cv: SAMPLE_CV }), path: `/jobs/${job.id}` });
  await expect(page.getByRole('heading', { name: 'Data Analyst' })).toBeVisible();
  // The sheet mounts its content in an animation frame, which a paused clock holds back.
  await page.clock.pauseAt(addMinutes(new Date(), 1));
  const lettersRequest = page.waitForEvent('requestfinished', (request) => request.url().includes('/cover-letters'));

  await tapButton(page, 'Apply');
  await lettersRequest;
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.clock.resume();

  await expect(page.getByRole('dialog')).toContainText('Couldn’t load your letters');
});

test('a retry after a lost response shows the one application', async ({ page }) => {
  await tapApply(page, await createSeeker({ cv: SAMPLE_CV }));
  await dropNextResponse(page, 'POST', '/applications');

  await tapButton(page, 'Send');
  await tapButton(page, 'Retry');

  await expect(page.getByRole('group', { name: 'Status timeline' })).toContainText('Submitted');
  expect(await employer.listApplications()).toHaveLength(1);
});

test('Send resumes after an expired session signs in again', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await tapApply(page, seeker);
  const refusal = { status: 401, json: { code: 'unauthorized', message: 'The token has expired' } };
  await page.route(`${getApiUrl()}/applications`, (route) => route.fulfill(refusal), { times: 1 });

  await tapButton(page, 'Send');
  await signInWithEmail(page, seeker.email);

  await expect(page.getByRole('dialog', { name: 'Application sent' })).toBeVisible();
});

test('a job that closes behind the sheet refuses the application', async ({ page }) => {
  await tapApply(page, await createSeeker({ cv: SAMPLE_CV }));
  await employer.updateJob(job, { status: 'closed' });

  await tapButton(page, 'Send');

  await expect(page.getByRole('alert')).toContainText('This job has just closed.');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Apply is blocked with a toast while offline', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker({ cv: SAMPLE_CV }), path: `/jobs/${job.id}` });
  await expect(page.getByRole('heading', { name: 'Data Analyst' })).toBeVisible();
  await goOffline(page);

  await tapButton(page, 'Apply');

  await expect(page.getByRole('alert')).toContainText('Connect to apply.');
});
