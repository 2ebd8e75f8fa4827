import { create } from 'zustand';

/** What the user was doing when the app sent them to Sign in. */
export type PendingAction = {
  /** Completes "Sign in to …": "apply", "save this job". */
  action: string;
  /** The job or company that the Sign in screen promises to return to. */
  subject?: { title: string; company: { id: number; name: string; logoUrl: string | null } };
  /** Runs once the user is signed in and the Sign in screen has closed. */
  resume?: () => void;
};

export const usePendingActionStore = create<{ pendingAction: PendingAction | null }>(() => ({ pendingAction: null }));

export function setPendingAction(pendingAction: PendingAction | null): void {
  usePendingActionStore.setState({ pendingAction });
}
