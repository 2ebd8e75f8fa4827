import type { JobDetail } from '@jobfinch/core/api';
import { describeDeadline, formatDate, JOB_TYPE_LABELS } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Fact, FactCard } from '../../components/FactCard';

export function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const deadline = describeDeadline(job.deadline);
  return (
    <FactCard>
      <Fact icon="cash-outline" label="Salary" value={job.salaryText || 'Not stated'} />
      <Fact icon="location-outline" label="Region" value={job.region.name} />
      <Fact icon="briefcase-outline" label="Type" value={JOB_TYPE_LABELS[job.type]} />
      <Fact
        icon="calendar-outline"
        label={job.isOpen ? 'Apply by' : 'Deadline'}
        value={formatDate(job.deadline)}
        warning={job.isOpen && deadline.isUrgent ? deadline.text : undefined}
      />
    </FactCard>
  );
}
