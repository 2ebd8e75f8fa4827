import { getErrorMessage, getErrorStatus } from '@jobfinch/core/api';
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
  const message = getErrorMessage(error);
  if (getErrorStatus(error) === 404) {
    return <EmptyState icon="help-circle" tone="gray" title={`Couldn’t find ${subject}`} message={message} />;
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="red"
      title={`Couldn’t load ${subject}`}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
