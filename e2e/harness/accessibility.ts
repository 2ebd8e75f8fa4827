import { expect, type Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';

import { captureSettledPage } from './screenshots';

declare const axe: typeof axeCore;

// Only colours differ between the schemes, so the second run checks only them.
const OPTIONS_BY_SCHEME: Record<'light' | 'dark', RunOptions> = { light: {}, dark: { runOnly: ['color-contrast'] } };

/** Fails on a serious or critical axe violation, in the light or the dark colour scheme. */
export async function checkAccessibility(page: Page): Promise<void> {
  const findings: string[] = [];
  await page.evaluate(axeCore.source);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Contrast measured during a transition would be wrong.
    await captureSettledPage(page);
    // axe cannot run in the CV document's frame, which allows no scripts.
    const { violations } = await page.evaluate(
      (options) => axe.run({ ...options, iframes: false, resultTypes: ['violations'] }),
      OPTIONS_BY_SCHEME[colorScheme],
    );
    for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
      findings.push(...nodes.map((node) => `${colorScheme}, ${id}: ${node.html}\n${node.failureSummary}`));
    }
  }
  expect(findings).toEqual([]);
}
