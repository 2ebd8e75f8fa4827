// Instants (ISO 8601 with an offset, or epoch milliseconds) are shown in the phone's time zone.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { formatDate } from './calendar';
import { formatCount } from './text';

type Instant = string | number;

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

/** "5 January" or "5 Jan", with the year unless it is the current one. */
export function formatInstantDate(instant: Instant, style: 'long' | 'short' = 'long', now = new Date()): string {
  return formatDate(format(instant, 'yyyy-MM-dd'), style, now);
}

/** "Today, 10:24", "Yesterday, 18:11" or "7 January, 15:02". */
export function formatDateTime(instant: Instant, now = new Date()): string {
  const day = ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)] ?? formatInstantDate(instant, 'long', now);
  return `${day}, ${format(instant, 'HH:mm')}`;
}

/** "10:42" for today, otherwise "7 January". */
export function formatTimeOrDate(instant: Instant, now = new Date()): string {
  return differenceInCalendarDays(now, instant) === 0
    ? format(instant, 'HH:mm')
    : formatInstantDate(instant, 'long', now);
}

/** Follows a verb such as "Posted": "just now", "2 hours ago", "yesterday", "3 days ago" or "5 January". */
export function formatRelativeTime(instant: Instant, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant);
  const dayCount = differenceInCalendarDays(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')} ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < DAYS_PER_WEEK) return `${dayCount} days ago`;
  return formatInstantDate(instant, 'long', now);
}

/** For the corner of a row: "now", "5m", "2h", "Fri" or "5 Jan". */
export function formatCompactTime(instant: Instant, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant);
  const dayCount = differenceInCalendarDays(now, instant);
  if (minuteCount < 1) return 'now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}m`;
  if (dayCount === 0) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}h`;
  if (dayCount < DAYS_PER_WEEK) return format(instant, 'EEE');
  return formatInstantDate(instant, 'short', now);
}
