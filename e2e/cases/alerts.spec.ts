import type { Page } from '@playwright/test';

import { openAppWithNotifications, setPushPermission } from '../fixtures/notifications';
import {
  createEmployer,
  createSeeker,
  createUniqueEmail,
  expect,
  goOffline,
  goOnline,
  SAMPLE_CV,
  test,
  waitForMail,
  type Seeker,
} from '../harness';

function getBanner(page: Page) {
  return page.getByRole('button', { name: /^Notification:/ });
}

async function openAlerts(page: Page, seeker: Seeker) {
  await openAppWithNotifications(page, { seeker, path: '/activity?segment=alerts' });
}

async function openAlertsAsFollower(page: Page) {
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker()]);
  await seeker.api.put(`/subscriptions/followed-companies/${employer.id}`);
  await openAlerts(page, seeker);
  return { employer, seeker };
}

test('an HR message arrives as a banner, an alert and an email', async ({ page }) => {
  const email = createUniqueEmail();
  const [employer, seeker] = await Promise.all([createEmployer(), createSeeker({ email, cv: SAMPLE_CV })]);
  const application = await seeker.applyToJob((await employer.postJob({ title: 'Pastry Chef' })).id);
  await openAlerts(page, seeker);

  await employer.sendMessage(application.id, 'Are you free on Thursday, Zoë & <李>?');

  await expect(getBanner(page)).toHaveAccessibleName(/Thursday, Zoë & <李>/);
  await expect(page.getByRole('button', { name: /^Unread.*Thursday, Zoë & <李>/ })).toBeVisible();
  expect((await waitForMail(email, /Thursday, Zoë & <李>/)).subject).toContain(employer.name);
});

test('a burst of jobs raises one summary banner and lists every alert', async ({ page }) => {
  const { employer } = await openAlertsAsFollower(page);

  await Promise.all(Array.from({ length: 25 }, (_, index) => employer.postJob({ title: `Picker ${index}` })));

  await expect(getBanner(page)).toHaveAccessibleName(/25 new job alerts/);
  await expect(page.getByRole('tab', { name: 'Alerts · 25' })).toBeVisible();
});

test('alerts that arrive on reconnection raise one summary banner, and all count as unread', async ({ page }) => {
  const { employer, seeker } = await openAlertsAsFollower(page);
  await goOffline(page);
  await Promise.all(Array.from({ length: 25 }, (_, index) => employer.postJob({ title: `Picker ${index}` })));
  await expect.poll(async () => (await seeker.api.get('/notifications/unread-count')).data.count).toBe(25);

  await goOnline(page);

  await expect(getBanner(page)).toHaveAccessibleName(/25 new job alerts/);
  await expect(page.getByRole('tab', { name: 'Alerts · 25' })).toBeVisible();
});

test('Mark all read clears the count, also after a restart', async ({ page }) => {
  const { employer } = await openAlertsAsFollower(page);
  await employer.postJob({ title: 'Pastry Chef' });

  await page.getByRole('button', { name: 'Mark all read' }).tap();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /^New job at/ })).toBeVisible();
});

test('Alerts fills while the notification permission is denied', async ({ page }) => {
  await setPushPermission(page, 'denied');
  const { employer } = await openAlertsAsFollower(page);

  await employer.postJob({ title: 'Pastry Chef' });

  await expect(page.getByRole('button', { name: /^Unread.*Pastry Chef/ })).toBeVisible();
});

test('an alert created while offline arrives on reconnection', async ({ page }) => {
  const { employer } = await openAlertsAsFollower(page);
  await goOffline(page);
  await employer.postJob({ title: 'Pastry Chef' });

  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Unread.*Pastry Chef/ })).toBeVisible();
  await expect(getBanner(page)).toHaveAccessibleName(/Pastry Chef/);
});

test('revoking the token signs the open app out', async ({ page }) => {
  const seeker = await createSeeker();
  await openAlerts(page, seeker);

  await seeker.api.post('/auth/signout');

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('the push stand-in emits each kind on demand', async ({ page }) => {
  await openAlerts(page, await createSeeker());

  const expectedTitles = { job_alert: /New job/, status_change: /shortlisted/, hr_message: /Message from/ };
  for (const [kind, expectedTitle] of Object.entries(expectedTitles)) {
    await page.evaluate(`emitPush('${kind}')`);
    await expect(getBanner(page)).toHaveAccessibleName(expectedTitle);
  }
});
