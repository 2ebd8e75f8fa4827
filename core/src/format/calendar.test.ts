import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { countDaysUntil, formatDate, formatDateRange, formatMonth, getMonthName } from './calendar';

const NOW = new Date(2027, 0, 9, 12);

describe.each([
  ['Etc/GMT+8', 480],
  ['Etc/GMT-13', -780],
])('on a phone in %s', (timeZone, offsetMinutes) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  });
  afterEach(() => vi.unstubAllEnvs());

  it('keeps the day of a date', () => {
    expect(formatDate('2027-08-13', 'long', NOW)).toBe('13 August');
  });

  it('keeps the month of a month value', () => {
    expect(formatMonth('2021-12')).toBe('December 2021');
  });

  it.each([0, 23])('counts days from the local date at hour %i', (hour) => {
    expect(countDaysUntil('2027-08-13', new Date(2027, 7, 10, hour, 30))).toBe(3);
  });
});

it('adds the year to a date in another year', () => {
  expect(formatDate('2028-02-02', 'short', NOW)).toBe('2 Feb 2028');
});

it.each([
  ['2027-01-18', '2027-01-18', '18 Jan'],
  ['2027-01-21', '2027-01-23', '21 – 23 Jan'],
  ['2027-01-18', '2027-02-12', '18 Jan – 12 Feb'],
  ['2027-01-18', '2028-01-20', '18 Jan – 20 Jan 2028'],
])('formats the range %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, NOW)).toBe(expected);
});

it('rejects a month outside 1 to 12', () => {
  expect(() => getMonthName(13)).toThrow(RangeError);
});
