import { memo, type ReactElement } from 'react';

import { buildCriteria } from './criteria';
import { renderJobCard } from './jobRows';
import { NoResults } from './NoResults';
import { ResultsHeader } from './ResultsHeader';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useJobs } from '../../data/jobs';
import { invalidateTags } from '../../data/queryClient';
import { requireSignIn } from '../../data/session';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { countFilters, useJobSearchStore, type JobFilters } from '../../stores/jobSearch';
import { JobMatchStrip } from '../matches/JobMatchStrip';

// The list header re-renders on every keystroke.
const MemoizedMatchStrip = memo(JobMatchStrip);

export function JobResults({
  query,
  filters,
  suggestions,
  focusCount,
}: {
  query: string;
  filters: JobFilters;
  suggestions: ReactElement | null;
  /** Each focus of the search field scrolls the suggestions into view. */
  focusCount: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const selectedSort = useJobSearchStore((state) => state.sort);
  const sort = !query && selectedSort === 'best_match' ? 'newest' : selectedSort;
  const criteria = buildCriteria(query, filters);
  const jobs = useJobs(criteria, sort);
  const firstPage = jobs.isPlaceholderData && jobs.isPaused ? undefined : jobs.data?.pages[0];
  const correctedQuery = jobs.isPlaceholderData ? null : firstPage?.correctedQuery;
  const isNarrowed = query !== '' || countFilters(filters) > 0;
  const hasResults = !!firstPage?.items.length;

  const alertAction: Action = {
    label: 'Create a job alert',
    onPress: () =>
      requireSignIn({
        action: 'create a job alert',
        resume: () =>
          navigation.navigate('SubscriptionEditor', { prefill: { keywords: correctedQuery ?? query, ...filters } }),
      }),
  };

  return (
    <PagedList
      query={jobs}
      subject="jobs"
      renderItem={renderJobCard}
      scrollResetKey={JSON.stringify([criteria, sort, focusCount])}
      onRefresh={() => invalidateTags('search', 'matching', 'catalog')}
      endText={isNarrowed ? 'That’s every job for this search.' : 'That’s every open job.'}
      empty={<NoResults query={query} filterCount={countFilters(filters)} alertAction={alertAction} />}
      header={
        <>
          {suggestions}
          {hasResults && !isNarrowed && <MemoizedMatchStrip />}
          {/* Reserves the height of `ResultsHeader`, so that the cards replace their skeletons without a shift. */}
          {jobs.isLoading && <Text variant="section">Open jobs</Text>}
          {hasResults && <ResultsHeader criteria={criteria} sort={sort} />}
          {!!correctedQuery && (
            // React Native's `Text` ignores `aria-live`.
            <Text color="muted" accessibilityLiveRegion="polite">
              Showing results for <Text weight="semibold">{correctedQuery}</Text>
            </Text>
          )}
          {hasResults && isNarrowed && (
            <Banner icon="notifications-outline" message="Get new matches" action={alertAction} />
          )}
        </>
      }
    />
  );
}
