import type { CompanyReference, JobReference } from '@jobfinch/core/api';

import { showToast } from '../components/toast';
import { useSetHidden } from '../data/hiddenItems';
import { requireSignIn } from '../data/session';

export type HideTarget = { job: JobReference } | { company: CompanyReference };

/** The actions that hide a job or company and show it again. A guest signs in first, and both offer Undo. */
export function useHideToggle(
  target: HideTarget,
  onHidden?: () => void,
): { hideItem: () => void; showItem: () => void; isPending: boolean } {
  const kind = 'job' in target ? 'job' : 'company';
  const subject =
    'job' in target ? target.job : { id: target.company.id, title: target.company.name, company: target.company };
  const noun = kind === 'job' ? 'Job' : 'Company';
  const undoHideMutation = useSetHidden(kind, false);
  const undoShowMutation = useSetHidden(kind, true);

  const hideMutation = useSetHidden(kind, true, (id) => {
    showToast({
      tone: 'info',
      title: `${noun} hidden`,
      message: `You won’t see ${kind === 'job' ? 'it' : 'its jobs'} in lists, matches or alerts.`,
      action: { label: 'Undo', onPress: () => undoHideMutation.mutate(id) },
    });
    onHidden?.();
  });
  const showMutation = useSetHidden(kind, false, (id) =>
    showToast({
      tone: 'success',
      title: `${noun} shown again`,
      action: { label: 'Undo', onPress: () => undoShowMutation.mutate(id) },
    }),
  );

  return {
    hideItem: () =>
      requireSignIn({ action: `hide this ${kind}`, subject, resume: () => hideMutation.mutate(subject.id) }),
    showItem: () => showMutation.mutate(subject.id),
    isPending: hideMutation.isPending || showMutation.isPending,
  };
}
