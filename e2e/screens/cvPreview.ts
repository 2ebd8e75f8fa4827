import type { Page } from '@playwright/test';

import { LONG_CV, openCvPreview } from '../fixtures/cv';
import { uploadPortrait } from '../fixtures/photo';
import {
  createSeeker,
  expect,
  failRequests,
  holdRequests,
  openApp,
  SAMPLE_CV,
  scene,
  tapButton,
  type CvFields,
} from '../harness';

async function openPreviewWithPhoto(page: Page, cv: CvFields): Promise<void> {
  const seeker = await createSeeker({ cv });
  await uploadPortrait(seeker);
  await openCvPreview(page, seeker);
}

async function openTemplate(page: Page, cv: CvFields, template: string): Promise<void> {
  await openPreviewWithPhoto(page, cv);
  await page.getByRole('radio', { name: template }).tap();
  await expect(page.getByRole('radio', { name: template })).toBeChecked();
  await expect(page.getByTitle('CV document').contentFrame().locator('img')).toBeVisible();
}

for (const template of ['Modern', 'Classic', 'Bold']) {
  scene(`${template} template`, ({ page }) => openTemplate(page, SAMPLE_CV, template));

  // The document is loaded as a page of its own, because axe cannot run in the preview's frame.
  scene(`${template} document`, { tag: '@tall' }, async ({ page }) => {
    await openTemplate(page, LONG_CV, template);
    const html = await page.getByTitle('CV document').getAttribute('srcdoc');
    await page.goto('about:blank');
    await page.setContent(html!);
  });
}

scene('sharing without the photo', async ({ page }) => {
  await failRequests(page, '/images');
  await openPreviewWithPhoto(page, SAMPLE_CV);
  await tapButton(page, 'Share as PDF');
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

// An empty CV has no Preview button, so another device empties it while this one shows its stored copy.
scene('empty', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await openApp(page, { seeker, path: '/profile' });
  await expect(page.getByRole('button', { name: 'Preview' })).toBeVisible();
  await seeker.saveCv({});
  const releaseRequests = await holdRequests(page, '/cv');
  await openCvPreview(page, seeker);
  releaseRequests();
  await expect(page.getByRole('heading', { name: 'Create your CV' })).toBeVisible();
});
