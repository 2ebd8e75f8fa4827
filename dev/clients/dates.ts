import { addDays, format } from 'date-fns';

/** Returns the date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getRelativeDate(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}
