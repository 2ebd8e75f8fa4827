import type { Page } from '@playwright/test';

import { LONG_CV, openCvEditor, openPersonalInfo, writeAbout } from '../fixtures/cv';
import { uploadPortrait } from '../fixtures/photo';
import {
  createSeeker,
  expect,
  expectSyncStatus,
  failRequests,
  getApiUrl,
  getSampleJob,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  SAMPLE_CV,
  scene,
  signInWithEmail,
  tapButton,
} from '../harness';

const ABOUT = 'I turn sales figures into decisions that store managers can act on. ';

/** Opens a form of the shared sample seeker, so the scene must enter nothing valid. */
async function openForm(page: Page, buttonName: string | RegExp): Promise<void> {
  await openCvEditor(page, getSampleSeeker());
  await tapButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

/** Leaves Sign in open above the editor. This is the only way into an editor whose CV has not loaded. */
async function expireSession(page: Page): Promise<void> {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  const restoreRequests = await failRequests(page, '/cv', 401);
  await tapButton(page, 'Remove SQL');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await restoreRequests();
}

async function openFromApplySheet(page: Page, buttonName: string | RegExp): Promise<void> {
  const seeker = await createSeeker({ cv: { fullName: 'Sam Okafor', skills: ['SQL'] } });
  await openApp(page, { seeker, path: `/jobs/${getSampleJob('Insight Analyst').id}` });
  await tapButton(page, 'Apply');
  await tapButton(page, buttonName);
}

scene('editor', { tag: '@tall' }, ({ page }) => openCvEditor(page, getSampleSeeker()));

scene('editor empty', async ({ page }) => {
  await openCvEditor(page, await createSeeker());
});

scene('editor complete with long text', { tag: '@tall' }, async ({ page }) => {
  const seeker = await createSeeker({ cv: LONG_CV });
  await uploadPortrait(seeker);
  await openCvEditor(page, seeker);
});

scene('editor while applying', async ({ page }) => {
  await openFromApplySheet(page, 'Edit my CV');
  await expect(page.getByRole('button', { name: 'Continue to apply' })).toBeVisible();
});

scene('editor signed out', async ({ page }) => {
  await expireSession(page);
  await tapButton(page, 'Close');
  await expect(page.getByText('Sign in to edit your CV')).toBeVisible();
});

scene('editor loading', async ({ page }) => {
  await expireSession(page);
  await holdRequests(page, '/cv');
  await signInWithEmail(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('editor error', async ({ page }) => {
  await expireSession(page);
  await failRequests(page, '/cv');
  await signInWithEmail(page);
  await expect(page.getByRole('heading', { name: 'Couldn’t load your CV' })).toBeVisible();
});

scene('editor offline with an unfinished entry', async ({ page }) => {
  await openForm(page, 'Add experience');
  await goOffline(page);
  await page.getByLabel('Job title').fill('Volunteer Treasurer');
  await tapButton(page, 'Back');
  await expect(page.getByText('Finish editing experience')).toBeVisible();
});

scene('editor with a failed sync', async ({ page }) => {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  await failRequests(page, '/cv', 503);
  await tapButton(page, 'Remove SQL');
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
});

scene('editor with a refused draft', async ({ page }) => {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  const json = { code: 'invalid_input', fieldErrors: { 'skillIds.0': 'Choose from the listed skills' } };
  await page.route(`${getApiUrl()}/cv`, (route) => route.fulfill({ status: 422, json }));
  await writeAbout(page, ABOUT);
  await expectSyncStatus(page, 'Not saved');
});

scene('personal info', ({ page }) => openPersonalInfo(page, getSampleSeeker()));

scene('personal info with errors', async ({ page }) => {
  await openPersonalInfo(page, await createSeeker());
  await page.getByRole('textbox', { name: 'Headline' }).fill(`${LONG_CV.headline} in Stoke`);
  await page.getByRole('textbox', { name: 'Phone' }).fill('none');
  await tapButton(page, 'Done');
  await expect(page.getByText('Enter your full name.')).toBeVisible();
});

scene('about', ({ page }) => openForm(page, 'Edit About'));

scene('about over the limit', async ({ page }) => {
  await openCvEditor(page, getSampleSeeker());
  await writeAbout(page, ABOUT.repeat(30));
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('experience', ({ page }) => openForm(page, /^Reporting Analyst/));

scene('experience with errors', async ({ page }) => {
  await openCvEditor(page, await createSeeker());
  await tapButton(page, 'Add experience');
  await tapButton(page, 'Done');
  await expect(page.getByText('Enter the job title.')).toBeVisible();
});

for (const [sceneName, formName, fieldName] of [
  ['industry picker', /^Reporting Analyst/, /^Industry/],
  ['month picker', /^Reporting Analyst/, /^Start/],
  ['year picker', 'Add education', /^End year/],
] as const) {
  scene(sceneName, async ({ page }) => {
    await openForm(page, formName);
    await tapButton(page, fieldName);
    await expect(page.getByRole('dialog').getByRole('radio').first()).toBeInViewport();
  });
}

scene('education', ({ page }) => openForm(page, 'Add education'));

scene('language', ({ page }) => openForm(page, 'Add language'));

scene('skills', async ({ page }) => {
  await openForm(page, 'Add skills');
  await page.getByLabel('Search skills').fill('data');
  await expect(page.getByRole('group', { name: 'Search results' })).toBeVisible();
});

scene('skills for a job without a search match', async ({ page }) => {
  await openFromApplySheet(page, /^Add .*skills/);
  await page.getByLabel('Search skills').fill('Falconry');
  await expect(page.getByRole('button', { name: 'Suggest this skill' })).toBeVisible();
});

scene('skills offline', async ({ page }) => {
  await openForm(page, 'Add skills');
  await goOffline(page);
  await page.getByLabel('Search skills').fill('data');
  await expect(page.getByText('Connect to search for skills.')).toBeVisible();
});

scene('skills error', async ({ page }) => {
  await failRequests(page, '/catalog/skills');
  await openCvEditor(page, await createSeeker());
  await tapButton(page, 'Add skills');
  await page.getByLabel('Search skills').fill('data');
  await expect(page.getByText('Couldn’t search for skills.')).toBeVisible();
});

scene('reorder', ({ page }) => openForm(page, 'Reorder'));
