import type { Locator, Page } from '@playwright/test';

import {
  createCatalogEntry,
  createEmployer,
  createSeeker,
  expect,
  goOffline,
  openApp,
  openTab,
  test,
  waitForCachedText,
  type Seeker,
} from '../harness';

/** A job with two skills that no other test uses, a training for each, and a seeker who has the first. */
async function createSkillGap(): Promise<{ seeker: Seeker; cvSkill: string; missingSkill: string }> {
  const cvSkill = await createCatalogEntry('skills');
  const missingSkill = await createCatalogEntry('skills');
  const employer = await createEmployer();
  await employer.postJob({ title: 'Kiln Operator', skills: [cvSkill, missingSkill] });
  await employer.postTraining({ title: 'Clay Refresher', skills: [cvSkill] });
  await employer.postTraining({ title: 'Furnace Basics', skills: [missingSkill] });
  return { seeker: await createSeeker({ cv: { skills: [cvSkill] } }), cvSkill, missingSkill };
}

function getJobMatches(page: Page): Locator {
  return page.getByRole('group', { name: 'Matching jobs' }).getByRole('button');
}

test('a skill added on a job changes the matches at once', async ({ page }) => {
  const { seeker, cvSkill, missingSkill } = await createSkillGap();
  await openApp(page, { seeker });
  await getJobMatches(page)
    .filter({ hasText: `You have ${cvSkill}` })
    .tap();

  await page.getByRole('button', { name: `Add ${missingSkill} to your CV` }).tap();
  await expect(page.getByRole('heading', { name: 'You have every skill for this job' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(getJobMatches(page)).toHaveText([/2 of 2 skills match/]);
});

test('following a company adds its jobs to the matches at once', async ({ page }) => {
  const employer = await createEmployer();
  await employer.postJob({ title: 'Kiln Operator' });
  await openApp(page, { seeker: await createSeeker() });
  await expect(page.getByText('Add skills or experience to your CV')).toBeVisible();

  await openTab(page, 'Companies');
  await page.getByRole('searchbox', { name: 'Search companies' }).fill(employer.name);
  await expect(page.getByRole('button', { name: /open job/ })).toHaveCount(1);
  await page.getByRole('button', { name: /open job/ }).tap();
  await page.getByRole('button', { name: 'Follow', exact: true }).tap();
  await expect(page.getByRole('button', { name: 'Following', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await openTab(page, 'Jobs');

  await expect(getJobMatches(page)).toHaveText([/Kiln Operator.*A company you follow/]);
});

test('a job’s missing skill leads to its training', async ({ page }) => {
  const { seeker, missingSkill } = await createSkillGap();
  await openApp(page, { seeker });
  await getJobMatches(page).tap();

  await page.getByRole('button', { name: `Learn ${missingSkill}` }).tap();

  await expect(page.getByRole('heading', { name: 'Furnace Basics' })).toBeVisible();
});

test('the Trainings tab shows a match and a skill worth learning', async ({ page }) => {
  const { seeker, cvSkill, missingSkill } = await createSkillGap();

  await openApp(page, { seeker, path: '/trainings' });

  await expect(page.getByRole('button', { name: `You have ${cvSkill}` })).toContainText('Clay Refresher');
  await expect(page.getByRole('button', { name: missingSkill })).toHaveText(/1 job.*Furnace Basics/);
});

test('matches are readable after an offline restart', async ({ page }) => {
  const { seeker, cvSkill } = await createSkillGap();
  await openApp(page, { seeker });
  await waitForCachedText(page, cvSkill);

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', { name: 'See all matching jobs' }).tap();

  await expect(page.getByText(/^Offline\. Showing your matches/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Kiln Operator/ })).toContainText(`You have ${cvSkill}`);
});
