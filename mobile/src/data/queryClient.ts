import { getErrorCode } from '@jobfinch/core/api';
import { focusManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      // A timeout is not retried: after 15 seconds the user gets the Retry button.
      retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'unreachable',
    },
    // A write is refused while offline, never paused and sent later.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into `useInfiniteQuery` after the generated options of any `{items, nextPage}` list. */
export const pagingOptions = {
  initialPageParam: {},
  getNextPageParam: ({ nextPage }: { nextPage: string | null }): string | null => nextPage,
  // The generated options give `select` an unresolved type, which would become the type of `data`.
  select: undefined,
};

/** Refetches the queries that match `queryKey`, or all of them, after a change on the server. */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  // `invalidateQueries` keeps a first fetch that is in flight, although its response can predate the change.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches the queries whose OpenAPI operations have one of `tags`. */
export async function invalidateTags(...tags: string[]): Promise<void> {
  await Promise.all(tags.map((tag) => refreshQueries([{ tags: [tag] }])));
}

function updateOnlineState({ isConnected }: NetworkState): void {
  // `isInternetReachable` is false on a local network that does reach the API.
  onlineManager.setOnline(isConnected !== false);
}

/** Makes queries pause while offline, and refetch on reconnection and on return to the foreground. */
export async function observeDeviceState(): Promise<void> {
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(updateOnlineState);
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // A suspended app receives no network events.
      if (state === 'active') void getNetworkStateAsync().then(updateOnlineState);
    });
    return () => subscription.remove();
  });
  updateOnlineState(await getNetworkStateAsync());
}
