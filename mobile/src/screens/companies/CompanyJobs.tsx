import type { CompanyDetail } from '@jobfinch/core/api';
import { formatNumber } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { CompanySection } from './CompanySection';
import { Banner } from '../../components/Banner';
import { JobCard } from '../../components/JobCard';
import { ListRow, RowGroup } from '../../components/ListRow';
import type { QueryState } from '../../components/QueryView';
import { SkeletonCards } from '../../components/Skeleton';
import { useJobs } from '../../data/jobs';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const PREVIEW_JOB_COUNT = 3;

export function CompanyJobs({ company }: { company: CompanyDetail }): ReactElement {
  const navigation = useAppNavigation();
  const query = useJobs({ companyId: [company.id] });
  const jobs = query.data?.pages[0]?.items.slice(0, PREVIEW_JOB_COUNT);
  const seeAllAction = {
    label: `See all ${formatNumber(company.openJobsCount)}`,
    onPress: () => navigation.navigate('CompanyJobs', { companyId: company.id }),
  };
  return (
    <CompanySection title="Open jobs" action={company.openJobsCount > PREVIEW_JOB_COUNT ? seeAllAction : undefined}>
      {!jobs && <JobsPlaceholder query={query} />}
      {jobs?.length === 0 && (
        <RowGroup>
          <NoJobsRow company={company} />
        </RowGroup>
      )}
      {jobs?.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </CompanySection>
  );
}

function JobsPlaceholder({ query }: { query: QueryState<unknown> }): ReactElement {
  if (query.fetchStatus === 'paused') {
    return <Banner tone="amber" icon="cloud-offline-outline" message="Connect to see these jobs." />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return <Banner tone="red" icon="alert-circle-outline" message="Couldn’t load these jobs." action={action} />;
  }
  return <SkeletonCards count={1} />;
}

function NoJobsRow({ company }: { company: CompanyDetail }): ReactElement {
  const navigation = useAppNavigation();
  // `openJobsCount` includes the jobs that the user hid.
  if (company.openJobsCount > 0) {
    return (
      <ListRow
        icon="eye-off"
        tone="gray"
        title="You hid every open job here"
        onPress={() => navigation.navigate('HiddenItems')}
      />
    );
  }
  const followHint = company.isFollowed ? 'We’ll tell you about the next one.' : 'Follow to hear about the next one.';
  return <ListRow icon="briefcase" title="No open jobs right now" subtitle={company.isHidden ? null : followHint} />;
}
