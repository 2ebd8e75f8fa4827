import type { ApplicationSummary } from '@jobfinch/core/api';
import { describeLastActivity } from '@jobfinch/core/applications';
import { APPLICATION_STATUS_LABELS, formatCompactTime, formatCount } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { JobHeading } from './JobHeading';
import { STATUS_TONES } from './statusTones';
import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LabelledView } from '../../components/LabelledView';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { job, status, messageCount } = application;
  const lastActivity = describeLastActivity(application);
  // On a narrow screen, the full text fits beside only one badge.
  const isTimeCompact = useIsNarrowScreen() && (messageCount > 0 || !job.isOpen);
  return (
    <Card onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}>
      <JobHeading job={job} />
      <BadgeGroup>
        <Badge label={APPLICATION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        {messageCount > 0 && (
          <LabelledView label={formatCount(messageCount, 'message')}>
            <Badge icon="chatbubble-ellipses" label={String(messageCount)} />
          </LabelledView>
        )}
        {!job.isOpen && <Badge label="Job closed" />}
        <Text aria-label={lastActivity} variant="caption" color="muted" style={styles.lastActivity}>
          {isTimeCompact ? formatCompactTime(application.lastActivityAt) : lastActivity}
        </Text>
      </BadgeGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ lastActivity: { marginLeft: 'auto' } });
