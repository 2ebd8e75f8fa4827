import {
  createApplication,
  getErrorBody,
  getErrorCode,
  type ApplicationConflict,
  type ApplicationDetail,
} from '@jobfinch/core/api';
import { useMutationState, type MutationKey, type MutationStatus } from '@tanstack/react-query';

import { storeApplication } from './applications';
import { flushCvDraft } from './cv';
import { updateCachedJob } from './jobCache';
import { flushLetter, LetterTooLongError } from './letterSync';
import { invalidateTags } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { showToast } from '../components/toast';

const REFUSAL_MESSAGES = {
  job_closed: 'This job has just closed.',
  cv_incomplete: 'Your CV has changed and needs a little more first.',
  not_found: 'That cover letter was deleted. Choose another one.',
  invalid_input: 'Your latest CV edits couldn’t be saved. Open your CV to fix them.',
};

function getMutationKey(jobId: number): MutationKey {
  return ['sendApplication', jobId];
}

function getExistingApplication(error: Error): ApplicationDetail | undefined {
  return getErrorBody<ApplicationConflict>(error, 'already_applied')?.application;
}

async function sendApplication(jobId: number, letterId: number | undefined): Promise<ApplicationDetail> {
  // The server copies its own CV and letter, so it must first have every edit that the sheet shows.
  const [coverLetterId] = await Promise.all([letterId === undefined ? null : flushLetter(letterId), flushCvDraft()]);
  return (await createApplication({ body: { jobId, coverLetterId } })).data;
}

async function markJobApplied(application: ApplicationDetail): Promise<void> {
  await storeApplication(application);
  updateCachedJob(application.jobId, { applicationId: application.id });
}

/** Its variable is the cover letter's id. After a success or a 409, the cached job has an `applicationId`. */
export function useSendApplication(
  jobId: number,
  onSent: () => void,
): WriteMutation<ApplicationDetail, number | undefined> {
  return useWriteMutation({
    action: 'send your application',
    mutationKey: getMutationKey(jobId),
    mutationFn: (letterId: number | undefined) => sendApplication(jobId, letterId),
    errorMessages: REFUSAL_MESSAGES,
    isErrorHandled: (error) => error instanceof LetterTooLongError || !!getExistingApplication(error),
    onSuccess: async (application) => {
      await markJobApplied(application);
      onSent();
    },
    onError: async (error) => {
      const existingApplication = getExistingApplication(error);
      if (existingApplication) {
        await markJobApplied(existingApplication);
      } else if (error instanceof LetterTooLongError) {
        showToast({ tone: 'error', title: 'That letter is too long', message: 'Shorten it, or choose another one.' });
      } else if (getErrorCode(error) in REFUSAL_MESSAGES) {
        // The sheet offered something that the server refuses, so its data is out of date.
        void invalidateTags('search', 'cv', 'cover-letters');
      }
    },
  });
}

/** The status of the latest send. It outlives the sheet, which unmounts while an expired session signs in again. */
export function useSendStatus(jobId: number): MutationStatus {
  const statuses = useMutationState({
    filters: { mutationKey: getMutationKey(jobId) },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) ?? 'idle';
}
