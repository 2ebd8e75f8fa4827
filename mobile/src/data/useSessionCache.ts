import { useEffect, useRef } from 'react';

import { persistCache } from './persistedCache';
import { queryClient } from './queryClient';
import { useUserId } from '../stores/session';

/**
 * Stores the query cache for the current user, and refetches it when the user changes.
 * Call it above the screens, so that their queries are enabled or disabled before the refetch.
 */
export function useSessionCache(): void {
  const userId = useUserId();
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current !== userId) void queryClient.invalidateQueries();
    previousUserId.current = userId;
    return persistCache(userId);
  }, [userId]);
}
