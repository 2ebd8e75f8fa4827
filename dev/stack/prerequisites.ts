import { existsSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import type { StackConfig } from './config';
import { VENV_BIN_DIRECTORY } from './paths';
import { runOnMysql, runOnRedis } from './storage';
import { createApiClient } from '../clients/http';

const SERVER_INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server';

export function checkServerPackages(): void {
  if (!existsSync(path.join(VENV_BIN_DIRECTORY, 'jobfinch'))) {
    throw new Error(`The server's Python packages are not installed. Run: ${SERVER_INSTALL_COMMAND}`);
  }
}

function buildConnectionError(service: string, setting: string, url: string, cause: NodeJS.ErrnoException): Error {
  const address = URL.parse(url)?.host ?? 'an invalid URL';
  return new Error(
    `Cannot use ${service} at ${address} (${cause.message || cause.code}). Start it, or set ${setting}.`,
  );
}

/** Throws a one-line error that names the first missing prerequisite of the server. */
export async function checkPrerequisites({ databaseUrl, redisUrl }: StackConfig): Promise<void> {
  checkServerPackages();
  await runOnMysql(databaseUrl, (connection) => connection.ping()).catch((error) => {
    throw buildConnectionError('MySQL', 'DATABASE_URL', databaseUrl, error);
  });
  await runOnRedis(redisUrl, (redis) => redis.ping()).catch((error) => {
    throw buildConnectionError('Redis', 'REDIS_URL', redisUrl, error);
  });
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} is in use. Stop its process, or set PORT_BASE to move all ports.`);
    }
  }
}

export async function checkApiIsRunning(config: StackConfig): Promise<void> {
  try {
    await createApiClient(config).get('/health');
  } catch {
    throw new Error(`No API answers at ${config.publicUrl}. Start it with \`npm run dev\`, using the same PORT_BASE.`);
  }
}
