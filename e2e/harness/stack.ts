import path from 'node:path';

import getPort from 'get-port';

import { getDevConfig, getLoopbackUrl, type StackConfig } from '../../dev/stack/config';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/.output');

// The server's tests use the offset 1.
const REDIS_INDEX_OFFSET = 2;

/** Chooses the run's database, Redis index and ports. Playwright's workers inherit them through the environment. */
export async function createStackConfig(): Promise<StackConfig> {
  const devConfig = getDevConfig();
  const databaseUrl = new URL(devConfig.databaseUrl);
  databaseUrl.pathname += '_e2e';
  const redisUrl = new URL(devConfig.redisUrl);
  redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + REDIS_INDEX_OFFSET}`;
  const ports = {
    api: await getPort(),
    preview: await getPort(),
    inbox: await getPort(),
    smtp: await getPort(),
    openid: await getPort(),
  };
  const config = {
    databaseUrl: databaseUrl.href,
    redisUrl: redisUrl.href,
    publicUrl: getLoopbackUrl(ports.api),
    ports,
  };
  process.env.E2E_STACK_CONFIG = JSON.stringify(config);
  return config;
}

export function getStackConfig(): StackConfig {
  return JSON.parse(process.env.E2E_STACK_CONFIG!);
}

export function getApiUrl(): string {
  return getLoopbackUrl(getStackConfig().ports.api);
}

export function getPreviewUrl(): string {
  return getLoopbackUrl(getStackConfig().ports.preview);
}
