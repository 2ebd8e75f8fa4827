import type { ApplicationSummary } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { ApplicationCard } from './ApplicationCard';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { StatRow, StatTile } from '../../components/StatTile';
import { refreshApplications, useApplicationCounts, useApplications } from '../../data/applications';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const UNKNOWN_COUNT = '–';

function renderApplication({ item }: { item: ApplicationSummary }): ReactElement {
  return <ApplicationCard application={item} />;
}

export function ApplicationList(): ReactElement {
  const navigation = useAppNavigation();
  const query = useApplications();
  const { data: counts } = useApplicationCounts();
  const hasApplications = !!query.data?.pages[0]?.items.length;
  return (
    <PagedList
      query={query}
      subject="your applications"
      renderItem={renderApplication}
      onRefresh={refreshApplications}
      endText="That’s all your applications."
      header={
        hasApplications && (
          <StatRow>
            <StatTile label="Sent" value={counts?.sent ?? UNKNOWN_COUNT} />
            <StatTile label="In progress" value={counts?.inProgress ?? UNKNOWN_COUNT} />
            <StatTile label="Shortlisted" value={counts?.shortlisted ?? UNKNOWN_COUNT} />
          </StatRow>
        )
      }
      empty={
        <EmptyState
          icon="paper-plane"
          title="No applications yet"
          message="Apply to a job and follow every step here."
          action={{ label: 'Find jobs', onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }) }}
        />
      }
    />
  );
}
