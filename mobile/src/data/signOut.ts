import { deleteAccount, signOut } from '@jobfinch/core/api';

import { endSession } from './session';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices, type AppServices } from '../services';
import { useSessionStore } from '../stores/session';

async function removePersonalData(services: AppServices): Promise<void> {
  await endSession(services);
}

/** Returns a function that signs out at once, also while offline, and discards unsynced edits. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return async () => {
    const { token } = useSessionStore.getState();
    // If the revocation fails, the token's only copy is deleted all the same.
    if (token) void signOut({ auth: token, throwOnError: false });
    await removePersonalData(services);
  };
}

export function useDeleteAccount(): WriteMutation<unknown> {
  const services = useServices();
  return useWriteMutation({
    action: 'delete your account',
    mutationFn: () => deleteAccount(),
    onSuccess: () => removePersonalData(services),
  });
}
