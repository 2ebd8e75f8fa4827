import type { ApplicationDetail } from '@jobfinch/core/api';

import { buildCv } from './cvFactories';
import { buildJobSummary } from './jobFactories';

const SENT_AT = '2027-01-05T18:11:00Z';

/** Returns `TEST_ACCOUNT`'s unanswered application to the job of `buildJobSummary()`. */
export function buildApplication(overrides: Partial<ApplicationDetail> = {}): ApplicationDetail {
  return {
    id: 5,
    userId: 'user-1',
    jobId: 1,
    job: buildJobSummary(),
    status: 'submitted',
    createdAt: SENT_AT,
    lastActivityAt: SENT_AT,
    answeredAt: null,
    history: [{ status: 'submitted', at: SENT_AT }],
    messages: [],
    messageCount: 0,
    cvSnapshot: buildCv(),
    coverLetterId: null,
    coverLetterTitle: null,
    coverLetterSnapshot: null,
    isInProgress: true,
    canWithdraw: true,
    note: '',
    responseStats: { responseRate: null, medianResponseDays: null },
    ...overrides,
  };
}
