import type { Page } from '@playwright/test';

import { getLetterField, openLetter, openLetterList } from '../fixtures/letters';
import {
  createSeeker,
  expect,
  expectSyncStatus,
  failRequests,
  getSampleSeeker,
  goOffline,
  goOnline,
  holdRequests,
  SAMPLE_CV,
  scene,
  tapButton,
  waitForCachedText,
  type Seeker,
} from '../harness';

const LETTER_BODY =
  '<p>Dear hiring team,</p><p>I have spent four years turning sales data into <strong>decisions that people act on</strong>, and I would <em>love</em> to do that for you.</p>' +
  '<ul><li><p>Cut the month-end report from five days to one</p></li><li><p>Reduced fresh food waste by 12%</p></li></ul><p>Kind regards,<br>Maya</p>';

async function openFilledList(page: Page): Promise<{ seeker: Seeker; letterPath: string }> {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await seeker.createCoverLetter('Senior commercial insight analyst, hospitality and travel', '');
  const letter = await seeker.createCoverLetter('Analyst roles', LETTER_BODY);
  await openLetterList(page, seeker);
  await expect(page.getByText('Analyst roles')).toBeVisible();
  return { seeker, letterPath: `/cover-letters/${letter.id}` };
}

async function openOptions(page: Page): Promise<void> {
  await openFilledList(page);
  await tapButton(page, 'Options for Analyst roles');
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeInViewport();
}

scene('list', async ({ page }) => {
  await openFilledList(page);
});

scene('options', ({ page }) => openOptions(page));

scene('empty list', async ({ page }) => {
  await openLetterList(page, await createSeeker());
  await expect(page.getByText('No cover letters yet')).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/cover-letters');
  await openLetterList(page, getSampleSeeker());
  await expect(page.getByRole('button', { name: 'Write a new letter' })).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/cover-letters');
  await openLetterList(page, getSampleSeeker());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('offline list with a draft over the limit', async ({ page }) => {
  await openFilledList(page);
  await goOffline(page);
  await tapButton(page, 'Write a new letter');
  await getLetterField(page).fill('Written on the train. '.repeat(240));
  await tapButton(page, 'Done');
  await expect(page.getByText('Too long to send')).toBeVisible();
});

scene('rename', async ({ page }) => {
  await openOptions(page);
  await tapButton(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});

scene('delete confirmation', async ({ page }) => {
  await openOptions(page);
  await tapButton(page, 'Delete');
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

scene('new letter', async ({ page }) => {
  await openFilledList(page);
  await tapButton(page, 'Write a new letter');
  await expect(getLetterField(page)).toBeVisible();
});

scene('editor', async ({ page }) => {
  await openFilledList(page);
  await openLetter(page, 'Analyst roles');
  await page.getByRole('textbox', { name: 'Title' }).fill('Data roles');
  await getLetterField(page).locator('strong').tap();
  await expectSyncStatus(page, 'Saved');
});

scene('editor over the limit', async ({ page }) => {
  await openFilledList(page);
  await openLetter(page, 'Analyst roles');
  await getLetterField(page).fill('I build reports. '.repeat(300));
  await expect(page.getByText(/^Remove \d+ characters/)).toBeVisible();
});

scene('editor after a conflict', async ({ page }) => {
  const { seeker, letterPath } = await openFilledList(page);
  await goOffline(page);
  await openLetter(page, 'Analyst roles');
  await getLetterField(page).fill('Written on the train');
  await expectSyncStatus(page, 'Saved on this phone');
  await seeker.api.put(letterPath, { title: 'Analyst roles', body: '<p>Written at home</p>', version: 1 });
  await goOnline(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Analyst roles (copy)');
});

scene('deleted letter', async ({ page }) => {
  const { seeker, letterPath } = await openFilledList(page);
  await waitForCachedText(page, 'Analyst roles');
  const releaseRequests = await holdRequests(page, '/cover-letters');
  await openLetterList(page, seeker);
  await openLetter(page, 'Analyst roles');
  await seeker.api.delete(letterPath);
  releaseRequests();
  await expect(page.getByText('This letter is gone')).toBeVisible();
});
