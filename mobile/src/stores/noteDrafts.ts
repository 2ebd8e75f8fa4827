import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getUserId, useUserId } from './session';

type NoteDraft = { userId: string | null; applicationId: number; text: string };

// Only its owner can load an application, so a lookup by `applicationId` never returns another account's draft.
const useNoteDraftStore = create<{ drafts: NoteDraft[] }>()(
  persist(() => ({ drafts: [] as NoteDraft[] }), {
    name: 'noteDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function removeDrafts(isRemoved: (draft: NoteDraft) => boolean): void {
  useNoteDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !isRemoved(draft)) }));
}

/** Returns the private note as typed, if the server has not confirmed that text. */
export function useNoteDraft(applicationId: number): string | undefined {
  return useNoteDraftStore(({ drafts }) => drafts.find((draft) => draft.applicationId === applicationId)?.text);
}

export function setNoteDraft(applicationId: number, text: string | undefined): void {
  const drafts = useNoteDraftStore.getState().drafts.filter((draft) => draft.applicationId !== applicationId);
  if (text !== undefined) drafts.push({ userId: getUserId(), applicationId, text });
  useNoteDraftStore.setState({ drafts });
}

/** Drops the draft, unless the user kept typing while `savedText` was being sent. */
export function confirmNoteDraft(applicationId: number, savedText: string): void {
  removeDrafts((draft) => draft.applicationId === applicationId && draft.text === savedText);
}

export function useHasNoteDrafts(): boolean {
  const userId = useUserId();
  return useNoteDraftStore(({ drafts }) => drafts.some((draft) => draft.userId === userId));
}

export function discardNoteDrafts(userId: string): void {
  removeDrafts((draft) => draft.userId === userId);
}
