import { formatCount } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { renderJobCard } from './jobRows';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { useJobCount, useJobs } from '../../data/jobs';
import type { RootScreenProps } from '../../navigation/types';

export function CompanyJobsScreen({ navigation, route }: RootScreenProps<'CompanyJobs'>): ReactElement {
  const criteria = { companyId: [route.params.companyId] };
  const jobs = useJobs(criteria);
  const { data: jobCount } = useJobCount(criteria);
  const company = jobs.data?.pages[0]?.items[0]?.company;
  return (
    <PagedList
      query={jobs}
      subject="jobs"
      renderItem={renderJobCard}
      header={
        company && (
          <SectionHeader
            title={`${jobCount === undefined ? 'Jobs' : formatCount(jobCount, 'job')} at ${company.name}`}
          />
        )
      }
      endText="That’s every open job here."
      empty={
        <EmptyState
          icon="briefcase"
          title="No open jobs"
          message="This company isn’t hiring right now."
          action={{ label: 'Browse jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
        />
      }
    />
  );
}
