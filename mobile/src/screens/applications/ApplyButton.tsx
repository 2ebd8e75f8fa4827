import type { JobDetail } from '@jobfinch/core/api';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ApplySheet } from './ApplySheet';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useCv } from '../../data/cv';
import { useSendStatus } from '../../data/sendApplication';
import { requireSignIn } from '../../data/session';
import { requireConnection } from '../../data/useWriteMutation';
import type { RootScreenProps } from '../../navigation/types';
import { useIsSignedIn } from '../../stores/session';

type JobScreenProps = RootScreenProps<'JobDetail'>;

/** The sheet's state is in Job detail's route parameters, so that Sign in and the editors can return to it. */
export function ApplyButton({ job }: { job: JobDetail }): ReactElement {
  const navigation = useNavigation<JobScreenProps['navigation']>();
  const { params } = useRoute<JobScreenProps['route']>();
  const isFocused = useIsFocused();
  const isApplying = useIsSignedIn() && !!params.isApplying;
  const cvQuery = useCv();
  const sendStatus = useSendStatus(job.id);
  const { applicationId } = job;
  // The job gets its `applicationId` just before the send's status becomes `success`.
  const isNewApplication = sendStatus === 'pending' || sendStatus === 'success';
  const isLoadingCv = !cvQuery.data && cvQuery.fetchStatus === 'fetching';

  useEffect(() => {
    if (!isApplying || !isFocused || applicationId === null || isNewApplication) return;
    navigation.setParams({ isApplying: undefined });
    navigation.navigate('ApplicationDetail', { applicationId });
    showToast({ tone: 'info', title: 'You’ve already applied', message: 'Here’s your application.' });
  }, [applicationId, isApplying, isFocused, isNewApplication, navigation]);

  function openSheet(): void {
    if (!requireConnection('apply')) return;
    requireSignIn({ action: 'apply', subject: job, resume: () => navigation.setParams({ isApplying: true }) });
  }

  function closeSheet(): void {
    navigation.setParams({ isApplying: undefined });
  }

  if (applicationId !== null) {
    return (
      <>
        <Button
          variant="tonal"
          label="View application"
          onPress={() => navigation.navigate('ApplicationDetail', { applicationId })}
        />
        {isApplying && isNewApplication && <ConfirmationSheet job={job} onClose={closeSheet} />}
      </>
    );
  }
  if (!job.isOpen) {
    return (
      <Button variant="tonal" label="Find open jobs" onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
    );
  }
  return (
    <>
      <Button label="Apply" isBusy={isApplying ? isLoadingCv : sendStatus === 'pending'} onPress={openSheet} />
      {isApplying && !isLoadingCv && (
        <ApplySheet
          job={job}
          cvQuery={cvQuery}
          letterId={params.coverLetterId}
          onSelectLetter={(coverLetterId) => navigation.setParams({ coverLetterId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
