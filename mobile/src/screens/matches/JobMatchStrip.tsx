import type { JobMatch } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { CardStrip } from './CardStrip';
import { MatchSection } from './MatchSection';
import { ReasonBadges } from './ReasonBadges';
import { useStripLayout } from './useStripLayout';
import { CompanyLogo } from '../../components/Avatar';
import { BadgeRow } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Text } from '../../components/Text';
import { useJobMatches } from '../../data/matches';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const STRIP_MATCH_COUNT = 8;

function JobMatchCard({ match }: { match: JobMatch }): ReactElement {
  const navigation = useAppNavigation();
  const { cardWidth, lineCount } = useStripLayout();
  const appliedText = match.applicationId !== null && (
    <Text variant="caption" weight="semibold" color="blue">
      Applied
    </Text>
  );
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: match.id })} style={{ width: cardWidth }}>
      <CardHeading leading={<CompanyLogo company={match.company} />}>
        <Text variant="cardTitle" numberOfLines={lineCount}>
          {match.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={lineCount}>
          {joinFacts(match.company.name, match.region.name)}
        </Text>
      </CardHeading>
      <BadgeRow trailing={appliedText}>
        <ReasonBadges reasons={match.reasons} maxCount={1} />
      </BadgeRow>
    </Card>
  );
}

export function JobMatchStrip(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MatchSection kind="jobs" query={useJobMatches()} onSeeAll={() => navigation.navigate('JobMatches')}>
      {(matches) => (
        <CardStrip label="Matching jobs">
          {matches.slice(0, STRIP_MATCH_COUNT).map((match) => (
            <JobMatchCard key={match.id} match={match} />
          ))}
        </CardStrip>
      )}
    </MatchSection>
  );
}
