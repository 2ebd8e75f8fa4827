import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function ErrorState({
  subject,
  error,
  onRetry,
}: {
  subject: string;
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      tone="red"
      title={`Couldn’t load ${subject}`}
      message={String(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
