import type { JobDetail } from '@jobfinch/core/api';
import { describeDeadline, formatDate, JOB_TYPE_LABELS } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** A longer value takes a whole row, in place of three or more lines in one column. */
const MAX_COLUMN_VALUE_LENGTH = 28;
const MAX_COLUMN_FONT_SCALE = 1.3;

function Fact({
  icon,
  label,
  value,
  warning,
}: {
  icon: IconName;
  label: string;
  value: string;
  warning?: string;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isWide = value.length > MAX_COLUMN_VALUE_LENGTH || fontScale > MAX_COLUMN_FONT_SCALE;
  return (
    <View accessible style={[styles.fact, isWide && styles.wide]}>
      <Icon name={icon} color="muted" />
      <View style={styles.text}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text weight="semibold">{value}</Text>
        {!!warning && (
          <Text variant="caption" weight="semibold" color="amber">
            {warning}
          </Text>
        )}
      </View>
    </View>
  );
}

export function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const deadline = describeDeadline(job.deadline);
  return (
    <Card style={styles.card}>
      <Fact icon="cash-outline" label="Salary" value={job.salaryText || 'Not stated'} />
      <Fact icon="location-outline" label="Region" value={job.region.name} />
      <Fact icon="briefcase-outline" label="Type" value={JOB_TYPE_LABELS[job.type]} />
      <Fact
        icon="calendar-outline"
        label={job.isOpen ? 'Apply by' : 'Deadline'}
        value={formatDate(job.deadline)}
        warning={job.isOpen && deadline.isUrgent ? deadline.text : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  fact: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  wide: { flexBasis: '100%' },
  text: { flex: 1 },
});
