import { formatCount, truncateText } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EMPTY_FILTERS, updateJobSearch } from '../../stores/jobSearch';

export function NoResults({
  query,
  filterCount,
  alertAction,
}: {
  query: string;
  filterCount: number;
  alertAction: Action;
}): ReactElement {
  if (!query && filterCount === 0) {
    return (
      <EmptyState
        icon="briefcase"
        title="No open jobs right now"
        message="We can tell you as soon as one is posted."
        action={alertAction}
      />
    );
  }
  const filterText = filterCount === 1 ? 'this filter' : `these ${formatCount(filterCount, 'filter')}`;
  const searchText = [query && `“${truncateText(query, 40)}”`, filterCount > 0 && filterText]
    .filter(Boolean)
    .join(' with ');
  return (
    <EmptyState
      icon="search"
      title="No jobs found"
      message={`Nothing matches ${searchText}.`}
      // The search text is kept while removing the other filters could still find it.
      action={{
        label: 'Clear filters',
        onPress: () => updateJobSearch(filterCount > 0 ? { filters: EMPTY_FILTERS } : { text: '' }),
      }}
      secondaryAction={alertAction}
    />
  );
}
