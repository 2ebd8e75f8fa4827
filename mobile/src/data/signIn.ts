import {
  exchangeGoogleCode,
  getErrorCode,
  hasFieldErrors,
  resendSignInCode,
  startSignIn,
  verifySignInCode,
  type CodeVerification,
  type GoogleCodeExchange,
} from '@jobfinch/core/api';

import { startSession } from './session';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices } from '../services';

export function useSendSignInCode(): WriteMutation<unknown, string> {
  return useWriteMutation({
    action: 'send your code',
    mutationFn: (email: string) => startSignIn({ body: { email } }),
    isErrorHandled: hasFieldErrors,
  });
}

export function useResendSignInCode(): WriteMutation<unknown, string> {
  return useWriteMutation({
    action: 'send a new code',
    mutationFn: (email: string) => resendSignInCode({ body: { email } }),
  });
}

/** With `googleExchange`, the code also links that Google account, and `onExchangeExpired` follows its refusal. */
export function useVerifySignInCode(
  googleExchange: GoogleCodeExchange | undefined,
  onExchangeExpired: () => void,
): WriteMutation<void, CodeVerification> {
  const services = useServices();
  return useWriteMutation({
    action: 'sign in',
    mutationFn: async (verification: CodeVerification) => {
      const { data } = googleExchange
        ? await exchangeGoogleCode({ body: { ...googleExchange, emailCode: verification.code } })
        : await verifySignInCode({ body: verification });
      await startSession(services, data);
    },
    onError: (error) => {
      if (getErrorCode(error) === 'google_code_invalid') onExchangeExpired();
    },
    errorMessages: { google_code_invalid: 'That sign-in has expired. Continue with Google again.' },
    isErrorHandled: hasFieldErrors,
  });
}
