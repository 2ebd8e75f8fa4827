import path from 'node:path';

import type { TestInfo } from '@playwright/test';

import { checkAccessibility } from './accessibility';
import { writeScreenshots } from './screenshots';
import { test } from './test';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export type SceneOptions = { inspection: 'accessibility' | 'screenshots' };

function getScreenshotDirectory({ file, title }: TestInfo): string {
  const sceneName = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return path.join(ROOT_DIRECTORY, 'screenshots', path.parse(file).name, sceneName);
}

/**
 * Declares a screen state. The body reaches it, and the project's `inspection` then runs on the page.
 * The tag `@tall` doubles the height of the screenshots, for content that scrolls.
 */
export const scene = test.extend<SceneOptions>({
  inspection: ['accessibility', { option: true }],
  page: async ({ page, inspection }, reachScene, testInfo) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reachScene(page);
    if (testInfo.status !== 'passed') return;
    if (inspection === 'accessibility') {
      await checkAccessibility(page);
    } else {
      await writeScreenshots(page, getScreenshotDirectory(testInfo), testInfo.tags.includes('@tall') ? 2 : 1);
    }
  },
});
