import {
  createSeeker,
  expect,
  failRequests,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
} from '../harness';

const path = '/activity?segment=alerts';

scene('list', async ({ page }) => {
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
});

scene('list offline', async ({ page }) => {
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/Offline/)).toBeVisible();
});

scene('list with a permission offer', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('jobfinch.preview.pushPermission', 'undetermined'));
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await openApp(page, { seeker: await createSeeker(), path });
  await expect(page.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/notifications');
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/notifications');
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('digest', async ({ page }) => {
  await openApp(page, { seeker: await getSampleSeeker(), path });
  await page.getByRole('button', { name: /for “Data roles”/ }).tap();
  await expect(page.getByRole('button', { name: 'Edit subscription' })).toBeVisible();
});
