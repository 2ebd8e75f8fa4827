import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startCvSync, useHasUnsyncedCvEdits } from '../data/cv';
import { readCvDraft, useCvDraftStore, useCvSyncStore } from '../stores/cvDraft';
import { useUserId } from '../stores/session';

const SYNC_DEBOUNCE_MS = 700;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends the CV draft after a pause in editing, on reconnection, and when the app enters or leaves the foreground. */
export function useCvSync(): void {
  const userId = useUserId();
  const isDirty = useHasUnsyncedCvEdits();
  const failureCount = useCvSyncStore((state) => state.failureCount);

  useEffect(() => {
    if (!userId || !isDirty) return;
    const delayMs = Math.min(SYNC_DEBOUNCE_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    let timer = setTimeout(startCvSync, delayMs);
    const unsubscribers = [
      // A subscription, because selecting `content` would render the whole app on each keystroke.
      useCvDraftStore.subscribe((_state, previous) => {
        if (readCvDraft(userId)?.content === previous.draftsByUserId[userId]?.content) return;
        clearTimeout(timer);
        timer = setTimeout(startCvSync, SYNC_DEBOUNCE_MS);
      }),
      onlineManager.subscribe(startCvSync),
      focusManager.subscribe(startCvSync),
    ];
    return () => {
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [userId, isDirty, failureCount]);
}
