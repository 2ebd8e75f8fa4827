import { expect, it } from 'vitest';

import { describeDeadline } from './deadline';

const NOW = new Date(2027, 0, 9, 12);

it.each([
  ['2027-01-17', 'Until 17 Jan', false],
  ['2027-01-16', '7 days left', true],
  ['2027-01-10', '1 day left', true],
  ['2027-01-09', 'Last day', true],
  ['2027-01-08', 'Last day', true],
  ['2027-01-07', 'Ended 7 Jan', false],
])('describes the deadline %s as "%s" on 9 January', (deadline, text, isUrgent) => {
  expect(describeDeadline(deadline, NOW)).toEqual({ text, isUrgent });
});
