import type { CoverLetter } from '@jobfinch/core/api';
import type { LetterContent, LetterDraft } from '@jobfinch/core/letters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { getUserId, useUserId } from './session';

/** `key` identifies the draft on this phone. Unlike the letter's id, it exists before the first save and never changes. */
export type StoredLetterDraft = LetterDraft & { key: string; userId: string };

type LetterDraftState = { drafts: StoredLetterDraft[] };

/** Holds the drafts of every account, so that they outlive an expired session. Each reader filters by account. */
export const useLetterDraftStore = create<LetterDraftState>()(
  persist((): LetterDraftState => ({ drafts: [] }), {
    name: 'letterDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    // A clean draft stays in memory only, where an open editor reads its letter's id and version.
    partialize: ({ drafts }) => ({ drafts: drafts.filter((draft) => draft.isDirty) }),
  }),
);

/** `failureCount` is the number of consecutive syncs that failed. */
export const useLetterSyncStore = create(() => ({ failureCount: 0, hasStorageError: false }));

/** Never rejects: on a full disk, the drafts in memory must still reach the server. */
async function writeDrafts(update: (drafts: StoredLetterDraft[]) => StoredLetterDraft[]): Promise<void> {
  try {
    await useLetterDraftStore.setState(({ drafts }) => ({ drafts: update(drafts) }));
    useLetterSyncStore.setState({ hasStorageError: false });
  } catch {
    useLetterSyncStore.setState({ hasStorageError: true });
  }
}

function selectDraft({ drafts }: LetterDraftState, userId: string | null, key: string): StoredLetterDraft | undefined {
  return drafts.find((draft) => draft.userId === userId && draft.key === key);
}

function selectDirtyDrafts({ drafts }: LetterDraftState, userId: string | null): StoredLetterDraft[] {
  return drafts.filter((draft) => draft.userId === userId && draft.isDirty);
}

export function readLetterDraft(key: string): StoredLetterDraft | undefined {
  return selectDraft(useLetterDraftStore.getState(), getUserId(), key);
}

export function useLetterDraft(key: string): StoredLetterDraft | undefined {
  const userId = useUserId();
  return useLetterDraftStore((state) => selectDraft(state, userId, key));
}

export function readDirtyLetterDrafts(): StoredLetterDraft[] {
  return selectDirtyDrafts(useLetterDraftStore.getState(), getUserId());
}

export function useDirtyLetterDrafts(): StoredLetterDraft[] {
  const userId = useUserId();
  return useLetterDraftStore(useShallow((state) => selectDirtyDrafts(state, userId)));
}

export function useHasUnsyncedLetters(): boolean {
  const userId = useUserId();
  return useLetterDraftStore((state) => selectDirtyDrafts(state, userId).length > 0);
}

export function findDirtyDraftKey(letterId: number | undefined): string | undefined {
  return readDirtyLetterDrafts().find(({ target }) => target.letterId === letterId)?.key;
}

/** Applies `changes` to the draft `key`. The first edit creates the draft from `letter`, or as a new letter. */
export function editLetterDraft(key: string, changes: Partial<LetterContent>, letter?: CoverLetter): void {
  const userId = getUserId();
  if (!userId) return;
  const draft = readLetterDraft(key) ?? {
    key,
    userId,
    content: { title: letter?.title ?? '', body: letter?.body ?? '' },
    target: letter ? { letterId: letter.id, version: letter.version } : { letterId: null, clientId: randomUUID() },
    unconfirmedContent: null,
  };
  const editedDraft = { ...draft, content: { ...draft.content, ...changes }, isDirty: true };
  void writeDrafts((drafts) => [editedDraft, ...drafts.filter((other) => other !== draft)]);
}

export function updateLetterDraft(key: string, changes: Partial<LetterDraft>): void {
  const draft = readLetterDraft(key);
  void writeDrafts((drafts) => drafts.map((other) => (other === draft ? { ...draft, ...changes } : other)));
}

export function discardLetterDraft(key: string): void {
  const draft = readLetterDraft(key);
  void writeDrafts((drafts) => drafts.filter((other) => other !== draft));
}

export function discardLetterDrafts(userId: string): void {
  void writeDrafts((drafts) => drafts.filter((draft) => draft.userId !== userId));
}
