import type { JobSummary } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { JobCard } from '../../components/JobCard';
import { PagedList } from '../../components/PagedList';
import { SwipeableRow } from '../../components/SwipeableRow';
import { useSavedJobs } from '../../data/savedJobs';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function SavedJobRow({ job }: { job: JobSummary }): ReactElement {
  const { toggleSaved } = useSaveToggle(job);
  return (
    <SwipeableRow label="Remove" onSwipe={toggleSaved}>
      <JobCard job={job} />
    </SwipeableRow>
  );
}

function renderSavedJob({ item }: { item: JobSummary }): ReactElement {
  return <SavedJobRow job={item} />;
}

/** The Saved segment of My Activity, for a signed-in user. */
export function SavedJobList(): ReactElement {
  const navigation = useAppNavigation();
  const savedJobs = useSavedJobs();
  return (
    <PagedList
      query={savedJobs}
      subject="saved jobs"
      renderItem={renderSavedJob}
      endText="Swipe left on a job to remove it."
      empty={
        <EmptyState
          icon="bookmark"
          title="No saved jobs"
          message="Tap the bookmark on a job, and we’ll remind you before it closes."
          action={{ label: 'Browse jobs', onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }) }}
        />
      }
    />
  );
}
