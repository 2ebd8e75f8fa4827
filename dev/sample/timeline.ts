import { parse, subDays } from 'date-fns';
import type { Connection, RowDataPacket } from 'mysql2/promise';
import pRetry from 'p-retry';

import type { StackConfig } from '../stack/config';
import { getDatabaseName, runOnMysql } from '../stack/storage';

const WORKER_TIMEOUT_MS = 60_000;

// The server stamps these columns with its own clock, so no API call can put them in the past.
const TIMESTAMP_COLUMNS = {
  jobs: ['posted_at'],
  pending_digest_jobs: ['opened_at'],
  subscriptions: ['created_at', 'criteria_updated_at', 'last_sent_at'],
  saved_jobs: ['saved_at'],
  applications: ['created_at', 'answered_at', 'last_activity_at', 'updated_at'],
  application_status_changes: ['at'],
  application_messages: ['created_at'],
  notifications: ['created_at'],
};

/** API calls that appear to have been made at the past instant `at`. */
export type PastEvent = { at: Date; run: () => Promise<unknown> };

/** Returns the local time `time` (`HH:mm`) on the day `dayCount` days ago. */
export function getPastTime(dayCount: number, time: string): Date {
  return parse(time, 'HH:mm', subDays(new Date(), dayCount));
}

async function waitForJobAlerts(connection: Connection): Promise<void> {
  await pRetry(
    async () => {
      const [rows] = await connection.query<RowDataPacket[]>('SELECT 1 FROM job_openings WHERE alerted_at IS NULL');
      if (rows.length > 0) throw new Error(`The worker created no job alerts within ${WORKER_TIMEOUT_MS} ms.`);
    },
    { retries: Infinity, factor: 1, minTimeout: 10, maxRetryTime: WORKER_TIMEOUT_MS },
  );
}

async function backdateNewRows(connection: Connection, startTime: Date, at: Date): Promise<void> {
  for (const [table, columns] of Object.entries(TIMESTAMP_COLUMNS)) {
    for (const column of columns) {
      await connection.query('UPDATE ?? SET ?? = ? WHERE ?? >= ?', [table, column, at, column, startTime]);
    }
  }
}

/** Runs `events` oldest first, so that ids follow time, and moves each one's timestamps to its instant. */
export async function replayEvents({ databaseUrl }: StackConfig, events: PastEvent[]): Promise<void> {
  const startTime = new Date();
  await runOnMysql(databaseUrl, async (connection) => {
    await connection.query('USE ??', [getDatabaseName(databaseUrl)]);
    // At this level an UPDATE locks only the rows that it changes, and does not block the worker.
    await connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
    for (const event of events.toSorted((first, second) => first.at.getTime() - second.at.getTime())) {
      await event.run();
      await waitForJobAlerts(connection);
      await backdateNewRows(connection, startTime, event.at);
    }
  });
}
