import type { Page } from '@playwright/test';

import { LONG_CV, openCvPreview } from '../fixtures/cv';
import { uploadPortrait } from '../fixtures/photo';
import { createSeeker, expect, failRequests, SAMPLE_CV, scene, tapButton, type CvFields } from '../harness';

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
