import pRetry from 'p-retry';

import { createHttpClient } from './http';
import { getLoopbackUrl, type StackConfig } from '../stack/config';

const DELIVERY_TIMEOUT_MS = 45_000;
const CODE_PATTERN = /\b\d{6}\b/;

export type Mail = {
  id: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  read: boolean;
};

/** Returns what the mail catcher has received for `recipient`, oldest first. */
export async function listMail(config: StackConfig, recipient: string): Promise<Mail[]> {
  const inbox = createHttpClient(getLoopbackUrl(config.ports.inbox));
  return (await inbox.get<Mail[]>('/email', { params: { 'headers.to': recipient } })).data;
}

/** Waits for an unread mail to `recipient` whose subject or text matches `pattern`, and marks it as read. */
export async function waitForMail(config: StackConfig, recipient: string, pattern: RegExp): Promise<Mail> {
  async function findUnreadMail(): Promise<Mail> {
    const mails = await listMail(config, recipient);
    const mail = mails.findLast(({ read, subject, text }) => !read && pattern.test(`${subject}\n${text}`));
    if (!mail) throw new Error(`No unread mail to ${recipient} matches ${pattern}.`);
    return mail;
  }

  const retryOptions = { retries: Infinity, factor: 1, minTimeout: 100, maxRetryTime: DELIVERY_TIMEOUT_MS };
  const { id } = await pRetry(findUnreadMail, retryOptions);
  // Fetching one mail is what marks it as read.
  return (await createHttpClient(getLoopbackUrl(config.ports.inbox)).get<Mail>(`/email/${id}`)).data;
}

/** Waits for the next one-time code that is mailed to `recipient`. */
export async function waitForCode(config: StackConfig, recipient: string): Promise<string> {
  const { subject, text } = await waitForMail(config, recipient, CODE_PATTERN);
  return CODE_PATTERN.exec(`${subject}\n${text}`)![0];
}
