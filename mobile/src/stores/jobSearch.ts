import type { JobSort, JobType } from '@jobfinch/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT_SEARCH_COUNT = 5;

export type JobFilters = { industryIds: string[]; regionIds: string[]; types: JobType[] };

type JobSearchState = { text: string; filters: JobFilters; sort: JobSort; recentSearches: string[] };

export const EMPTY_FILTERS: JobFilters = { industryIds: [], regionIds: [], types: [] };

const INITIAL_STATE: JobSearchState = { text: '', filters: EMPTY_FILTERS, sort: 'best_match', recentSearches: [] };

/** Only recent searches are persisted: a filter restored days later would hide jobs for no visible reason. */
export const useJobSearchStore = create<JobSearchState>()(
  persist(() => INITIAL_STATE, {
    name: 'jobSearch',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ recentSearches }) => ({ recentSearches }),
  }),
);

export function updateJobSearch(changes: Partial<JobSearchState>): void {
  useJobSearchStore.setState(changes);
}

export function addRecentSearch(query: string): void {
  const otherSearches = useJobSearchStore
    .getState()
    .recentSearches.filter((search) => search.toLowerCase() !== query.toLowerCase());
  updateJobSearch({ recentSearches: [query, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) });
}

/** Removes the current and recent searches, at sign-out. */
export function discardJobSearches(): void {
  updateJobSearch(INITIAL_STATE);
}

export function countFilters({ industryIds, regionIds, types }: JobFilters): number {
  return industryIds.length + regionIds.length + types.length;
}
