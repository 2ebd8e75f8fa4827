import type { JobMatch } from '@jobfinch/core/api';
import { memo, type ReactElement } from 'react';

import { MatchList } from './MatchList';
import { ReasonBadges } from './ReasonBadges';
import { BadgeGroup } from '../../components/Badge';
import { JobCard } from '../../components/JobCard';
import { useJobMatches } from '../../data/matches';

function renderJobMatch(match: JobMatch): ReactElement {
  return <JobMatchRow key={match.id} match={match} />;
}

const JobMatchRow = memo(function JobMatchRow({ match }: { match: JobMatch }): ReactElement {
  return (
    <JobCard job={match}>
      <BadgeGroup>
        <ReasonBadges reasons={match.reasons} />
      </BadgeGroup>
    </JobCard>
  );
});

export function JobMatchesScreen(): ReactElement {
  return (
    <MatchList
      kind="jobs"
      query={useJobMatches()}
      explanation="Best first, from your skills, experience and job alerts."
      renderMatch={renderJobMatch}
    />
  );
}
