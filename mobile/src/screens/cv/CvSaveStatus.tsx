import type { ReactElement } from 'react';

import { SaveStatus } from '../../components/SaveStatus';
import { useHasUnsyncedCvEdits } from '../../data/cv';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCvDraft, useCvSyncStore } from '../../stores/cvDraft';
import { useUnfinishedForms } from '../../stores/cvForms';

export function CvSaveStatus(): ReactElement | null {
  const hasSavedCv = useCvDraft((draft) => !!draft?.synced.version);
  const isRefused = useCvDraft((draft) => !!draft?.problems.length);
  const isDirty = useHasUnsyncedCvEdits();
  const hasUnfinishedForms = useUnfinishedForms().length > 0;
  const isOnline = useIsOnline();
  const { failureCount, hasStorageError } = useCvSyncStore();

  if (isRefused) return <SaveStatus status="notSaved" />;
  if (isDirty && isOnline && failureCount === 0) return <SaveStatus status="saving" />;
  if (isDirty || hasUnfinishedForms) return <SaveStatus status={hasStorageError ? 'notSaved' : 'savedLocally'} />;
  return hasSavedCv ? <SaveStatus status="saved" /> : null;
}
