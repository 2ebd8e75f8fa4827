import { deleteAccount, signOut } from '@jobfinch/core/api';

import { useHasLocalCvInput } from './cv';
import { endSession } from './session';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices, type AppServices } from '../services';
import { discardCvDraft } from '../stores/cvDraft';
import { discardUnfinishedForms } from '../stores/cvForms';
import { discardJobSearches } from '../stores/jobSearch';
import { discardLetterDrafts, useHasUnsyncedLetters } from '../stores/letterDrafts';
import { discardNoteDrafts, useHasNoteDrafts } from '../stores/noteDrafts';
import { getUserId, useSessionStore } from '../stores/session';

async function removePersonalData(services: AppServices, userId: string): Promise<void> {
  discardCvDraft(userId);
  discardUnfinishedForms(userId);
  discardLetterDrafts(userId);
  discardNoteDrafts(userId);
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
    const { token, account } = useSessionStore.getState();
    if (!token || !account) return;
    // If the revocation fails, the token's only copy is deleted all the same.
    void signOut({ auth: token, throwOnError: false });
    await removePersonalData(services, account.id);
  };
}

export function useDeleteAccount(): WriteMutation<void> {
  const services = useServices();
  return useWriteMutation({
    action: 'delete your account',
    mutationFn: async () => {
      // The deletion revokes the token, so another request's 401 can end the session before this response arrives.
      const userId = getUserId();
      await deleteAccount();
      if (userId) await removePersonalData(services, userId);
    },
  });
}
