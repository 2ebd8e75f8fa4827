import { getSecret } from './secrets';

export const LOOPBACK_HOST = '127.0.0.1';
export const SUPPORT_EMAIL = 'support@example.com';

const BOARD_TIME_ZONE = 'Europe/London';
const DEFAULT_DATABASE_URL = 'mysql+pymysql://root@127.0.0.1:3306/jobfinch';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';
const DEFAULT_PORT_BASE = 8000;

export type Ports = Record<'api' | 'preview' | 'inbox' | 'smtp' | 'openid', number>;

/** The addresses of one local installation: the developer's, or that of a browser test run. */
export type StackConfig = {
  databaseUrl: string;
  redisUrl: string;
  /** The API's address in mail, shared links and OAuth redirects. The OpenID provider listens on the same host. */
  publicUrl: string;
  ports: Ports;
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getOpenIdUrl({ publicUrl, ports }: StackConfig): string {
  return `http://${new URL(publicUrl).hostname}:${ports.openid}`;
}

export function getPortBase(): number {
  return Number(process.env.PORT_BASE || DEFAULT_PORT_BASE);
}

/** Reads `DATABASE_URL`, `REDIS_URL` and `PORT_BASE`, each of which has a local default. */
export function getDevConfig(publicHost = LOOPBACK_HOST): StackConfig {
  const portBase = getPortBase();
  return {
    databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    redisUrl: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    publicUrl: `http://${publicHost}:${portBase}`,
    ports: { api: portBase, preview: portBase + 1, inbox: portBase + 2, smtp: portBase + 3, openid: portBase + 4 },
  };
}

export function getGoogleClient(): { clientId: string; clientSecret: string } {
  return { clientId: 'jobfinch-local', clientSecret: getSecret('google-client-secret') };
}

/** Returns the server's ordinary settings, pointed at the local mail catcher and OpenID provider. */
export function getServerEnvironment(config: StackConfig): Record<string, string> {
  const { databaseUrl, redisUrl, publicUrl, ports } = config;
  const previewOrigins = [getLoopbackUrl(ports.preview), `http://localhost:${ports.preview}`];
  const redirectUris = ['jobfinch://oauth', ...previewOrigins.map((origin) => `${origin}/oauth.html`)];
  const { clientId, clientSecret } = getGoogleClient();
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    SECRET_KEY: getSecret('secret-key'),
    PUBLIC_URL: publicUrl,
    BOARD_TIME_ZONE,
    CORS_ORIGINS: previewOrigins.join(','),
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Jobfinch <jobfinch@example.com>',
    SUPPORT_EMAIL,
    GOOGLE_CLIENT_ID: clientId,
    GOOGLE_CLIENT_SECRET: clientSecret,
    GOOGLE_DISCOVERY_URL: `${getOpenIdUrl(config)}/.well-known/openid-configuration`,
    OAUTH_REDIRECT_URIS: redirectUris.join(','),
  };
}
