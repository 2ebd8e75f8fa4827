import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, type Page } from '@playwright/test';
import type axeCore from 'axe-core';

import { captureSettledPage } from './screenshots';

declare const axe: typeof axeCore;

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

// Only colours differ between the schemes, so the second run checks only them.
const OPTIONS_BY_SCHEME: Record<'light' | 'dark', axeCore.RunOptions> = {
  light: {},
  dark: { runOnly: ['color-contrast'] },
};

/** Fails on a serious or critical axe violation, in the light or the dark colour scheme. */
export async function checkAccessibility(page: Page): Promise<void> {
  const findings: string[] = [];
  await page.evaluate(AXE_SOURCE);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Contrast measured during a transition would be wrong.
    await captureSettledPage(page);
    // axe cannot run in the CV document's frame, which allows no scripts, so the document has its own scenes.
    const violations = await page.evaluate(
      async (options) => (await axe.run({ ...options, iframes: false, resultTypes: ['violations'] })).violations,
      OPTIONS_BY_SCHEME[colorScheme],
    );
    for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
      findings.push(...nodes.map((node) => `${colorScheme}, ${id}: ${node.html}\n${node.failureSummary}`));
    }
  }
  expect(findings).toEqual([]);
}
