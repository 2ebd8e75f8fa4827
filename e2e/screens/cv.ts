import type { Page } from '@playwright/test';

import { expectSaveStatus, openCvEditor, tapButton } from '../fixtures/cv';
import { createSeeker, expect, getApiUrl, goOffline, SAMPLE_CV, scene } from '../harness';

async function openForm(page: Page, buttonName: string | RegExp): Promise<void> {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  await tapButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

scene('editor', { tag: '@tall' }, async ({ page }) => {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
});

scene('editor empty', async ({ page }) => {
  await openCvEditor(page, await createSeeker());
});

scene('editor offline with an unfinished entry', async ({ page }) => {
  await openForm(page, 'Add experience');
  await goOffline(page);
  await page.getByLabel('Job title').fill('Volunteer Treasurer');
  await tapButton(page, 'Back');
  await expect(page.getByText('Finish editing experience')).toBeVisible();
});

scene('editor with a refused draft', async ({ page }) => {
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  const json = { code: 'invalid_input', fieldErrors: { 'skillIds.0': 'Choose from the listed skills' } };
  await page.route(`${getApiUrl()}/cv`, (route) => route.fulfill({ status: 422, json }));
  await tapButton(page, 'Edit About');
  await page.getByLabel('About you').fill('I turn sales figures into decisions that store managers can act on.');
  await tapButton(page, 'Done');
  await expectSaveStatus(page, 'Not saved');
});

scene('personal info', ({ page }) => openForm(page, /^Edit personal info/));

scene('about', ({ page }) => openForm(page, 'Edit About'));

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

scene('reorder', ({ page }) => openForm(page, 'Reorder'));
