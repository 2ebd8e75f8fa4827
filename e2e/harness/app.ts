import { expect, type Page } from '@playwright/test';

import { createUniqueEmail, waitForCode } from './data';
import { getApiUrl, getPreviewUrl } from './stack';
import type { Seeker } from '../../dev/clients/seeker';

type TabName = 'Jobs' | 'Companies' | 'Trainings' | 'My Activity' | 'Profile';

/** Launches the app at the deep link `path`: signed in as `seeker`, or else as a guest. */
export async function openApp(
  page: Page,
  { seeker, path = '/' }: { seeker?: Seeker; path?: string } = {},
): Promise<void> {
  const storedItems = {
    'jobfinch.preview.apiUrl': getApiUrl(),
    ...(seeker && {
      'jobfinch.preview.token': seeker.session.token,
      session: JSON.stringify({ state: { account: (await seeker.api.get('/me')).data }, version: 0 }),
    }),
  };
  // A static file of the same origin gives access to localStorage before the app starts.
  await page.goto(`${getPreviewUrl()}/metadata.json`);
  await page.evaluate((items) => void Object.assign(localStorage, items), storedItems);
  await page.goto(getPreviewUrl() + path);
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function expectSyncStatus(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('status', { name, exact: true })).toBeVisible();
}

/** Completes the Sign in screen, which must be open, with the code from the mail catcher. */
export async function signInWithEmail(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.fill(await waitForCode(email));
  await expect(codeField).toBeHidden();
}

/** Waits until the persisted query cache contains `text`. The app writes it some time after a response. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expectedText) => localStorage.getItem('queryCache')?.includes(expectedText), text);
}
