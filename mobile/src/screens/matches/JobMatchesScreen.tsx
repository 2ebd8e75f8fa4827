import type { JobMatch } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { MatchList } from './MatchList';
import { ReasonBadges } from './ReasonBadges';
import { BadgeGroup } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { JobCard } from '../../components/JobCard';
import { useJobMatches } from '../../data/matches';

function renderJobMatch(match: JobMatch): ReactElement {
  return (
    <JobCard key={match.id} job={match}>
      <Divider />
      <BadgeGroup>
        <ReasonBadges reasons={match.reasons} />
      </BadgeGroup>
    </JobCard>
  );
}

export function JobMatchesScreen(): ReactElement {
  return (
    <MatchList
      kind="jobs"
      query={useJobMatches()}
      explanation="Ranked by your skills, experience and job alerts."
      renderMatch={renderJobMatch}
    />
  );
}
