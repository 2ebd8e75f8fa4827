import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Keyed by application id. Only its owner can load an application, so a draft never shows for another account.
type NoteDrafts = Partial<Record<number, string>>;

const useNoteDraftStore = create<NoteDrafts>()(
  persist(() => ({}), { name: 'noteDrafts', storage: createJSONStorage(() => AsyncStorage) }),
);

/** Returns the private note as typed, if the server has not confirmed that text. */
export function useNoteDraft(applicationId: number): string | undefined {
  return useNoteDraftStore((drafts) => drafts[applicationId]);
}

export function setNoteDraft(applicationId: number, text: string | undefined): void {
  useNoteDraftStore.setState({ [applicationId]: text });
}

/** Drops the draft, unless the user kept typing while `savedText` was being sent. */
export function confirmNoteDraft(applicationId: number, savedText: string): void {
  if (useNoteDraftStore.getState()[applicationId] === savedText) setNoteDraft(applicationId, undefined);
}

export function useHasNoteDrafts(): boolean {
  return useNoteDraftStore((drafts) => Object.values(drafts).some((text) => text !== undefined));
}

export function discardNoteDrafts(): void {
  useNoteDraftStore.setState({}, true);
}
