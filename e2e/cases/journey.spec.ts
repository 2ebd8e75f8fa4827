import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { fillInExperience } from '../fixtures/cv';
import { getLetterField } from '../fixtures/letters';
import {
  createEmployer,
  createUniqueEmail,
  createUniqueWord,
  expect,
  expectSyncStatus,
  getApiUrl,
  openApp,
  openTab,
  tapButton,
  test,
  waitForCode,
  type Employer,
} from '../harness';

const FULL_NAME = 'Zoë Adeyemi';
const LETTER_TEXT = 'I have built weekly sales reports for three years.';
const MESSAGE_TEXT = 'Are you free on Thursday at ten?';
const SKILLS = ['SQL', 'Python', 'Excel'];

// Unequal delays make responses overtake each other.
const RESPONSE_DELAYS_MS = [200, 900, 400];

// What is dropped from the first call of an operation. After a dropped response, the server has already acted.
const DROPPED_PARTS = {
  'GET /jobs': 'request',
  'POST /auth/register': 'request',
  'PUT /saved/{id}': 'response',
  'GET /cv': 'response',
  'PUT /cv': 'response',
  'POST /cover-letters': 'response',
  'POST /applications': 'request',
  'GET /applications': 'response',
  'POST /subscriptions': 'response',
  'DELETE /me': 'request',
};

/** Delays every API response and applies `DROPPED_PARTS`. The returned map holds the faults that have not occurred. */
async function degradeConnection(page: Page): Promise<Map<string, string>> {
  const pendingFaults = new Map(Object.entries(DROPPED_PARTS));
  let responseCount = 0;
  await page.route(`${getApiUrl()}/**`, async (route) => {
    const { pathname } = new URL(route.request().url());
    const operation = `${route.request().method()} ${pathname.replace(/\d+/, '{id}')}`;
    const droppedPart = pendingFaults.get(operation);
    pendingFaults.delete(operation);
    if (droppedPart === 'request') return route.abort();
    // Playwright retries only a reset connection, which the server's keep-alive timeout can cause.
    const response = await route.fetch({ maxRetries: 1 });
    await setTimeout(RESPONSE_DELAYS_MS[responseCount++ % RESPONSE_DELAYS_MS.length]);
    await (droppedPart === 'response' ? route.abort() : route.fulfill({ response }));
  });
  return pendingFaults;
}

async function retryAction(page: Page, action: string): Promise<void> {
  await expect(page.getByRole('alert')).toContainText(`Couldn’t ${action}`);
  await tapButton(page, 'Retry');
}

async function searchJobs(page: Page, keyword: string): Promise<void> {
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Save job' }).first()).toBeVisible();
  await page.getByRole('searchbox').fill(keyword);
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('button', { name: 'Create a job alert' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save job' })).toHaveCount(1);
}

async function saveJobAsGuest(page: Page, email: string): Promise<void> {
  await tapButton(page, 'Save job');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Email me a code');
  await retryAction(page, 'send your code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForCode(email));
  await retryAction(page, 'save this job');
  await openTab(page, 'My Activity');
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await expect(page.getByText('Swipe left on a job to remove it.')).toBeVisible();
}

async function fillInCv(page: Page, keyword: string): Promise<void> {
  await tapButton(page, new RegExp(keyword));
  await tapButton(page, 'Apply');

  await tapButton(page, /^Add experience or education/);
  await fillInExperience(page);
  await expect(page.getByRole('heading', { name: 'CV 25% – needs 60%' })).toBeVisible();

  await tapButton(page, /^Add 3 skills/);
  for (const name of SKILLS) await page.getByRole('checkbox', { name }).tap();
  await tapButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'CV 45% – needs 60%' })).toBeVisible();

  await tapButton(page, /^Add your name/);
  await page.getByLabel('Full name').fill(FULL_NAME);
  await page.getByRole('textbox', { name: 'Phone' }).fill('07700 900123');
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog', { name: /^Apply to/ })).toContainText('CV 70%');
}

async function writeLetter(page: Page, keyword: string): Promise<void> {
  await tapButton(page, 'Write a new letter');
  await getLetterField(page).fill(LETTER_TEXT);
  await expectSyncStatus(page, 'Saved');
  await tapButton(page, 'Use this letter');
  await expect(page.getByRole('radio', { name: keyword })).toBeChecked();
}

async function sendApplication(page: Page, employer: Employer): Promise<number> {
  await tapButton(page, 'Send');
  await retryAction(page, 'send your application');
  await tapButton(page, 'See my applications');
  await expect(page.getByRole('button', { name: new RegExp(`${employer.name}.*Submitted`) })).toBeVisible();
  const applications = await employer.listApplications();
  expect(applications).toMatchObject([
    {
      cvSnapshot: { fullName: FULL_NAME, experiences: [{ company: 'Brightmart' }] },
      coverLetterSnapshot: `<p>${LETTER_TEXT}</p>`,
    },
  ]);
  return applications[0]!.id;
}

async function createJobAlert(page: Page): Promise<void> {
  await openTab(page, 'Jobs');
  await tapButton(page, 'Create a job alert');
  await tapButton(page, 'Save');
  await retryAction(page, 'save this subscription');
  await expect(page.getByText('Subscription saved')).toBeVisible();
}

async function receiveMessage(page: Page, employer: Employer, applicationId: number): Promise<void> {
  await employer.sendMessage(applicationId, MESSAGE_TEXT);
  await tapButton(page, /^Notification: Message from/);
  await expect(page.getByText(MESSAGE_TEXT)).toBeVisible();
}

async function pauseAlertAfterHiring(page: Page, employer: Employer, applicationId: number): Promise<void> {
  await employer.setStatus(applicationId, 'hired');
  await expect(page.getByText(`${employer.name} has hired you.`)).toBeVisible();
  await tapButton(page, /^Finished looking/);
  await expect(page.getByRole('switch')).toHaveCount(1);
  await page.getByRole('switch').tap();
  await expect(page.getByText('Paused')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

async function deleteAccount(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
  await retryAction(page, 'delete your account');
  await expect(page.getByRole('button', { name: 'Sign in or register' })).toBeVisible();
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a new user gets from first launch to hired and deleted on a slow, unreliable connection', async ({ page }) => {
  test.slow();
  const keyword = createUniqueWord();
  const email = createUniqueEmail();
  const employer = await createEmployer();
  await employer.postJob({ title: `${keyword} Analyst`, skills: SKILLS });
  const pendingFaults = await degradeConnection(page);

  await test.step('search as a guest', () => searchJobs(page, keyword));
  await test.step('save the job and sign in', () => saveJobAsGuest(page, email));
  await test.step('fill in the CV', () => fillInCv(page, keyword));
  await test.step('write a letter', () => writeLetter(page, keyword));
  const applicationId = await test.step('apply', () => sendApplication(page, employer));
  await test.step('create an alert from the search', () => createJobAlert(page));
  await test.step('receive a message', () => receiveMessage(page, employer, applicationId));
  await test.step('be hired and pause the alert', () => pauseAlertAfterHiring(page, employer, applicationId));
  await test.step('delete the account', () => deleteAccount(page));

  expect(await employer.listApplications()).toMatchObject([{ status: 'hired', isAnonymized: true }]);
  for (const personalText of [email, FULL_NAME, LETTER_TEXT, MESSAGE_TEXT]) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(personalText);
  }
  expect([...pendingFaults.keys()]).toEqual([]);
});
