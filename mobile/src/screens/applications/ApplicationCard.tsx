import type { ApplicationSummary } from '@jobfinch/core/api';
import { describeLastActivity } from '@jobfinch/core/applications';
import { APPLICATION_STATUS_LABELS, formatCount } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { JobHeading } from './JobHeading';
import { STATUS_TONES } from './statusTones';
import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LabelledView } from '../../components/LabelledView';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ApplicationCard({ application }: { application: ApplicationSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { job, status, messageCount } = application;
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
        <Text variant="caption" color="muted" style={styles.lastActivity}>
          {describeLastActivity(application)}
        </Text>
      </BadgeGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ lastActivity: { marginLeft: 'auto' } });
