import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ResponseStats } from '../api';
import { describeResponseStats, formatCount } from '../format';

/** Compares the age of an unanswered application with how its employer usually answers. */
export function describeWait(
  createdAt: string,
  companyName: string,
  stats: ResponseStats,
  now = new Date(),
): { title: string; comparison: string; isOverdue: boolean } {
  const dayCount = differenceInCalendarDays(now, createdAt);
  const isOverdue = dayCount > Math.max(1, Math.ceil(stats.medianResponseDays ?? Infinity));
  const duration = dayCount < 1 ? 'Sent today' : `Waiting ${formatCount(dayCount, 'day')}`;
  const record = describeResponseStats(stats);
  const sentences = [
    record ? `${companyName} ${record.text.toLowerCase()}.` : `We’ll tell you as soon as ${companyName} answers.`,
    (isOverdue || record?.isResponsive === false) && 'Keep applying while you wait.',
  ];
  return {
    title: isOverdue ? `${duration}, longer than usual` : duration,
    comparison: sentences.filter(Boolean).join(' '),
    isOverdue,
  };
}
