import type { ReactElement } from 'react';

import { SyncIndicator } from '../../components/SyncIndicator';
import { useHasUnsyncedCvEdits } from '../../data/cv';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCvDraft, useCvSyncStore } from '../../stores/cvDraft';
import { useUnfinishedForms } from '../../stores/cvForms';

export function CvSyncIndicator(): ReactElement | null {
  const hasSavedCv = useCvDraft((draft) => !!draft?.synced.version);
  const isRefused = useCvDraft((draft) => !!draft?.problems.length);
  const isDirty = useHasUnsyncedCvEdits();
  const hasUnfinishedForms = useUnfinishedForms().length > 0;
  const isOnline = useIsOnline();
  const { failureCount, hasStorageError } = useCvSyncStore();

  if (isRefused) return <SyncIndicator status="notSaved" />;
  if (isDirty && isOnline && failureCount === 0) return <SyncIndicator status="saving" />;
  if (isDirty || hasUnfinishedForms) return <SyncIndicator status={hasStorageError ? 'notSaved' : 'savedLocally'} />;
  return hasSavedCv ? <SyncIndicator status="saved" /> : null;
}
