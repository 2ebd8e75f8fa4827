import type { JobDetail } from '@jobfinch/core/api';
import { describeResponseStats } from '@jobfinch/core/format';
import { useLayoutEffect, type ReactElement } from 'react';

import { JobFacts } from './JobFacts';
import { JobHeaderActions } from './JobHeaderActions';
import { JobHeading } from './JobHeading';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { HiddenBanner } from '../../components/HiddenBanner';
import { IconLine } from '../../components/IconLine';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SimilarJobs } from '../../components/SimilarJobs';
import { TextSection } from '../../components/TextSection';
import { useJob } from '../../data/jobs';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import type { RootScreenProps } from '../../navigation/types';
import { ApplyButton } from '../applications/ApplyButton';
import { SkillGapCard } from '../matches/SkillGapCard';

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
              <ApplyButton job={job} />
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
          <SkillGapCard job={job} />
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
