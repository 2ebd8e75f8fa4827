import type { ApplicationSummary } from '@jobfinch/core/api';
import { describeLastActivity } from '@jobfinch/core/applications';
import { APPLICATION_STATUS_LABELS, formatCount, joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobHeading } from './JobHeading';
import { STATUS_TONES } from './statusTones';
import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { job, status, messageCount } = application;
  const lastActivity = describeLastActivity(application);
  return (
    <Card
      accessibilityLabel={joinFacts(
        job.title,
        job.company.name,
        APPLICATION_STATUS_LABELS[status],
        messageCount > 0 && formatCount(messageCount, 'message'),
        !job.isOpen && 'Job closed',
        lastActivity,
      )}
      onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
    >
      <JobHeading job={job} />
      <View style={styles.footer}>
        <BadgeGroup>
          <Badge label={APPLICATION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
          {messageCount > 0 && <Badge icon="chatbubble-ellipses" label={String(messageCount)} />}
          {!job.isOpen && <Badge label="Job closed" />}
        </BadgeGroup>
        <Text variant="caption" color="muted">
          {lastActivity}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
