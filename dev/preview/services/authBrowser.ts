import type { AuthBrowser } from '@jobfinch/mobile/src/services';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens a popup, in which `public/oauth.html` posts the redirect URL back. */
export const authBrowser: AuthBrowser = {
  redirectUri: `${location.origin}/oauth.html`,
  async openSession(url) {
    const popup = window.open(url, '_blank', 'popup,width=480,height=680');
    if (!popup) throw new Error('window.open returned null: the browser blocked the popup');

    return new Promise((resolve) => {
      // A window emits no event to its opener when it closes.
      const intervalId = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);

      function handleMessage(event: MessageEvent<{ redirectUrl: string }>): void {
        if (event.source === popup && event.origin === location.origin) finishSession(event.data.redirectUrl);
      }

      function finishSession(redirectUrl: string | null): void {
        clearInterval(intervalId);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(redirectUrl);
      }
    });
  },
};
