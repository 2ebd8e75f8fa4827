import { useQuery } from '@tanstack/react-query';

import { useServices, type PushPermission } from '../services';

export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** The system permission, read again on each return to the app, and the action that leads to granting it. */
export function usePushPermission(): { permission: PushPermission | undefined; enablePush: () => void } {
  const { push, openSettings } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });

  async function enablePush(): Promise<void> {
    // The system shows no prompt after a final refusal.
    await (permission === 'denied' ? openSettings() : push.register());
    await refetch();
  }

  return { permission, enablePush };
}
