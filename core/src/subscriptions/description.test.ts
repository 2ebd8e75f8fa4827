import { expect, test } from 'vitest';

import { formatMatchCount, suggestName, summarizeCriteria } from './description';
import { buildFormValues, type SubscriptionPrefill } from './form';
import type { SubscriptionDetail } from '../api';

function buildItems(...names: string[]) {
  return names.map((name) => ({ id: name.toLowerCase(), name }));
}

test('a summary lists each non-empty group and shortens a long one', () => {
  const subscription: Partial<SubscriptionDetail> = {
    keywords: 'analyst',
    skills: buildItems('SQL', 'Python', 'R', 'Excel'),
    categories: [],
    companies: [],
    industries: [],
    regions: buildItems('Leeds', 'York'),
    types: ['full_time'],
  };

  expect(summarizeCriteria(subscription as SubscriptionDetail)).toBe(
    '“analyst” · SQL, Python or 2 more · Leeds or York · Full-time',
  );
});

test.each<[SubscriptionPrefill, string]>([
  [{}, 'My job alert'],
  [{ keywords: 'data analyst', regionIds: ['leeds'], types: ['remote'] }, 'Data analyst, Leeds'],
  [{ keywords: 'iOS' }, 'iOS'],
  [{ keywords: '🚀'.repeat(50) }, `${'🚀'.repeat(39)}…`],
])('the suggested name for %j is %s', (prefill, expectedName) => {
  expect(suggestName(buildFormValues(undefined, prefill), buildItems('Leeds'))).toBe(expectedName);
});

test.each([
  [0, 'No open jobs match right now'],
  [1, '1 open job matches right now'],
  [1400, '1,400 open jobs match right now'],
])('a count of %i reads "%s"', (count, expectedText) => {
  expect(formatMatchCount(count)).toBe(expectedText);
});
