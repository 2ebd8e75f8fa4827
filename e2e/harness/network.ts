import type { Page } from '@playwright/test';

import { getApiUrl, getPreviewUrl } from './stack';

/** Disconnects the device. As on a phone, the app itself still loads, so `page.reload()` is an offline restart. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getPreviewUrl()}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium treats a fulfilled document as public, and would block its later requests to the loopback API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

function createApiMatcher(pathPrefix: string): (url: URL) => boolean {
  return (url) => url.origin === getApiUrl() && url.pathname.startsWith(pathPrefix);
}

/** Answers API requests under `pathPrefix` with `status`, for error states. Returns the function that ends this. */
export async function failRequests(page: Page, pathPrefix: string, status = 500): Promise<() => Promise<void>> {
  const matcher = createApiMatcher(pathPrefix);
  await page.route(matcher, (route) => route.fulfill({ status, json: { code: 'injected', message: 'Test failure' } }));
  return () => page.unroute(matcher);
}

/** Holds API requests under `pathPrefix`, for loading states. Returns the function that lets them through. */
export async function holdRequests(page: Page, pathPrefix: string): Promise<() => void> {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(createApiMatcher(pathPrefix), (route) => release.then(() => route.continue()));
  return releaseRequests;
}
