import {
  changeEmail,
  exportAccount,
  getAccount,
  getAccountOptions,
  getAccountQueryKey,
  getErrorCode,
  hasFieldErrors,
  restoreAccount,
  sendEmailChangeCode,
  updateAccount,
  type Account,
  type AccountUpdate,
  type CodeVerification,
} from '@jobfinch/core/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTags, queryClient } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices } from '../services';
import { useSessionStore } from '../stores/session';

// The archive holds every photo, and on Android the timeout covers the whole download.
const EXPORT_TIMEOUT_MS = 120_000;

function storeAccount(account: Account): void {
  // A response that arrives after sign-out must not restore the session.
  if (useSessionStore.getState().account?.id === account.id) useSessionStore.setState({ account });
}

function storeAccountResponse({ data }: { data: Account }): void {
  void queryClient.cancelQueries({ queryKey: getAccountQueryKey() });
  storeAccount(data);
}

/** Returns the signed-in account, including one whose deletion is pending. */
export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

/** Follows changes made on other devices, and reports this phone's time zone, which schedules the daily digest. */
export function useAccountSync(): void {
  const { data: fetchedAccount, dataUpdatedAt } = useQuery({
    ...getAccountOptions(),
    enabled: useAccount() !== null,
    meta: { isTransient: true },
  });
  const { mutate: sendTimeZone } = useMutation({
    mutationFn: (timeZone: string) => updateAccount({ body: { timeZone } }),
  });

  useEffect(() => {
    if (!fetchedAccount) return;
    storeAccount(fetchedAccount);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (timeZone !== fetchedAccount.timeZone && !fetchedAccount.deletionRequestedAt) sendTimeZone(timeZone);
  }, [fetchedAccount, dataUpdatedAt, sendTimeZone]);
}

export function useUpdateAccount(): WriteMutation<{ data: Account }, AccountUpdate> {
  return useWriteMutation({
    action: 'change this setting',
    mutationFn: (body: AccountUpdate) => updateAccount({ body }),
    onSuccess: storeAccountResponse,
    // Quick changes of one switch must reach the server in order.
    scope: { id: 'account' },
  });
}

export function useRestoreAccount(): WriteMutation<{ data: Account }> {
  return useWriteMutation({
    action: 'keep your account',
    mutationFn: () => restoreAccount(),
    onSuccess: storeAccountResponse,
  });
}

export function useSendEmailChangeCode(): WriteMutation<unknown, string> {
  return useWriteMutation({
    action: 'send your code',
    mutationFn: (email: string) => sendEmailChangeCode({ body: { email } }),
    isErrorHandled: hasFieldErrors,
  });
}

async function submitEmailChange(body: CodeVerification): Promise<{ data: Account }> {
  try {
    return await changeEmail({ body });
  } catch (error) {
    if (getErrorCode(error) !== 'code_expired') throw error;
    // An earlier attempt whose response was lost can have consumed the code and changed the address.
    const response = await getAccount();
    if (response.data.email !== body.email.toLowerCase()) throw error;
    return response;
  }
}

export function useChangeEmail(): WriteMutation<void, CodeVerification> {
  return useWriteMutation({
    action: 'change your email',
    mutationFn: async (body: CodeVerification) => storeAccountResponse(await submitEmailChange(body)),
    // The CV document prints the address.
    onSuccess: () => void invalidateTags('cv'),
    errorMessages: { email_taken: 'Another Jobfinch account already uses this address.' },
    isErrorHandled: hasFieldErrors,
  });
}

export function useDownloadAccountData(): WriteMutation<void> {
  const { shareFile } = useServices();
  return useWriteMutation({
    action: 'download your data',
    mutationFn: async () => {
      const { data } = await exportAccount({ responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS });
      // The generated type does not follow `responseType`.
      const content = data as unknown as ArrayBuffer;
      await shareFile({ fileName: 'Jobfinch data.zip', mimeType: 'application/zip', content });
    },
  });
}
