import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const SETTLE_TIMEOUT_MS = 5000;
const OVERVIEW_GAP = 12;

type Capture = { png: Buffer; width: number; height: number };

/** Captures until two consecutive images are equal. The timeout ends the wait for an endless animation. */
export async function captureSettledPage(page: Page): Promise<Buffer> {
  let previousPng: Buffer = Buffer.alloc(0);
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const png = await page.screenshot({ animations: 'disabled' });
    if (png.equals(previousPng)) break;
    previousPng = png;
  }
  return previousPng;
}

async function writeOverview(captures: Capture[], outputPath: string): Promise<void> {
  const layers = [];
  let left = OVERVIEW_GAP;
  for (const { png, width } of captures) {
    layers.push({ input: await sharp(png).resize(width).toBuffer(), left, top: OVERVIEW_GAP });
    left += width + OVERVIEW_GAP;
  }
  const height = Math.max(...captures.map((capture) => capture.height)) + 2 * OVERVIEW_GAP;
  await sharp({ create: { width: left, height, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(outputPath);
}

/** Writes one image per colour scheme and width into `outputDirectory`, and all of them side by side next to it. */
export async function writeScreenshots(page: Page, outputDirectory: string, heightFactor: number): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const captures: Capture[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const { width, height } of VIEWPORTS) {
      const viewport = { width, height: height * heightFactor };
      await page.setViewportSize(viewport);
      const png = await captureSettledPage(page);
      await writeFile(path.join(outputDirectory, `${colorScheme}-${width}.png`), png);
      captures.push({ png, ...viewport });
    }
  }
  await writeOverview(captures, `${outputDirectory}.png`);
}
