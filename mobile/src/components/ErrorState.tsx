import { getErrorMessage, getErrorStatus } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function ErrorState({
  subject,
  error,
  onRetry,
}: {
  subject: string;
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const message = getErrorMessage(error);
  if (getErrorStatus(error) === 404) {
    const backAction = navigation.canGoBack() ? { label: 'Go back', onPress: navigation.goBack } : undefined;
    return (
      <EmptyState
        icon="help-circle"
        tone="gray"
        title={`Couldn’t find ${subject}`}
        message={message}
        action={backAction}
      />
    );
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
