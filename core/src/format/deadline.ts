import { countDaysUntil, formatDate } from './calendar';
import { formatCount } from './text';

const URGENT_DAY_COUNT = 7;

/**
 * The deadline of a job that the server reported as open: "Until 2 Feb", "3 days left" or "Last day".
 * A phone east of the board's time zone is one day ahead while the job is still open. Anything older is cached data.
 */
export function describeDeadline(deadline: string, now = new Date()): { text: string; isUrgent: boolean } {
  const dayCount = countDaysUntil(deadline, now);
  if (dayCount > URGENT_DAY_COUNT) return { text: `Until ${formatDate(deadline, 'short', now)}`, isUrgent: false };
  if (dayCount > 0) return { text: `${formatCount(dayCount, 'day')} left`, isUrgent: true };
  if (dayCount >= -1) return { text: 'Last day', isUrgent: true };
  return { text: `Ended ${formatDate(deadline, 'short', now)}`, isUrgent: false };
}
