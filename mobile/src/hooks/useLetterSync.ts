import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { syncLetterDrafts } from '../data/letterSync';
import { useHasUnsyncedLetters, useLetterSyncStore } from '../stores/letterDrafts';

const AUTOSAVE_INTERVAL_MS = 1500;
const MAX_RETRY_DELAY_MS = 10_000;

/** While a letter draft is dirty, sends it at an interval, on reconnection and on a foreground change. */
export function useLetterSync(): void {
  const isDirty = useHasUnsyncedLetters();

  useEffect(() => {
    if (!isDirty) return;
    let isActive = true;
    let timer = setTimeout(syncAndReschedule, AUTOSAVE_INTERVAL_MS);

    async function syncAndReschedule(): Promise<void> {
      await syncLetterDrafts();
      const { failureCount } = useLetterSyncStore.getState();
      const delayMs = Math.min(AUTOSAVE_INTERVAL_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      if (isActive) timer = setTimeout(syncAndReschedule, delayMs);
    }

    const unsubscribers = [onlineManager.subscribe(syncLetterDrafts), focusManager.subscribe(syncLetterDrafts)];
    return () => {
      isActive = false;
      clearTimeout(timer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [isDirty]);
}
