import { useCallback } from 'react';

import { PUSH_PERMISSION_QUERY_KEY } from './usePushPermission';
import { refreshQueries } from '../data/queryClient';
import { useServices } from '../services';
import { useSessionStore } from '../stores/session';

/** Returns the function to call after an application or a subscription, when the system's prompt has a clear purpose. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  return useCallback(async () => {
    if (!useSessionStore.getState().account?.notificationsEnabled) return;
    if ((await push.getPermission()) !== 'undetermined') return;
    await push.register();
    await refreshQueries(PUSH_PERMISSION_QUERY_KEY);
  }, [push]);
}
