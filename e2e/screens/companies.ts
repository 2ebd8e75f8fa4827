import { serveEmptyList } from '../fixtures/emptyList';
import {
  createEmployer,
  createSeeker,
  expect,
  failRequests,
  getSampleEmployer,
  getSampleSeeker,
  goOffline,
  holdRequests,
  openApp,
  scene,
} from '../harness';

scene('list', async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: '/companies' });
  await expect(page.getByText(/\d open job/).first()).toBeVisible();
});

scene('list loading', async ({ page }) => {
  await holdRequests(page, '/companies');
  await openApp(page, { path: '/companies' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

scene('list error', async ({ page }) => {
  await failRequests(page, '/companies');
  await openApp(page, { path: '/companies' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('list empty', async ({ page }) => {
  await serveEmptyList(page, '/companies');
  await openApp(page, { path: '/companies' });
  await expect(page.getByRole('heading', { name: 'No companies yet' })).toBeVisible();
});

scene('list end offline', async ({ page }) => {
  await openApp(page, { path: '/companies' });
  await page.getByRole('searchbox').fill('education');
  await expect(page.getByText('That’s every company for this search.')).toBeInViewport();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing companies/)).toBeVisible();
});

scene('no results', async ({ page }) => {
  await openApp(page, { path: '/companies' });
  await page.getByRole('searchbox').fill('glassworks');
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
});

scene('detail', { tag: '@tall' }, async ({ page }) => {
  await openApp(page, { seeker: getSampleSeeker(), path: `/companies/${getSampleEmployer('Northwave').id}` });
  await expect(page.getByRole('button', { name: /Northwave ·/ }).first()).toBeVisible();
});

scene('detail of a hidden company without a profile', async ({ page }) => {
  const employer = await createEmployer({ name: 'The Northern Department of Environmental Protection and Waterways' });
  await openApp(page, { seeker: await createSeeker(), path: `/companies/${employer.id}` });
  await page.getByRole('button', { name: 'Hide this company' }).tap();
  await expect(page.getByRole('button', { name: 'Show again' })).toBeVisible();
});

scene('detail without its jobs', { tag: '@tall' }, async ({ page }) => {
  await failRequests(page, '/jobs');
  await openApp(page, { path: `/companies/${getSampleEmployer('Copperleaf Bakery').id}` });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('detail offline', async ({ page }) => {
  await openApp(page, { path: `/companies/${getSampleEmployer('Harbour Health').id}` });
  await expect(page.getByRole('button', { name: /Harbour Health ·/ }).first()).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(/^Offline\. Showing this company/)).toBeVisible();
});

scene('unknown company', async ({ page }) => {
  await openApp(page, { path: '/companies/0' });
  await expect(page.getByRole('heading', { name: 'Couldn’t find this company' })).toBeVisible();
});
