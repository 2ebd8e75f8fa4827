import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp } from './app';
import type { Seeker } from '../../dev/clients/seeker';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="-17 0 134 100">
  <rect x="-20" y="-5" width="140" height="110" fill="#cfd8e6"/>
  <ellipse cx="50" cy="46" rx="23" ry="27" fill="#4a2f22"/>
  <ellipse cx="50" cy="102" rx="36" ry="28" fill="#39506e"/>
  <rect x="43" y="60" width="14" height="20" rx="6" fill="#d9a482"/>
  <ellipse cx="50" cy="47" rx="17" ry="20" fill="#e8b794"/>
</svg>`;

export function getLetterField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Letter', exact: true });
}

export async function openLetterList(page: Page, seeker: Seeker): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: /^Cover letters/ }).tap();
}

/** Opens the letter `title` from the list, which must be open. */
export async function openLetter(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: `${title}. ` }).tap();
}

export async function openPersonalInfo(page: Page, seeker: Seeker): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: 'Edit CV' }).tap();
  await page.getByRole('button', { name: /^Edit personal info/ }).tap();
}

export async function openCvPreview(page: Page, seeker: Seeker): Promise<void> {
  await openApp(page, { seeker, path: '/profile' });
  await page.getByRole('button', { name: 'Preview' }).tap();
}

/** A landscape JPEG of a drawn person. */
export function createPortrait(): Promise<Buffer> {
  return sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
}

export async function chooseFromGallery(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).tap();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadPortrait(seeker: Seeker): Promise<void> {
  const formData = new FormData();
  formData.append('file', new Blob([new Uint8Array(await createPortrait())]), 'photo.jpg');
  await seeker.api.put('/cv/photo', formData);
}
