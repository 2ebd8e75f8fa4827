import { expect, test } from 'vitest';

import { describeLastActivity } from './activity';

const NOW = new Date(2027, 0, 20, 12);
const createdAt = new Date(2027, 0, 5, 9).toISOString();

test('an application without activity shows when it was sent', () => {
  expect(describeLastActivity({ createdAt, lastActivityAt: createdAt }, NOW)).toBe('Sent 5 January');
});

test('an application with activity shows when it was updated', () => {
  const lastActivityAt = new Date(2027, 0, 20, 10).toISOString();

  expect(describeLastActivity({ createdAt, lastActivityAt }, NOW)).toBe('Updated 2 hours ago');
});
