import type { JobDetail } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { CvCard } from './CvCard';
import { IncompleteCvSheet } from './IncompleteCvSheet';
import { LetterPicker } from './LetterPicker';
import { Button } from '../../components/Button';
import { playSuccessHaptic } from '../../components/haptics';
import { QueryPlaceholder } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCoverLetters } from '../../data/coverLetters';
import type { CvQuery } from '../../data/cv';
import { useSendApplication, useSendStatus } from '../../data/sendApplication';
import { useRequestPushPermission } from '../../hooks/useRequestPushPermission';

export function ApplySheet({
  job,
  cvQuery,
  letterId,
  onSelectLetter,
  onClose,
}: {
  job: JobDetail;
  cvQuery: CvQuery;
  letterId: number | undefined;
  onSelectLetter: (letterId: number | undefined) => void;
  onClose: () => void;
}): ReactElement {
  // A query notifies only of properties that have been read, and the sheet's content mounts a frame later.
  const { data: letters, isFetching: isFetchingLetters, refetch: refetchLetters } = useCoverLetters();
  const requestPushPermission = useRequestPushPermission();
  const isSending = useSendStatus(job.id) === 'pending';
  const sendMutation = useSendApplication(job.id, () => {
    playSuccessHaptic();
    requestPushPermission();
  });
  const cv = cvQuery.data;
  const isLetterDeleted = letters?.every((letter) => letter.id !== letterId);
  const selectedId = isLetterDeleted ? undefined : letterId;

  if (cv && cv.completeness < cv.requiredCompleteness) {
    return <IncompleteCvSheet cv={cv} jobId={job.id} onClose={onClose} />;
  }
  return (
    <Sheet
      isOpen
      title={`Apply to ${job.company.name}`}
      subtitle={joinFacts(job.title, job.region.name)}
      onClose={onClose}
      footer={
        cv && (
          <Button icon="paper-plane" label="Send" isBusy={isSending} onPress={() => sendMutation.mutate(selectedId)} />
        )
      }
    >
      {cv ? (
        <>
          <CvCard cv={cv} />
          <LetterPicker
            letters={letters}
            isFetching={isFetchingLetters}
            onRetry={refetchLetters}
            job={job}
            selectedId={selectedId}
            onSelect={onSelectLetter}
          />
          <Text variant="caption" color="muted">
            {job.company.name} gets your {selectedId === undefined ? 'CV as it is' : 'CV and letter as they are'} now.
            Later edits won’t change this application.
          </Text>
        </>
      ) : (
        <QueryPlaceholder query={cvQuery} subject="your CV" skeleton={<SkeletonCards count={2} />} />
      )}
    </Sheet>
  );
}
