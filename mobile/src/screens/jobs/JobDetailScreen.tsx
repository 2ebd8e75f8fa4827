import type { JobDetail } from '@jobfinch/core/api';
import { describeResponseStats } from '@jobfinch/core/format';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobFacts } from './JobFacts';
import { JobHeaderActions } from './JobHeaderActions';
import { JobHeading } from './JobHeading';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconLine } from '../../components/IconLine';
import { LongText } from '../../components/LongText';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SimilarJobs } from '../../components/SimilarJobs';
import { useHideToggle, type HideTarget } from '../../components/useHideToggle';
import { useSaveToggle } from '../../components/useSaveToggle';
import { useJob } from '../../data/jobs';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function JobDetailScreen({ navigation, route }: RootScreenProps<'JobDetail'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const loadedJob = jobQuery.data;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: loadedJob && (() => <JobHeaderActions job={loadedJob} />) });
  }, [loadedJob, navigation]);

  return (
    <QueryView query={jobQuery} subject="this job">
      {(job) => (
        <ScrollScreen
          key={job.id}
          onRefresh={jobQuery.refetch}
          footer={
            <ButtonRow>
              <SaveButton job={job} />
            </ButtonRow>
          }
        >
          <JobHeading job={job} />
          {!job.isOpen && (
            <Banner tone="red" icon="lock-closed" message="This job has closed and no longer takes applications." />
          )}
          {job.isHidden && <HiddenBanner target={{ job }} message="You hid this job." />}
          {job.isCompanyHidden && (
            <HiddenBanner target={{ company: job.company }} message={`You hid jobs from ${job.company.name}.`} />
          )}
          <JobFacts job={job} />
          <ResponseLine job={job} />
          <TextSection title="About the job" text={job.description} />
          <TextSection title="Requirements" text={job.requirements} />
          <SimilarJobs jobId={job.id} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function SaveButton({ job }: { job: JobDetail }): ReactElement {
  const { isSaved, toggleSaved } = useSaveToggle(job);
  return (
    <Button
      variant={isSaved ? 'tonal' : 'secondary'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? 'Saved' : 'Save'}
      onPress={toggleSaved}
    />
  );
}

function HiddenBanner({ target, message }: { target: HideTarget; message: string }): ReactElement {
  const { showItem } = useHideToggle(target);
  return (
    <Banner tone="gray" icon="eye-off-outline" message={message} action={{ label: 'Show again', onPress: showItem }} />
  );
}

function ResponseLine({ job }: { job: JobDetail }): ReactElement | null {
  const stats = describeResponseStats(job);
  if (!stats) return null;
  return (
    <IconLine
      icon={stats.isResponsive ? 'flash' : 'hourglass-outline'}
      iconColor={stats.isResponsive ? 'green' : 'amber'}
      text={stats.text}
    />
  );
}

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text.trim()) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <LongText text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } });
