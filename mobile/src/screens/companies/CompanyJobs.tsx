import type { CompanyDetail } from '@jobfinch/core/api';
import { formatNumber } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { JobCard } from '../../components/JobCard';
import { ListRow, RowGroup } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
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
    <>
      <SectionHeader title="Open jobs" action={company.openJobsCount > PREVIEW_JOB_COUNT ? seeAllAction : undefined} />
      {!jobs && <QueryPlaceholder query={query} subject="these jobs" skeleton={<SkeletonCards count={1} />} />}
      {jobs?.length === 0 && (
        <RowGroup>
          <NoJobsRow company={company} />
        </RowGroup>
      )}
      {jobs?.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </>
  );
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
