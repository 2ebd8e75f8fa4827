import { expect, test } from 'vitest';

import { formatEducationPeriod, formatExperiencePeriod } from './labels';
import { buildEducation, buildExperience } from './testing/fixtures';

test.each([
  [{}, 'Jan 2020 – Dec 2022'],
  [{ end: null, current: true }, 'Jan 2020 – now'],
  [{ end: null }, 'Jan 2020'],
  [{ end: '2020-01' }, 'Jan 2020'],
  [{ start: null, end: null }, ''],
])('formats the period of the job %j as "%s"', (fields, expected) => {
  expect(formatExperiencePeriod(buildExperience(fields))).toBe(expected);
});

test.each([
  [{}, '2015 – 2019'],
  [{ end: null }, '2015 – now'],
  [{ start: null }, '2019'],
])('formats the period of the education %j as "%s"', (fields, expected) => {
  expect(formatEducationPeriod(buildEducation(fields))).toBe(expected);
});
