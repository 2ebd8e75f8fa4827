import { createEmployer, createSeeker, expect, openApp, test } from '../harness';

test('a hidden job leaves the list, and Undo brings it back', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  await employer.postJob({ title: 'Roofer' });
  await openApp(page, { seeker });
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(employer.name);
  await expect(page.getByRole('heading', { name: '1 open job', exact: true })).toBeVisible();
  const card = page.getByRole('button', { name: `Roofer ${employer.name}` });
  await card.tap();

  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name: 'Hide this job' }).tap();
  await expect(page.getByRole('heading', { name: 'No jobs found' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(card).toBeVisible();
});

test('a hidden company is shown again from the list in Settings', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  await seeker.api.put(`/hidden/companies/${employer.id}`);
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Hidden/ }).tap();

  await page.getByRole('button', { name: `Show ${employer.name} again` }).tap();

  await expect(page.getByRole('heading', { name: 'Nothing hidden' })).toBeVisible();
});
