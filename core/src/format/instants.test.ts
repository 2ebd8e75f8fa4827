import { expect, it } from 'vitest';

import { formatCompactTime, formatDateTime, formatRelativeTime, formatTimeOrDate } from './instants';

// Without an offset these are local times, so the expected values hold in every time zone.
const NOW = new Date('2027-01-09T12:41');

it.each([
  ['2027-01-09T12:45', 'just now'],
  ['2027-01-09T12:40', '1 minute ago'],
  ['2027-01-09T10:24', '2 hours ago'],
  ['2027-01-08T23:00', 'yesterday'],
  ['2027-01-07T15:02', '2 days ago'],
  ['2027-01-02T09:00', '2 January'],
  ['2026-12-30T09:00', '30 December 2026'],
])('formats %s as the relative time "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T12:41', 'now'],
  ['2027-01-09T12:36', '5m'],
  ['2027-01-09T10:24', '2h'],
  ['2027-01-08T10:24', 'Fri'],
  ['2027-01-02T10:24', '2 Jan'],
])('formats %s as the compact time "%s"', (instant, expected) => {
  expect(formatCompactTime(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T10:24', 'Today, 10:24'],
  ['2027-01-08T18:11', 'Yesterday, 18:11'],
  ['2027-01-07T15:02', '7 January, 15:02'],
])('formats %s as the date and time "%s"', (instant, expected) => {
  expect(formatDateTime(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T10:42', '10:42'],
  ['2027-01-08T10:42', '8 January'],
])('formats %s as the time or date "%s"', (instant, expected) => {
  expect(formatTimeOrDate(instant, NOW)).toBe(expected);
});
