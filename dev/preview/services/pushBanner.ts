import './pushBanner.css';

import type { PushMessage } from '@jobfinch/mobile/src/services';

const BANNER_DURATION_MS = 6000;

export function removeBanners(): void {
  document.querySelectorAll('.preview-banner').forEach((banner) => banner.remove());
}

/** Imitates the system's banner: it covers the previous one, and disappears by itself or when tapped. */
export function showBanner({ title, body }: PushMessage, onOpen: () => void): void {
  const banner = document.createElement('button');
  banner.className = 'preview-banner';
  banner.ariaLabel = `Notification: ${title}. ${body}`;
  // CSS displays the attributes. As on a phone, the banner's text is then not part of the app's own content.
  Object.assign(banner.dataset, { title, body });
  banner.addEventListener('click', () => {
    banner.remove();
    onOpen();
  });
  removeBanners();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
