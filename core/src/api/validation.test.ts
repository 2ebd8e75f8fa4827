import { expect, test } from 'vitest';
import * as z from 'zod';

import { zSupportRequest } from './generated/zod.gen';
import { describeIssue, getMaxLength } from './validation';

test('getMaxLength reads the limit of a nullable field', () => {
  expect(getMaxLength(z.string().max(40).nullish())).toBe(40);
});

test('a generated length limit counts code points, as the server does', () => {
  expect(zSupportRequest.shape.body.safeParse('🎉'.repeat(2000)).success).toBe(true);
});

test.each([
  [0, 'Fill this in.'],
  [5, 'Use at least 10 characters.'],
  [2001, 'Use at most 2,000 characters.'],
])('a message of %i characters gets "%s"', (length, expected) => {
  const { error } = zSupportRequest.shape.body.safeParse('a'.repeat(length), { error: describeIssue });

  expect(error?.issues[0]?.message).toBe(expected);
});
