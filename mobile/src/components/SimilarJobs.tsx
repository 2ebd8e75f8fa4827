import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobCard } from './JobCard';
import { SectionHeader } from './SectionHeader';
import { useSimilarJobs } from '../data/jobs';
import { spacing } from '../theme';

/** An optional section: it renders nothing while loading, after an error or without results. */
export function SimilarJobs({ jobId }: { jobId: number }): ReactElement | null {
  const { data: jobs } = useSimilarJobs(jobId);
  if (!jobs?.length) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Similar jobs" />
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.gap, marginTop: spacing.sm } });
