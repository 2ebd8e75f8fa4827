import { expect, type Locator, type Page } from '@playwright/test';

import { createUniqueEmail, waitForCode } from './data';
import { getApiUrl, getPreviewUrl } from './stack';
import type { Seeker } from '../../dev/clients/seeker';

const SWIPE_STEP_COUNT = 12;

type TabName = 'Jobs' | 'Companies' | 'Trainings' | 'My Activity' | 'Profile';

/** Launches the app at the deep link `path`: signed in as `seeker`, or else as a guest. */
export async function openApp(
  page: Page,
  { seeker, path = '/' }: { seeker?: Seeker; path?: string } = {},
): Promise<void> {
  const storedItems = {
    'jobfinch.preview.apiUrl': getApiUrl(),
    ...(seeker && { 'jobfinch.preview.token': seeker.account.token }),
  };
  // A static file of the same origin gives access to localStorage before the app starts.
  await page.goto(`${getPreviewUrl()}/metadata.json`);
  await page.evaluate((items) => void Object.assign(localStorage, items), storedItems);
  await page.goto(getPreviewUrl() + path);
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();
}

/** Completes the Sign in screen, which must be open, with the code from the mail catcher. */
export async function signInWithEmail(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.fill(await waitForCode(email));
  await expect(codeField).toBeHidden();
}

/** Drags a finger across `target`. A mouse drag would also fire the row's `onPress`. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * (0.8 - (0.75 * step) / SWIPE_STEP_COUNT), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
