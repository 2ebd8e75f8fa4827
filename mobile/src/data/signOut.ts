import { signOut } from '@jobfinch/core/api';

import { useHasLocalCvInput } from './cv';
import { endSession } from './session';
import { useServices } from '../services';
import { discardCvDraft } from '../stores/cvDraft';
import { discardUnfinishedForms } from '../stores/cvForms';
import { discardJobSearches } from '../stores/jobSearch';
import { discardLetterDrafts, useHasUnsyncedLetters } from '../stores/letterDrafts';
import { discardNoteDrafts, useHasNoteDrafts } from '../stores/noteDrafts';
import { useSessionStore } from '../stores/session';

/** Deletes the drafts and searches that `endSession` keeps. */
export function discardLocalInput(userId: string): void {
  discardCvDraft(userId);
  discardUnfinishedForms(userId);
  discardLetterDrafts(userId);
  discardNoteDrafts(userId);
  discardJobSearches();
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
    discardLocalInput(account.id);
    await endSession(services);
  };
}
