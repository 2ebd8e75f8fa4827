import { getErrorMessage, getErrorStatus, isTransientError, type ErrorMessages } from '@jobfinch/core/api';
import {
  onlineManager,
  useMutation,
  type MutateOptions,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { openSignIn } from './session';
import { hideToast, showToast } from '../components/toast';
import { getUserId } from '../stores/session';

type WriteOptions<Data, Variables, Context> = UseMutationOptions<Data, Error, Variables, Context> & {
  /** Completes "Connect to …", "Couldn’t …" and "Sign in to …": "save this job". */
  action: string;
  errorMessages?: ErrorMessages;
  /** Returns true for an error that the caller presents itself, such as `hasFieldErrors`. It gets no toast. */
  isErrorHandled?: (error: Error) => boolean;
};

export type WriteMutation<Data, Variables = void> = Pick<
  UseMutationResult<Data, Error, Variables>,
  'data' | 'error' | 'isPending' | 'isSuccess' | 'reset' | 'variables'
> & { mutate: (variables: Variables, callbacks?: MutateOptions<Data, Error, Variables>) => void };

/** Returns true while online. Otherwise tells the user to connect in order to do `action`. */
export function requireConnection(action: string): boolean {
  const isOnline = onlineManager.isOnline();
  if (!isOnline) showToast({ tone: 'offline', title: 'You’re offline', message: `Connect to ${action}.` });
  return isOnline;
}

/** `useMutation` with the failure handling of every write: blocked offline, resumed after a 401, else a toast. */
export function useWriteMutation<Data, Variables = void, Context = unknown>({
  action,
  errorMessages,
  isErrorHandled,
  ...options
}: WriteOptions<Data, Variables, Context>): WriteMutation<Data, Variables> {
  const mutation = useMutation(options);

  function runMutation(variables: Variables, callbacks?: MutateOptions<Data, Error, Variables>): void {
    if (!requireConnection(action)) return;
    // The previous attempt's toast would contradict a success, and its Retry would repeat the write.
    if (mutation.isError) hideToast();
    const userId = getUserId();
    const retryMutation = (): void => {
      // Another account can sign in before the retry.
      if (getUserId() === userId) runMutation(variables, callbacks);
    };
    mutation.mutateAsync(variables, callbacks).catch((error: Error) => {
      if (getErrorStatus(error) === 401) {
        openSignIn({ action, resume: retryMutation });
      } else if (!isErrorHandled?.(error)) {
        showToast({
          tone: 'error',
          title: `Couldn’t ${action}`,
          message: getErrorMessage(error, errorMessages),
          action: isTransientError(error) ? { label: 'Retry', onPress: retryMutation } : undefined,
        });
      }
    });
  }

  return { ...mutation, mutate: runMutation };
}
