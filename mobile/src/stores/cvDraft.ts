import { isDraftDirty, type CvDraft } from '@jobfinch/core/cv';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore, useUserId } from './session';

type CvDraftState = { draftsByUserId: Record<string, CvDraft> };

/** Keyed by account, so that unsynced edits outlive an expired session and no other account reads them. */
export const useCvDraftStore = create<CvDraftState>()(
  persist((): CvDraftState => ({ draftsByUserId: {} }), {
    name: 'cvDrafts',
    // A new version needs a `migrate` function: without one, zustand discards the stored drafts.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** `failureCount` is the number of consecutive syncs that got no answer from the server. */
export const useCvSyncStore = create(() => ({ failureCount: 0, hasStorageError: false }));

export function readCvDraft(userId: string): CvDraft | undefined {
  return useCvDraftStore.getState().draftsByUserId[userId];
}

/** Never rejects: on a full disk, the draft in memory must still reach the server. */
export async function writeCvDraft(userId: string, draft: CvDraft): Promise<void> {
  try {
    await useCvDraftStore.setState((state) => ({ draftsByUserId: { ...state.draftsByUserId, [userId]: draft } }));
    useCvSyncStore.setState({ hasStorageError: false });
  } catch {
    useCvSyncStore.setState({ hasStorageError: true });
  }
}

export function discardCvDraft(userId: string): void {
  useCvDraftStore.setState(({ draftsByUserId: { [userId]: discardedDraft, ...draftsByUserId } }) => ({
    draftsByUserId,
  }));
}

/** Selects from the signed-in user's draft, which is undefined until the CV has loaded once. */
export function useCvDraft<Value>(selector: (draft: CvDraft | undefined) => Value): Value {
  const userId = useUserId();
  return useCvDraftStore(({ draftsByUserId }) => selector(userId ? draftsByUserId[userId] : undefined));
}

// When a session ends, a CV stays on the phone only if it holds edits that the server lacks.
useSessionStore.subscribe(({ account }, previous) => {
  if (!previous.account || previous.account.id === account?.id) return;
  useCvSyncStore.setState({ failureCount: 0 });
  useCvDraftStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: Object.fromEntries(Object.entries(draftsByUserId).filter(([, draft]) => isDraftDirty(draft))),
  }));
});
