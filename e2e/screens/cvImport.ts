import type { Page } from '@playwright/test';

import { openCvEditor } from '../fixtures/cv';
import { chooseImportFile, LINKEDIN_EXPORT } from '../fixtures/cvImport';
import { createSeeker, expect, holdRequests, scene, tapButton } from '../harness';

async function openImport(page: Page): Promise<void> {
  await openCvEditor(page, await createSeeker({ cv: { headline: 'Analyst', skills: ['SQL'] } }));
  await tapButton(page, 'Import from LinkedIn or a file');
  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
}

scene('sources', ({ page }) => openImport(page));

scene('reading a file', async ({ page }) => {
  await holdRequests(page, '/cv/import');
  await openImport(page);
  await chooseImportFile(page, LINKEDIN_EXPORT);
  await expect(page.getByRole('button', { name: 'Reading your file' })).toBeVisible();
});

scene('refused file', async ({ page }) => {
  await openImport(page);
  await chooseImportFile(page, Buffer.from('%PDF-1.7'));
  await expect(page.getByText('This file is a PDF.')).toBeVisible();
});

scene('review', { tag: '@tall' }, async ({ page }) => {
  await openImport(page);
  await chooseImportFile(page, LINKEDIN_EXPORT);
  await expect(page.getByRole('button', { name: 'Add to my CV' })).toBeVisible();
});

scene('nothing new', async ({ page }) => {
  await openImport(page);
  await chooseImportFile(page, Buffer.from('{"skills": ["SQL", "Falconry"]}'));
  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
});
