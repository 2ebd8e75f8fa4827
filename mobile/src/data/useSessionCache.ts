import { useEffect, useRef } from 'react';

import { persistCache } from './persistedCache';
import { refreshQueries } from './queryClient';
import { useSessionStore, useUserId } from '../stores/session';

/**
 * Stores the query cache for the current user, and refetches it when the session changes.
 * Call it above the screens, so that their queries are enabled or disabled before the refetch.
 */
export function useSessionCache(): void {
  const userId = useUserId();
  // An account whose deletion is pending has a null `userId`, but its sign-out empties the cache too.
  const accountId = useSessionStore(({ account }) => account?.id);
  const sessionKey = `${accountId} ${userId}`;
  const previousSessionKey = useRef(sessionKey);
  useEffect(() => {
    if (previousSessionKey.current !== sessionKey) void refreshQueries();
    previousSessionKey.current = sessionKey;
    return persistCache(userId);
  }, [sessionKey, userId]);
}
