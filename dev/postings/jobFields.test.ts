import { describe, expect, test } from 'vitest';

import { chooseDeadline, createSkillTagger, extractTown, inferJobType } from './jobFields';
import { getRelativeDate } from '../clients/dates';

test.each([
  ['', 'Internal Auditor', 'full_time'],
  ['F', 'Contract Manager', 'full_time'],
  ['P', 'College Aide', 'part_time'],
  ['Contract', 'Designer', 'freelance'],
  ['Part-time', 'Marketing Intern', 'internship'],
])('employment type "%s" with title "%s" is %s', (employmentType, title, expected) => {
  expect(inferJobType(employmentType, title)).toBe(expected);
});

test.each([
  ['GB, LND, London', 'London'],
  ['US, , ', ''],
  ['1 Centre St., N.Y.', ''],
])('the town of "%s" is "%s"', (location, expected) => {
  expect(extractTown(location)).toBe(expected);
});

describe('chooseDeadline', () => {
  test('keeps a future date', () => {
    expect(chooseDeadline(`${getRelativeDate(5)}T00:00:00.000`, 1)).toBe(getRelativeDate(5));
  });

  test.each(['', 'soon', '2019-12-20T00:00:00.000'])('replaces "%s" with a future date', (deadline) => {
    expect(chooseDeadline(deadline, 1)).toBe(getRelativeDate(15));
  });
});

describe('createSkillTagger', () => {
  const findSkills = createSkillTagger(['.NET', 'C', 'C++', 'Excel', 'Project management', 'R']);

  test('lists skills in order of first mention', () => {
    expect(findSkills('C++ and .NET')).toEqual(['C++', '.NET']);
  });

  test('matches a long name in any case', () => {
    expect(findSkills('PROJECT MANAGEMENT')).toEqual(['Project management']);
  });

  test('ignores everyday uses of short names', () => {
    expect(findSkills('You excel at R&D in Washington, D.C.')).toEqual([]);
  });
});
