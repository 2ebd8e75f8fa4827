import type { JobMatch } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardStrip, STRIP_CARD_WIDTH } from './CardStrip';
import { MatchSection } from './MatchSection';
import { ReasonBadges } from './ReasonBadges';
import { CompanyLogo } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useJobMatches } from '../../data/matches';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const STRIP_MATCH_COUNT = 8;

const JobMatchCard = memo(function JobMatchCard({ match }: { match: JobMatch }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: match.id })} style={styles.card}>
      <View style={styles.heading}>
        <CompanyLogo company={match.company} size={40} />
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={1}>
            {match.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinFacts(match.company.name, match.region.name)}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <ReasonBadges reasons={match.reasons} maxCount={1} />
        {match.applicationId !== null && (
          <Text variant="caption" color="muted">
            Applied
          </Text>
        )}
      </View>
    </Card>
  );
});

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

const styles = StyleSheet.create({
  card: { width: STRIP_CARD_WIDTH },
  // As high as the skeleton's heading, so that the list below does not move when the matches arrive.
  heading: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  badges: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
