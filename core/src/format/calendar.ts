// Calendar values (`YYYY-MM-DD`, `YYYY-MM`) are formatted from their digits and never pass through a time zone.

const MILLISECONDS_PER_DAY = 86_400_000;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

type MonthStyle = 'long' | 'short';

/** The parts of a date or month. `month` starts at 1; a month value has `day` 1. */
export function parseCalendarDate(value: string): { year: number; month: number; day: number } {
  const [year = NaN, month = NaN, day = 1] = value.split('-').map(Number);
  return { year, month, day };
}

export function getMonthName(month: number, style: MonthStyle = 'long'): string {
  const name = MONTH_NAMES[month - 1];
  if (!name) throw new RangeError(`month must be between 1 and 12, received ${month}`);
  return style === 'short' ? name.slice(0, 3) : name;
}

/** "13 August" or "13 Aug", with the year unless it is the current one. */
export function formatDate(date: string, style: MonthStyle = 'long', now = new Date()): string {
  const { year, month, day } = parseCalendarDate(date);
  const dayAndMonth = `${day} ${getMonthName(month, style)}`;
  return year === now.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** "December 2021" or "Dec 2021". */
export function formatMonth(value: string, style: MonthStyle = 'long'): string {
  const { year, month } = parseCalendarDate(value);
  return `${getMonthName(month, style)} ${year}`;
}

/** "18 Jan", "21 – 23 Jan" or "18 Jan – 12 Feb". */
export function formatDateRange(startDate: string, endDate: string, now = new Date()): string {
  const endText = formatDate(endDate, 'short', now);
  if (startDate === endDate) return endText;
  const start = parseCalendarDate(startDate);
  const end = parseCalendarDate(endDate);
  const isSameMonth = start.year === end.year && start.month === end.month;
  return `${isSameMonth ? start.day : formatDate(startDate, 'short', now)} – ${endText}`;
}

/** Whole days from the phone's current date to `date`; negative for a past date. */
export function countDaysUntil(date: string, now = new Date()): number {
  const { year, month, day } = parseCalendarDate(date);
  const today = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  return (Date.UTC(year, month - 1, day) - today) / MILLISECONDS_PER_DAY;
}
