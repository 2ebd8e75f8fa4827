import type { ApplicationDetail } from '@jobfinch/core/api';
import { describeWait } from '@jobfinch/core/applications';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../components/ListRow';

/** What the applicant can expect: how the wait compares with this employer's record, and whether the job has closed. */
export function OutlookCard({ application }: { application: ApplicationDetail }): ReactElement | null {
  const { job, isInProgress, answeredAt, createdAt, responseStats } = application;
  const wait = answeredAt ? null : describeWait(createdAt, job.company.name, responseStats);
  if (!isInProgress || (!wait && job.isOpen)) return null;
  return (
    <RowGroup>
      {wait && (
        <ListRow icon="time" tone={wait.isOverdue ? 'amber' : 'blue'} title={wait.title} subtitle={wait.comparison} />
      )}
      {!job.isOpen && (
        <ListRow
          icon="lock-closed"
          tone="gray"
          title="This job has closed"
          subtitle={`${job.company.name} has your application and can still answer.`}
        />
      )}
    </RowGroup>
  );
}
