import { isWithinLetterLimits } from '@jobfinch/core/letters';
import type { ReactElement } from 'react';

import { SyncIndicator } from '../../components/SyncIndicator';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLetterDraft, useLetterSyncStore } from '../../stores/letterDrafts';

export function LetterSyncIndicator({ draftKey }: { draftKey: string }): ReactElement | null {
  const draft = useLetterDraft(draftKey);
  const isOnline = useIsOnline();
  const { failureCount, hasStorageError } = useLetterSyncStore();

  if (!draft) return null;
  if (!draft.isDirty) return <SyncIndicator status="saved" />;
  if (isOnline && failureCount === 0 && isWithinLetterLimits(draft.content)) return <SyncIndicator status="saving" />;
  return <SyncIndicator status={hasStorageError ? 'notSaved' : 'savedLocally'} />;
}
