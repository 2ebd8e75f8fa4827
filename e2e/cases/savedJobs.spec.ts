import {
  createEmployer,
  createSeeker,
  expect,
  goOffline,
  goOnline,
  openApp,
  openTab,
  signInWithEmail,
  swipeLeft,
  test,
} from '../harness';

test('acceptance 9: Save while offline shows a toast and saves nothing', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  const job = await employer.postJob({ title: 'Florist' });
  await openApp(page, { seeker, path: `/jobs/${job.id}` });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await expect(saveButton).toBeVisible();

  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing this job/)).toBeVisible();
  await saveButton.tap();

  await expect(page.getByRole('alert')).toContainText('Connect to save this job.');
  await expect(saveButton).toBeVisible();
  await goOnline(page);
  await page.getByRole('button', { name: 'Back' }).tap();
  await openTab(page, 'My Activity');
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await expect(page.getByRole('heading', { name: 'No saved jobs' })).toBeVisible();
});

test('a guest signs in and the save completes', async ({ page }) => {
  const employer = await createEmployer();
  await employer.postJob({ title: 'Florist' });
  await openApp(page);
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(employer.name);
  await expect(page.getByRole('heading', { name: '1 open job', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save job' })).toHaveCount(1);

  await page.getByRole('button', { name: 'Save job' }).tap();
  await signInWithEmail(page);

  await expect(page.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
  await openTab(page, 'My Activity');
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await expect(page.getByText('Swipe left on a job to remove it.')).toBeVisible();
});

test('a swipe removes a saved job, and Undo restores it', async ({ page }) => {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  for (const title of ['Gardener', 'Florist']) await seeker.saveJob((await employer.postJob({ title })).id);
  await openApp(page, { seeker, path: '/activity?segment=saved' });
  const card = page.getByRole('button', { name: 'Florist' });

  await swipeLeft(card);
  await expect(card).toBeHidden();
  await expect(page.getByRole('button', { name: 'Gardener' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(card).toBeInViewport({ ratio: 1 });
});
