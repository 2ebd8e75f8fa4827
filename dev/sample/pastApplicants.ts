import { addDays } from 'date-fns';

import { type ApplicationUpdate, listApplicationEvents } from './applications';
import { SAMPLE_CV } from './cv';
import type { Market } from './market';
import { getPastTime, type PastEvent } from './timeline';
import { signInSeeker } from '../clients/seeker';
import type { StackConfig } from '../stack/config';

const APPLICANT_NAMES = [
  'Aisha Rahman',
  'Ben Okafor',
  'Chloe Marsh',
  'Dylan Pritchard',
  'Elena Popescu',
  'Farid Haidari',
  'Grace Whitlock',
  'Hamish Reid',
  'Imogen Tran',
  'Jakub Nowak',
  'Keisha Bailey',
  'Liam Devlin',
];
const OLDEST_APPLICATION_AGE_DAYS = 70;

// `responseDays` has one value per answered applicant. The remaining applicants get no answer.
const PAST_JOBS = [
  { company: 'Northwave', jobTitle: 'Network Planner', responseDays: [3, 1, 2, 4, 3, 2, 6, 3, 1, 5, 3] },
  { company: 'Harbour Health', jobTitle: 'Ward Clerk', responseDays: [8, 6, 12, 7, 9, 5, 14, 8, 10] },
  { company: 'Pixelforge', jobTitle: 'Technical Support Specialist', responseDays: [17, 21] },
];

/** Registers enough earlier applicants to give a responsive, an average and a silent employer their figures. */
export async function preparePastApplicants(config: StackConfig, market: Market): Promise<PastEvent[]> {
  const eventLists = APPLICANT_NAMES.map(async (fullName, index) => {
    const seeker = await signInSeeker(config, `${fullName.toLowerCase().replace(' ', '.')}@example.com`);
    await seeker.saveCv({ ...SAMPLE_CV, fullName });
    const sentAt = getPastTime(OLDEST_APPLICATION_AGE_DAYS - 3 * index, '11:00');
    return PAST_JOBS.flatMap(({ responseDays, ...job }) => {
      const dayCount = responseDays[index];
      const updates: ApplicationUpdate[] = dayCount ? [{ at: addDays(sentAt, dayCount), status: 'rejected' }] : [];
      return listApplicationEvents(market, seeker, { ...job, sentAt, updates });
    });
  });
  return (await Promise.all(eventLists)).flat();
}
