import type { JobSummary } from '@jobfinch/core/api';

import { playSelectionHaptic } from '../components/haptics';
import { showToast } from '../components/toast';
import { useIsJobSaved, useSetJobSaved } from '../data/savedJobs';
import { requireSignIn } from '../data/session';
import { requireConnection } from '../data/useWriteMutation';

/** The state and action of a job's Save control. A guest signs in first, and a removal offers Undo. */
export function useSaveToggle(job: JobSummary): { isSaved: boolean; toggleSaved: () => void } {
  const isSaved = useIsJobSaved(job);
  const saveMutation = useSetJobSaved(true);
  const removeMutation = useSetJobSaved(false, (jobId) =>
    showToast({
      tone: 'info',
      title: 'Removed from saved jobs',
      action: { label: 'Undo', onPress: () => saveMutation.mutate(jobId) },
    }),
  );

  function toggleSaved(): void {
    playSelectionHaptic();
    if (isSaved) {
      removeMutation.mutate(job.id);
    } else if (requireConnection('save this job')) {
      requireSignIn({ action: 'save this job', subject: job, resume: () => saveMutation.mutate(job.id) });
    }
  }

  return { isSaved, toggleSaved };
}
