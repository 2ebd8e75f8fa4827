import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

// Android cannot read an AsyncStorage value over 2 MB, and a small value restores faster.
const MAX_QUERY_BYTES = 950_000;
const MAX_PAGE_COUNT = 3;

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const storedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  // The error of a failed refetch is dropped: it holds the request's bearer token.
  return {
    ...query,
    state: { ...query.state, data: storedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently updated queries that fit in `MAX_QUERY_BYTES`. */
function serializeCache(cache: PersistedClient): string {
  const candidates = cache.clientState.queries.map(compactQuery);
  candidates.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of candidates) {
    remainingBytes -= encoder.encode(JSON.stringify(query)).length;
    if (remainingBytes < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache', serialize: serializeCache });

function getPersistOptions(userId: string | null): PersistQueryClientOptions {
  return {
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    // A cache of another account or of another version's response shapes is discarded.
    buster: `${Constants.expoConfig?.version} ${userId}`,
    // `meta: { isTransient: true }` keeps a query, such as one keystroke's suggestions, out of storage.
    dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient },
  };
}

/** Never rejects: the library deletes a cache that it cannot read, and the app then refetches. */
export async function restoreCache(userId: string | null): Promise<void> {
  await persistQueryClientRestore(getPersistOptions(userId)).catch(() => undefined);
}

/** Overwrites the stored cache now and after every change, until the returned function is called. */
export function persistCache(userId: string | null): () => void {
  const options = getPersistOptions(userId);
  void persistQueryClientSave(options);
  return persistQueryClientSubscribe(options);
}
