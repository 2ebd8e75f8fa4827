import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import OidcProvider, { type AccountClaims, interactionPolicy, type InteractionResults } from 'oidc-provider';

import { createMemoryAdapter } from './memoryAdapter';
import { getGoogleClient, getOpenIdUrl, type StackConfig } from '../stack/config';
import { startHttpServer } from '../stack/httpServer';

const CHOOSER_PAGE = readFileSync(path.join(import.meta.dirname, 'chooser.html'), 'utf8');
const RECORD_KINDS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
const RECORD_LIFETIME_SECONDS = 3600;

/** Shows the account chooser for every authorization request, and accepts Google's `prompt=select_account`. */
function buildInteractionPolicy(): interactionPolicy.Prompt[] {
  const { base, Check, Prompt } = interactionPolicy;
  const check = new Check('account_not_selected', 'An account must be selected', (context) => !context.oidc.result);
  return [new Prompt({ name: 'select_account', requestable: true }, check), ...base()];
}

function parseClaims(email: string, form: URLSearchParams): AccountClaims {
  return {
    sub: form.get('sub') || createHash('sha256').update(email).digest('hex').slice(0, 21),
    email,
    email_verified: form.has('email_verified'),
    hd: form.get('hd') || undefined,
  };
}

/** Starts the stand-in for Google, which requires PKCE, and returns the function that stops it. */
export async function startOpenIdProvider(config: StackConfig): Promise<() => void> {
  const { clientId, clientSecret } = getGoogleClient();
  const claimsBySubject = new Map<string, AccountClaims>();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  const provider = new OidcProvider(getOpenIdUrl(config), {
    adapter: createMemoryAdapter,
    clients: [
      { client_id: clientId, client_secret: clientSecret, redirect_uris: [`${config.publicUrl}/auth/google/callback`] },
    ],
    claims: { openid: ['sub', 'hd'], email: ['email', 'email_verified'], profile: ['name'] },
    // Google puts these claims in the ID token, not only in the userinfo response.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => claimsBySubject.get(accountId)! }),
    interactions: { policy: buildInteractionPolicy() },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, RECORD_LIFETIME_SECONDS])),
  });

  async function selectAccount(form: URLSearchParams): Promise<InteractionResults> {
    const email = form.get('email');
    if (!email) return { error: 'access_denied' };
    const claims = parseClaims(email, form);
    claimsBySubject.set(claims.sub, claims);
    const grant = new provider.Grant({ accountId: claims.sub, clientId });
    grant.addOIDCScope('openid email profile');
    return { select_account: {}, login: { accountId: claims.sub }, consent: { grantId: await grant.save() } };
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();
    if (context.method === 'POST') {
      const result = await selectAccount(new URLSearchParams(await readText(context.req)));
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      context.body = CHOOSER_PAGE;
    }
  });

  return startHttpServer(config.ports.openid, provider.callback(), new URL(provider.issuer).hostname);
}
