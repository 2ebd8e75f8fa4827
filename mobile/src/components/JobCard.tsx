import type { JobSummary } from '@jobfinch/core/api';
import { describeDeadline, JOB_TYPE_LABELS, joinFacts, preventLineBreaks } from '@jobfinch/core/format';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from './Avatar';
import { Badge, BadgeRow } from './Badge';
import { Card } from './Card';
import { CardHeading } from './CardHeading';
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
  return (
    <View>
      <Card onPress={() => navigation.push('JobDetail', { jobId: job.id })}>
        <CardHeading leading={<CompanyLogo company={job.company} />}>
          <Text variant="cardTitle" color={job.isOpen ? 'text' : 'muted'} numberOfLines={3} style={styles.title}>
            {job.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinFacts(job.company.name, preventLineBreaks(job.region.name))}
          </Text>
        </CardHeading>
        <BadgeRow trailing={job.isOpen && <Deadline date={job.deadline} />}>
          {!job.isOpen && <Badge tone="red" icon="lock-closed" label="Closed" />}
          {job.applicationId !== null && <Badge tone="blue" icon="paper-plane" label="Applied" />}
          <Badge label={JOB_TYPE_LABELS[job.type]} />
          {!!job.salaryText && <Badge label={job.salaryText} />}
        </BadgeRow>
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

function Deadline({ date }: { date: string }): ReactElement {
  const { text, isUrgent } = describeDeadline(date);
  return (
    <Text variant="caption" color={isUrgent ? 'amber' : 'muted'} weight={isUrgent ? 'semibold' : 'regular'}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Keeps the title clear of the bookmark.
  title: { paddingRight: 28 },
  save: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
