import {
  exchangeGoogleCode,
  getAuthProvidersOptions,
  getErrorBody,
  startSignIn,
  type EmailCodeRequired,
  type GoogleCodeExchange,
} from '@jobfinch/core/api';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { startSession } from './session';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices, type AuthBrowser } from '../services';

/** A Google sign-in that completes once the user enters the code that was mailed to `email`. */
export type UnconfirmedGoogleSignIn = { email: string; exchange: GoogleCodeExchange };

/** Returns undefined while loading and if the server has no Google configuration. */
export function useGoogleStartUrl(): string | undefined {
  return useQuery(getAuthProvidersOptions()).data?.googleStartUrl ?? undefined;
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Resolves with null if the user cancels. */
async function authorizeInBrowser(authBrowser: AuthBrowser, startUrl: string): Promise<GoogleCodeExchange | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    redirectUri: authBrowser.redirectUri,
    codeChallenge: await createCodeChallenge(codeVerifier),
  });
  const resultUrl = await authBrowser.openSession(`${startUrl}?${query}`);
  if (resultUrl === null) return null;
  const { searchParams } = new URL(resultUrl);
  const code = searchParams.get('code');
  if (code) return { code, codeVerifier };
  if (searchParams.get('error') === 'cancelled') return null;
  throw new Error(`Google sign-in returned error=${searchParams.get('error')}`);
}

/** Takes the start URL. Resolves with null after a sign-in or a cancellation. */
export function useSignInWithGoogle(): WriteMutation<UnconfirmedGoogleSignIn | null, string> {
  const services = useServices();
  return useWriteMutation({
    action: 'sign in with Google',
    mutationFn: async (startUrl: string) => {
      const exchange = await authorizeInBrowser(services.authBrowser, startUrl);
      if (!exchange) return null;
      try {
        await startSession(services, (await exchangeGoogleCode({ body: exchange })).data);
        return null;
      } catch (error) {
        const refusal = getErrorBody<EmailCodeRequired>(error, 'email_code_required');
        if (!refusal) throw error;
        await startSignIn({ body: refusal.unconfirmed });
        return { email: refusal.unconfirmed.email, exchange };
      }
    },
  });
}
