import type { Account } from '@jobfinch/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type SessionState = { token: string | null; account: Account | null };

/** Changed only by `data/session.ts` and `data/account.ts`. The token is persisted in `TokenStorage`, not here. */
export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, account: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account }) => ({ account }),
    skipHydration: true,
  }),
);

// An account whose deletion is pending can only be restored or signed out, so features treat it as a guest.
function selectUserId({ account }: SessionState): string | null {
  return account && !account.deletionRequestedAt ? account.id : null;
}

export function getUserId(): string | null {
  return selectUserId(useSessionStore.getState());
}

export function useUserId(): string | null {
  return useSessionStore(selectUserId);
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}
