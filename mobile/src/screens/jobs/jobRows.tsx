import type { JobSummary } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { JobCard } from '../../components/JobCard';

export function renderJobCard({ item }: { item: JobSummary }): ReactElement {
  return <JobCard job={item} />;
}
