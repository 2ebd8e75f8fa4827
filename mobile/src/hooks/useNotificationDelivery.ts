import { parseNotificationTarget } from '@jobfinch/core/notifications';
import { useEffect, useSyncExternalStore } from 'react';

import { useNotificationStream } from './useNotificationStream';
import { useAccount } from '../data/account';
import { markReadSilently } from '../data/notifications';
import { navigationRef } from '../navigation/navigationRef';
import { openNotificationTarget } from '../navigation/openNotificationTarget';
import { useServices, type PushMessage } from '../services';
import { clearHandledNotifications } from '../stores/handledNotifications';
import { getUserId, useIsSignedIn } from '../stores/session';

function subscribeToNavigationReady(onReady: () => void): () => void {
  return navigationRef.addListener('ready', onReady);
}

function openBanner({ data }: PushMessage): void {
  if (!getUserId()) return;
  const target = parseNotificationTarget(data);
  if (target) markReadSilently({ ids: [target.id] });
  openNotificationTarget(target);
}

/** Delivers the signed-in user's notifications. Mount it once, after the session has been restored. */
export function useNotificationDelivery(): void {
  const { push } = useServices();
  const isSignedIn = useIsSignedIn();
  const areBannersEnabled = useAccount()?.notificationsEnabled === true;
  const isNavigationReady = useSyncExternalStore(subscribeToNavigationReady, () => navigationRef.isReady());

  useNotificationStream();

  // `onOpen` at once reports the tap that launched the app, so it must wait for the navigator.
  useEffect(() => (isNavigationReady ? push.onOpen(openBanner) : undefined), [push, isNavigationReady]);

  useEffect(() => {
    void push.setBackgroundPollEnabled(isSignedIn && areBannersEnabled);
  }, [push, isSignedIn, areBannersEnabled]);

  useEffect(() => {
    if (isSignedIn) return;
    void push.dismissAll();
    void clearHandledNotifications();
  }, [push, isSignedIn]);
}
