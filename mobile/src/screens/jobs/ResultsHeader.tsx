import type { JobSort } from '@jobfinch/core/api';
import { formatCount } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';

import { RadioRow, RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { useJobCount, type JobCriteria } from '../../data/jobs';
import { updateJobSearch } from '../../stores/jobSearch';

const SORT_LABELS: Record<JobSort, string> = {
  best_match: 'Best match',
  newest: 'Newest first',
  closing_soon: 'Closing soon',
};

/** The result count and the sort control. */
export function ResultsHeader({ criteria, sort }: { criteria: JobCriteria; sort: JobSort }): ReactElement {
  const { data: jobCount } = useJobCount(criteria);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortOptions: JobSort[] = criteria.q ? ['best_match', 'newest', 'closing_soon'] : ['newest', 'closing_soon'];

  function selectSort(selectedSort: JobSort): void {
    updateJobSearch({ sort: selectedSort });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SectionHeader
        title={jobCount === undefined ? 'Open jobs' : formatCount(jobCount, 'open job')}
        action={{
          icon: 'swap-vertical',
          label: SORT_LABELS[sort],
          accessibilityLabel: `Sort: ${SORT_LABELS[sort]}`,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <Sheet isOpen={isSheetOpen} title="Sort by" onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {sortOptions.map((option) => (
            <RadioRow
              key={option}
              title={SORT_LABELS[option]}
              isSelected={option === sort}
              onPress={() => selectSort(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
