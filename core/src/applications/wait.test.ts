import { expect, test } from 'vitest';

import { describeWait } from './wait';
import type { ResponseStats } from '../api';

const RESPONSIVE = { responseRate: 0.92, medianResponseDays: 2.4 };
const SILENT = { responseRate: 0, medianResponseDays: null };
const UNKNOWN = { responseRate: null, medianResponseDays: null };

function describeAfterDays(dayCount: number, stats: ResponseStats) {
  return describeWait(new Date(2027, 0, 1, 9).toISOString(), 'Northwave', stats, new Date(2027, 0, 1 + dayCount, 12));
}

test.each([
  [0, 'Sent today'],
  [1, 'Waiting 1 day'],
  [3, 'Waiting 3 days'],
  [4, 'Waiting 4 days, longer than usual'],
])('titles a wait of %i days "%s"', (dayCount, expectedTitle) => {
  expect(describeAfterDays(dayCount, RESPONSIVE).title).toBe(expectedTitle);
});

test('states the record of the employer', () => {
  expect(describeAfterDays(1, RESPONSIVE).comparison).toBe(
    'Northwave answers 92% of applicants, usually within 3 days.',
  );
});

test('advises more applications when the employer rarely answers', () => {
  expect(describeAfterDays(1, SILENT).comparison).toBe(
    'Northwave answers 0% of applicants. Keep applying while you wait.',
  );
});

test('makes no comparison without statistics', () => {
  expect(describeAfterDays(40, UNKNOWN)).toEqual({
    title: 'Waiting 40 days',
    comparison: 'We’ll tell you as soon as Northwave answers.',
    isOverdue: false,
  });
});
