import { Redis } from 'ioredis';
import { type Connection, createConnection } from 'mysql2/promise';

import type { StackConfig } from './config';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `action` on a connection to the server of a SQLAlchemy `databaseUrl`, with no database selected. */
export async function runOnMysql(
  databaseUrl: string,
  action: (connection: Connection) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const connection = await createConnection({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    socketPath: url.searchParams.get('unix_socket') ?? undefined,
    user: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    timezone: 'Z',
  });
  try {
    await action(connection);
  } finally {
    await connection.end();
  }
}

export async function runOnRedis(redisUrl: string, action: (redis: Redis) => Promise<unknown>): Promise<void> {
  const redis = new Redis(redisUrl, { lazyConnect: true, retryStrategy: () => null });
  try {
    // Only the event reports the cause, and a failed SELECT, after which commands would run on index 0.
    await new Promise((resolve, reject) => redis.on('error', reject).connect().then(resolve, reject));
    await action(redis);
  } finally {
    redis.disconnect();
  }
}

export async function createDatabase({ databaseUrl }: StackConfig): Promise<void> {
  await runOnMysql(databaseUrl, (connection) =>
    connection.query('CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4', [getDatabaseName(databaseUrl)]),
  );
}

/** Drops the database and empties the Redis index, whose queued tasks refer to its rows. */
export async function deleteStoredData({ databaseUrl, redisUrl }: StackConfig): Promise<void> {
  await runOnMysql(databaseUrl, (connection) =>
    connection.query('DROP DATABASE IF EXISTS ??', [getDatabaseName(databaseUrl)]),
  );
  await runOnRedis(redisUrl, (redis) => redis.flushdb());
}
