import type { JobSummary } from '@jobfinch/core/api';
import { describeDeadline, JOB_TYPE_LABELS, joinFacts } from '@jobfinch/core/format';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from './Avatar';
import { Badge, BadgeGroup } from './Badge';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSaveToggle } from '../hooks/useSaveToggle';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { spacing } from '../theme';

/** Opens and saves its job. `children` are shown below the facts, such as the reasons for a match. */
export const JobCard = memo(function JobCard({
  job,
  children,
}: {
  job: JobSummary;
  children?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const { isSaved, toggleSaved } = useSaveToggle(job);
  const deadline = describeDeadline(job.deadline);
  return (
    <View>
      <Card onPress={() => navigation.push('JobDetail', { jobId: job.id })}>
        <View style={styles.heading}>
          <CompanyLogo company={job.company} />
          <View style={styles.titles}>
            <Text variant="cardTitle" color={job.isOpen ? 'text' : 'muted'} numberOfLines={2} style={styles.title}>
              {job.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {joinFacts(job.company.name, job.region.name)}
            </Text>
          </View>
        </View>
        <BadgeGroup>
          {!job.isOpen && <Badge tone="red" icon="lock-closed" label="Closed" />}
          {job.applicationId !== null && <Badge tone="green" icon="checkmark-circle" label="Applied" />}
          <Badge label={JOB_TYPE_LABELS[job.type]} />
          {!!job.salaryText && <Badge label={job.salaryText} />}
          {job.isOpen && (
            <Text
              variant="caption"
              color={deadline.isUrgent ? 'amber' : 'muted'}
              weight={deadline.isUrgent ? 'semibold' : 'regular'}
              style={styles.deadline}
            >
              {deadline.text}
            </Text>
          )}
        </BadgeGroup>
        {children}
      </Card>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'muted'}
        label={isSaved ? 'Remove from saved' : 'Save job'}
        hint={job.title}
        onPress={toggleSaved}
        style={styles.save}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.gap },
  title: { paddingRight: spacing.lg },
  titles: { flex: 1, justifyContent: 'center' },
  deadline: { marginLeft: 'auto' },
  save: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
