import path from 'node:path';

import type { Page, TestInfo } from '@playwright/test';

import { checkAccessibility } from './accessibility';
import { goOnline } from './network';
import { writeScreenshots } from './screenshots';
import { test } from './test';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export type SceneOptions = { inspection: 'accessibility' | 'screenshots' };

function getScreenshotDirectory({ file, title }: TestInfo): string {
  const sceneName = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return path.join(ROOT_DIRECTORY, 'screenshots', path.parse(file).name, sceneName);
}

/** Undoes what Playwright's `reuseContext` keeps. After a failure, Playwright starts a new browser instead. */
async function resetContext(page: Page): Promise<void> {
  // The app is closed first, so that it sends no held or queued write.
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await goOnline(page);
  await page.context().clearPermissions();
}

/**
 * Declares a screen state. The body reaches it, and the project's `inspection` then runs on the page.
 * The tag `@tall` doubles the height of the screenshots, for content that scrolls.
 */
export const scene = test.extend<SceneOptions>({
  inspection: ['accessibility', { option: true }],
  page: async ({ page, inspection }, reachScene, testInfo) => {
    await reachScene(page);
    if (testInfo.status !== 'passed') return;
    if (inspection === 'accessibility') {
      await checkAccessibility(page);
    } else {
      await writeScreenshots(page, getScreenshotDirectory(testInfo), testInfo.tags.includes('@tall') ? 2 : 1);
    }
    await resetContext(page);
  },
});
