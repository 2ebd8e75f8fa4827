import { deleteAccount, signOut } from '@jobfinch/core/api';

import { discardCvDraft, useHasLocalCvInput } from './cv';
import { endSession } from './session';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices, type AppServices } from '../services';
import { discardJobSearches } from '../stores/jobSearch';
import { discardLetterDrafts, useHasUnsyncedLetters } from '../stores/letterDrafts';
import { discardNoteDrafts, useHasNoteDrafts } from '../stores/noteDrafts';
import { useSessionStore } from '../stores/session';

async function removePersonalData(services: AppServices): Promise<void> {
  // These read the current user id, so they precede `endSession`.
  discardCvDraft();
  discardLetterDrafts();
  discardNoteDrafts();
  discardJobSearches();
  await endSession(services);
}

export function useHasUnsyncedEdits(): boolean {
  return [useHasLocalCvInput(), useHasUnsyncedLetters(), useHasNoteDrafts()].includes(true);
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
