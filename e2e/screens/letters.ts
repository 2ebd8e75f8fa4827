import type { Page } from '@playwright/test';

import { createSeeker, expect, failRequests, goOffline, SAMPLE_CV, scene } from '../harness';
import { getLetterField, openLetter, openLetterList } from '../harness/documents';

const LETTER_BODY =
  '<p>Dear hiring team,</p><p>I have spent four years turning sales data into <strong>decisions that people act on</strong>, and I would <em>love</em> to do that for you.</p>' +
  '<ul><li><p>Cut the month-end report from five days to one</p></li><li><p>Reduced fresh food waste by 12%</p></li></ul><p>Kind regards,<br>Maya</p>';

async function openFilledList(page: Page): Promise<void> {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await seeker.createCoverLetter('Senior commercial insight analyst, hospitality and travel', '');
  await seeker.createCoverLetter('Analyst roles', LETTER_BODY);
  await openLetterList(page, seeker);
  await expect(page.getByText('Analyst roles')).toBeVisible();
}

async function openOptions(page: Page): Promise<void> {
  await openFilledList(page);
  await page.getByRole('button', { name: 'Options for Analyst roles' }).tap();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeInViewport();
}

scene('list', ({ page }) => openFilledList(page));

scene('options', ({ page }) => openOptions(page));

scene('empty list', async ({ page }) => {
  await openLetterList(page, await createSeeker());
  await expect(page.getByText('No cover letters yet')).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/cover-letters');
  await openLetterList(page, await createSeeker());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('offline list with a draft', async ({ page }) => {
  await openFilledList(page);
  await goOffline(page);
  await page.getByRole('button', { name: 'Write a new letter' }).tap();
  await getLetterField(page).fill('Written on the train');
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByRole('button', { name: 'Untitled letter. Saved on this phone' })).toBeVisible();
});

scene('rename', async ({ page }) => {
  await openOptions(page);
  await page.getByRole('button', { name: 'Rename' }).tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});

scene('delete confirmation', async ({ page }) => {
  await openOptions(page);
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

scene('new letter', async ({ page }) => {
  await openFilledList(page);
  await page.getByRole('button', { name: 'Write a new letter' }).tap();
  await expect(getLetterField(page)).toBeVisible();
});

scene('editor', async ({ page }) => {
  await openFilledList(page);
  await openLetter(page, 'Analyst roles');
  await page.getByRole('textbox', { name: 'Title' }).fill('Data roles');
  await getLetterField(page).locator('strong').tap();
  await expect(page.getByRole('status', { name: 'Saved', exact: true })).toBeVisible();
});

scene('editor over the limit', async ({ page }) => {
  await openFilledList(page);
  await openLetter(page, 'Analyst roles');
  await getLetterField(page).fill('I build reports. '.repeat(300));
  await expect(page.getByText(/^Remove \d+ characters/)).toBeVisible();
});
