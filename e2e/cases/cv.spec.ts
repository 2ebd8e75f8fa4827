import type { Page } from '@playwright/test';

import { fillInExperience, openCvEditor, openPersonalInfo, writeAbout } from '../fixtures/cv';
import {
  createEmployer,
  createSeeker,
  dragTouch,
  expect,
  expectSyncStatus,
  goOffline,
  goOnline,
  holdRequests,
  openApp,
  SAMPLE_CV,
  signInWithEmail,
  tapButton,
  test,
  type CvFields,
  type Seeker,
} from '../harness';

const ABOUT = 'I turn figures into decisions.';

async function openBlockedSheet(page: Page, cv?: CvFields): Promise<void> {
  const job = await (await createEmployer()).postJob({ title: 'Data Analyst', skills: ['SQL', 'Python'] });
  await openApp(page, { seeker: await createSeeker({ cv }), path: `/jobs/${job.id}` });
  await tapButton(page, 'Apply');
}

async function openSampleCv(page: Page): Promise<Seeker> {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await openCvEditor(page, seeker);
  return seeker;
}

async function expectServerCv(seeker: Seeker, expected: Record<string, unknown>): Promise<void> {
  await expect.poll(async () => (await seeker.api.get('/cv')).data).toMatchObject(expected);
}

test('acceptance 2: an empty CV blocks Apply and links to the editor', async ({ page }) => {
  await openBlockedSheet(page);

  await expect(page.getByRole('heading', { name: 'CV 0% – needs 60%' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeHidden();
  await tapButton(page, 'Edit my CV');
  await expect(page.getByRole('heading', { name: 'Create your CV' })).toBeVisible();
});

test('each missing item opens its form and returns to the Apply sheet', async ({ page }) => {
  await openBlockedSheet(page);

  await tapButton(page, /^Add experience or education/);
  await fillInExperience(page);
  await expect(page.getByRole('heading', { name: 'CV 25% – needs 60%' })).toBeVisible();

  await tapButton(page, /^Add 3 skills/);
  await page.getByRole('checkbox', { name: 'SQL' }).tap();
  await page.getByRole('checkbox', { name: 'Python' }).tap();
  await page.getByLabel('Search skills').fill('microsoft excel');
  await page.getByRole('checkbox', { name: 'Excel', exact: true }).tap();
  await tapButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'CV 45% – needs 60%' })).toBeVisible();

  await tapButton(page, /^Add your name/);
  await page.getByLabel('Full name').pressSequentially('Maya Lindqvist');
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog').getByText('Maya Lindqvist')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
});

test('the whole editor returns to the Apply sheet', async ({ page }) => {
  await openBlockedSheet(page, { ...SAMPLE_CV, experiences: [], educations: [] });
  await tapButton(page, 'Edit my CV');
  await writeAbout(page, ABOUT);

  await tapButton(page, 'Continue to apply');

  await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
});

test('a job that is switched to current loses its end month', async ({ page }) => {
  const seeker = await openSampleCv(page);
  await tapButton(page, /^Finance Assistant/);

  await page.getByRole('switch', { name: 'I currently work here' }).tap();

  await expectServerCv(seeker, { experiences: [{}, { title: 'Finance Assistant', current: true, end: null }] });
});

test('a cleared phone is stored as null', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await openPersonalInfo(page, seeker);

  await page.getByRole('textbox', { name: 'Phone' }).clear();

  await expectServerCv(seeker, { phone: null });
});

test('an offline edit merges with another phone’s edit, with the editor closed', async ({ page }) => {
  const seeker = await openSampleCv(page);
  await goOffline(page);
  await writeAbout(page, ABOUT);
  await expectSyncStatus(page, 'Saved on this phone');
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
  await seeker.api.put('/cv', { ...(await seeker.api.get('/cv')).data, headline: 'Senior analyst' });

  await goOnline(page);

  await expectServerCv(seeker, { about: ABOUT, headline: 'Senior analyst' });
});

test('an edit syncs after its token is revoked and the user signs in again', async ({ page }) => {
  const seeker = await openSampleCv(page);
  await goOffline(page);
  await writeAbout(page, ABOUT);
  await seeker.api.post('/auth/signout');
  await goOnline(page);

  await signInWithEmail(page, seeker.email);

  await expectSyncStatus(page, 'Saved');
  await expect(page.getByRole('progressbar', { name: 'CV completeness' })).toHaveAttribute('aria-valuenow', '90');
});

test('text in an invalid entry is restored after the app is killed', async ({ page }) => {
  const text = '夜勤を担当 🌙 R&D <b> "quotes"';
  await openSampleCv(page);
  await tapButton(page, 'Add experience');
  await page.getByLabel('Description').fill(text);

  await openCvEditor(page);
  await tapButton(page, /^Finish editing experience/);

  await expect(page.getByLabel('Description')).toHaveValue(text);
});

test('a merge that exceeds the skill limit is shown and can be corrected', async ({ page }) => {
  const seeker = await openSampleCv(page);
  const { items } = (await seeker.api.get('/catalog/skills', { params: { pageSize: 50 } })).data;
  const skillIds = items.map(({ id }: { id: string }) => id);
  // A refetch of the full CV would make the app refuse the skill before any merge.
  const releaseRequests = await holdRequests(page, '/cv');
  await tapButton(page, 'Add skills');
  await page.getByLabel('Search skills').fill('tableau');
  await page.getByRole('checkbox', { name: 'Tableau' }).tap();
  await seeker.api.put('/cv', { ...(await seeker.api.get('/cv')).data, skillIds });

  releaseRequests();
  await expect(page.getByRole('alert')).toHaveText('Remove 1 to get back to the limit of 50');
  await tapButton(page, `Remove ${items[0].name}`);

  await expectSyncStatus(page, 'Saved');
});

test('dragging a section changes the order', async ({ page }) => {
  const seeker = await openSampleCv(page);
  await tapButton(page, 'Reorder');

  await dragTouch(page.getByRole('listitem').getByText('About'), { x: 0, y: 150 });

  await expectServerCv(seeker, { sectionOrder: ['experience', 'education', 'about', 'skills', 'languages'] });
});
