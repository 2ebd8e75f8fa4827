import type { Page } from '@playwright/test';

import { getLetterField, openLetter, openLetterList } from '../fixtures/letters';
import {
  createEmployer,
  createSeeker,
  expect,
  expectSyncStatus,
  getApiUrl,
  goOffline,
  goOnline,
  holdRequests,
  openApp,
  SAMPLE_CV,
  signInWithEmail,
  tapButton,
  test,
  type Seeker,
} from '../harness';

const WORD_PROCESSOR_HTML = `<html><head><style>p.MsoNormal { color: red }</style></head><body>
<b style="font-weight:normal"><h1>Dear team</h1>
<p class="MsoNormal"><span style="font-weight:700;font-family:Calibri">Bold</span> and <a href="https://example.com">linked</a><o:p></o:p></p></b>
</body></html>`;

let seeker: Seeker;

test.beforeEach(async () => {
  seeker = await createSeeker({ cv: SAMPLE_CV });
});

/** Returns the title and body of each stored letter, newest first. */
async function readLetters(): Promise<[string, string][]> {
  const { items } = (await seeker.api.get<{ items: { title: string; body: string }[] }>('/cover-letters')).data;
  return items.map(({ title, body }) => [title, body]);
}

async function startLetter(page: Page): Promise<void> {
  await openLetterList(page, seeker);
  await expect(page.getByText('No cover letters yet')).toBeVisible();
  await tapButton(page, 'Write a new letter');
  await getLetterField(page).tap();
  await expect(getLetterField(page)).toBeFocused();
}

test('acceptance 4: an application keeps the old text after its letter is edited', async ({ page }) => {
  const job = await (await createEmployer()).postJob({ title: 'Data Analyst' });
  const letter = await seeker.createCoverLetter('Analyst', '<p>The text that was sent</p>');
  const application = await seeker.applyToJob(job.id, letter.id);
  await openLetterList(page, seeker);
  await openLetter(page, 'Analyst');

  await getLetterField(page).fill('A later version');
  await expectSyncStatus(page, 'Saved');

  await openApp(page, { seeker, path: `/applications/${application.id}` });
  await tapButton(page, /^Cover letter you sent/);
  await expect(page.getByText('The text that was sent')).toBeVisible();
  expect(await readLetters()).toEqual([['Analyst', '<p>A later version</p>']]);
});

test('paragraphs, bold and a list keep their structure through two more saves', async ({ page }) => {
  await startLetter(page);
  await page.keyboard.type('Dear R&D,\nI am ');
  await tapButton(page, 'Bold');
  await page.keyboard.type('keen');
  await tapButton(page, 'Bold');
  await page.keyboard.type('.\n');
  await tapButton(page, 'Bulleted list');
  await page.keyboard.type('SQL\n1 < 2\n\n王芳 🎉');
  await expectSyncStatus(page, 'Saved');

  for (const [storedEnding, suffix] of [
    ['🎉', '!'],
    ['🎉!', '?'],
  ] as const) {
    await openLetterList(page, seeker);
    await openLetter(page, 'Untitled letter');
    await expect(getLetterField(page)).toContainText(storedEnding);
    await getLetterField(page).tap();
    await page.keyboard.type(suffix);
    await expectSyncStatus(page, 'Saved');
  }

  const expectedBody =
    '<p>Dear R&amp;D,</p><p>I am <strong>keen</strong>.</p><ul><li><p>SQL</p></li><li><p>1 &lt; 2</p></li></ul><p>王芳 🎉!?</p>';
  expect(await readLetters()).toEqual([['Untitled letter', expectedBody]]);
});

test('text pasted from a word processor loses its foreign markup', async ({ page }) => {
  await startLetter(page);

  await getLetterField(page).evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', html);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, WORD_PROCESSOR_HTML);
  await expectSyncStatus(page, 'Saved');

  expect(await readLetters()).toEqual([['Untitled letter', '<p>Dear team</p><p><strong>Bold</strong> and linked</p>']]);
});

test('Undo reverts an edit and stops at the stored text', async ({ page }) => {
  await seeker.createCoverLetter('Analyst', '<p>Stored</p>');
  await openLetterList(page, seeker);
  await openLetter(page, 'Analyst');
  await getLetterField(page).fill('Edited');

  await tapButton(page, 'Undo');

  await expect(getLetterField(page)).toHaveText('Stored');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a letter typed offline survives a restart and syncs with the editor closed', async ({ page }) => {
  await startLetter(page);
  await goOffline(page);
  await page.keyboard.type('Written on the train');

  await openLetterList(page, seeker);
  await expect(page.getByText('Written on the train')).toBeVisible();
  await goOnline(page);

  await expect.poll(readLetters).toEqual([['Untitled letter', '<p>Written on the train</p>']]);
});

test('a lost response creates neither a duplicate nor a copy', async ({ page }) => {
  await startLetter(page);
  await page.route(`${getApiUrl()}/cover-letters`, (route) => route.fetch().then(() => route.abort()));
  await getLetterField(page).fill('First');
  await expectSyncStatus(page, 'Saved on this phone');

  await page.keyboard.type(' and second');
  await page.unrouteAll({ behavior: 'wait' });
  await tapButton(page, 'Done');

  await expect.poll(readLetters).toEqual([['Untitled letter', '<p>First and second</p>']]);
});

test('an edit that conflicts with another device is kept as a copy', async ({ page }) => {
  const letter = await seeker.createCoverLetter('Analyst', '<p>Original</p>');
  await openLetterList(page, seeker);
  await openLetter(page, 'Analyst');
  // Until the first edit, a refetch would replace the editor's text with the other device's.
  await goOffline(page);
  await getLetterField(page).fill('Phone A');
  await expectSyncStatus(page, 'Saved on this phone');
  await seeker.api.put(`/cover-letters/${letter.id}`, { title: 'Analyst', body: '<p>Phone B</p>', version: 1 });

  await goOnline(page);
  await expectSyncStatus(page, 'Saved');

  expect(await readLetters()).toEqual([
    ['Analyst (copy)', '<p>Phone A</p>'],
    ['Analyst', '<p>Phone B</p>'],
  ]);
});

test.describe('after the token expires during an edit', () => {
  test.beforeEach(async ({ page }) => {
    await startLetter(page);
    const releaseRequests = await holdRequests(page, '/cover-letters');
    await getLetterField(page).fill('Private text');
    await expectSyncStatus(page, 'Saving');
    await seeker.api.post('/auth/signout');
    releaseRequests();
  });

  test('the same account syncs the draft', async ({ page }) => {
    await signInWithEmail(page, seeker.email);

    await expectSyncStatus(page, 'Saved');
    await expect(getLetterField(page)).toHaveText('Private text');
  });

  test('another account does not see the draft', async ({ page }) => {
    await signInWithEmail(page);

    await expect(getLetterField(page)).toHaveText('');
    await tapButton(page, 'Done');
    await expect(page.getByText('No cover letters yet')).toBeVisible();
  });
});

test('a letter written from the Apply sheet returns selected', async ({ page }) => {
  const job = await (await createEmployer()).postJob({ title: 'Data Analyst' });
  await openApp(page, { seeker, path: `/jobs/${job.id}` });
  await tapButton(page, 'Apply');
  await tapButton(page, 'Write a new letter');
  await page.getByRole('textbox', { name: 'Title' }).fill('For this job');
  await getLetterField(page).fill('Dear team');

  await tapButton(page, 'Use this letter');

  await expect(page.getByRole('radio', { name: 'For this job' })).toBeChecked();
});
