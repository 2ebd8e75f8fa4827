import { expect, it } from 'vitest';

import { describeResponseStats } from './responseStats';

it.each([
  [0.916, 2.4, 'Answers 92% of applicants, usually within 3 days', true],
  [1, 0, 'Answers 100% of applicants, usually within 1 day', true],
  [0, null, 'Answers 0% of applicants', false],
])('describes the rate %d with the median %s', (responseRate, medianResponseDays, text, isResponsive) => {
  expect(describeResponseStats({ responseRate, medianResponseDays })).toEqual({ text, isResponsive });
});

it('has no description without a rate', () => {
  expect(describeResponseStats({ responseRate: null, medianResponseDays: null })).toBeNull();
});
