import type { Market } from './market';
import type { PastEvent } from './timeline';
import type { HrStatus } from '../clients/employer';
import type { Seeker } from '../clients/seeker';

export type ApplicationUpdate = { at: Date } & (
  { status: HrStatus | 'withdrawn' } | { message: string; replyToEmail?: string }
);

export type ApplicationHistory = {
  company: string;
  jobTitle: string;
  sentAt: Date;
  coverLetterId?: number;
  updates: ApplicationUpdate[];
};

export function listApplicationEvents(market: Market, seeker: Seeker, history: ApplicationHistory): PastEvent[] {
  const employer = market.getEmployer(history.company);
  let applicationId: number;

  async function sendApplication(): Promise<void> {
    applicationId = (await seeker.applyToJob(market.getJob(history.jobTitle).id, history.coverLetterId)).id;
  }

  function applyUpdate(update: ApplicationUpdate): Promise<unknown> {
    if ('message' in update) return employer.sendMessage(applicationId, update.message, update.replyToEmail);
    if (update.status === 'withdrawn') return seeker.api.post(`/applications/${applicationId}/withdraw`);
    return employer.setStatus(applicationId, update.status);
  }

  return [
    { at: history.sentAt, run: sendApplication },
    ...history.updates.map((update) => ({ at: update.at, run: () => applyUpdate(update) })),
  ];
}
