import type { ApplicationSummary } from '../api';
import { formatRelativeTime } from '../format';

/** "Sent 5 January" until the first status change or message, then "Updated 2 hours ago". */
export function describeLastActivity(
  { createdAt, lastActivityAt }: Pick<ApplicationSummary, 'createdAt' | 'lastActivityAt'>,
  now = new Date(),
): string {
  return `${lastActivityAt === createdAt ? 'Sent' : 'Updated'} ${formatRelativeTime(lastActivityAt, now)}`;
}
