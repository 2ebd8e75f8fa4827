import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/harness/chromium';
import type { SceneOptions } from './e2e/harness/scene';

const sceneProject = { testDir: 'e2e/screens', testMatch: '*.ts', dependencies: ['sample-data'] };
// A new context compiles the app and axe again, which is most of a scene's CPU time. Cases keep full isolation.
const sceneOptions = { reuseContext: true, reducedMotion: 'reduce' } as const;

export default defineConfig<SceneOptions>({
  globalSetup: './e2e/harness/globalSetup.ts',
  outputDir: 'e2e/.output/results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // All workers share one API process.
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 130_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'cases', testDir: 'e2e/cases' },
    { name: 'sample-data', testDir: 'e2e/harness', testMatch: 'sampleData.setup.ts' },
    { name: 'accessibility', ...sceneProject, use: { ...sceneOptions, inspection: 'accessibility' } },
    { name: 'screenshots', ...sceneProject, use: { ...sceneOptions, inspection: 'screenshots', deviceScaleFactor: 2 } },
  ],
});
