import { describe, expect, it } from 'vitest';

import type { MatchReasons } from '../api';
import { describeMatchReasons } from './reasons';

const SQL = { id: 'sql', name: 'SQL' };
const EXCEL = { id: 'excel', name: 'Excel' };
const RETAIL = { id: 'retail', name: 'Retail' };
const DATA_ROLES = { id: 1, name: 'Data roles', isFollowList: false };
const FOLLOW_LIST = { id: 2, name: 'Followed companies', isFollowList: true };
const NO_REASONS: MatchReasons = { sharedSkills: [], skillCount: 5, industry: null, subscriptions: [] };

describe('describeMatchReasons', () => {
  it.each<[string, Partial<MatchReasons>]>([
    ['You have SQL', { sharedSkills: [SQL] }],
    ['2 of 5 skills match', { sharedSkills: [SQL, EXCEL] }],
    ['Your “Data roles” alert', { subscriptions: [DATA_ROLES] }],
    ['A company you follow', { subscriptions: [FOLLOW_LIST] }],
    ['2 job alerts match', { subscriptions: [DATA_ROLES, FOLLOW_LIST] }],
    ['Your Retail experience', { industry: RETAIL }],
  ])('returns "%s"', (expectedText, reasons) => {
    expect(describeMatchReasons({ ...NO_REASONS, ...reasons }).map(({ text }) => text)).toEqual([expectedText]);
  });

  it('puts the most specific reason first', () => {
    const reasons = { sharedSkills: [SQL], skillCount: 1, industry: RETAIL, subscriptions: [DATA_ROLES] };

    expect(describeMatchReasons(reasons).map(({ kind }) => kind)).toEqual(['skills', 'subscription', 'industry']);
  });
});
