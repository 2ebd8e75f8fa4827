import { isPast, subMinutes } from 'date-fns';

import { type ApplicationHistory, listApplicationEvents } from './applications';
import { SAMPLE_CV } from './cv';
import type { Market } from './market';
import { getPastTime, type PastEvent } from './timeline';
import type { Seeker } from '../clients/seeker';
import type { StackConfig } from '../stack/config';
import { runServerProgram } from '../stack/serverCommand';

const DATA_ROLES_LETTER =
  '<p>Dear hiring team,</p>' +
  '<p>For three years I have built the weekly report that 140 store managers read on Monday morning. I would now like to work <strong>closer to the decisions</strong>.</p>' +
  '<ul><li><p>I cut the time to produce that report from two days to two hours.</p></li><li><p>My fresh food forecast reduced waste by 11%.</p></li></ul>' +
  '<p>I would be glad to talk you through either.</p><p>Maya Lindqvist</p>';
const PUBLIC_SERVICE_LETTER =
  '<p>Dear hiring team,</p>' +
  '<p>I am good at making figures <em>plain</em> to people who have no time for them, and I would like those figures to be about patients and residents.</p>' +
  '<p>Maya Lindqvist</p>';

const SAVED_JOBS = [
  { title: 'Performance Analyst', at: getPastTime(31, '21:05') },
  { title: 'Commercial Analyst', at: getPastTime(7, '08:15') },
  { title: 'Impact and Data Officer', at: getPastTime(6, '12:40') },
  { title: 'Credit Risk Analyst', at: getPastTime(1, '19:20') },
];

const DIGEST_SCRIPT = 'from jobfinch.alerts.tasks import deliver_digests; deliver_digests()';

function listApplicationHistories(dataLetterId: number, publicLetterId: number): ApplicationHistory[] {
  return [
    {
      company: 'Northwave',
      jobTitle: 'Data Analyst',
      sentAt: getPastTime(4, '18:11'),
      coverLetterId: dataLetterId,
      updates: [
        { at: getPastTime(3, '09:40'), status: 'viewed' },
        { at: getPastTime(2, '15:02'), status: 'in_review' },
        { at: subMinutes(new Date(), 127), status: 'shortlisted' },
        {
          at: subMinutes(new Date(), 125),
          message: 'We would like to meet you. Are you free for a call on Thursday morning?',
          replyToEmail: 'hiring@northwave.example.com',
        },
      ],
    },
    {
      company: 'Oakfield Bank',
      jobTitle: 'BI Developer',
      sentAt: getPastTime(9, '20:32'),
      coverLetterId: dataLetterId,
      updates: [
        { at: getPastTime(7, '11:15'), status: 'viewed' },
        { at: getPastTime(1, '14:48'), status: 'in_review' },
      ],
    },
    {
      company: 'Harbour Health',
      jobTitle: 'Reporting Specialist',
      sentAt: getPastTime(4, '18:40'),
      coverLetterId: publicLetterId,
      updates: [],
    },
    {
      company: 'Kestrel Logistics',
      jobTitle: 'Demand Planner',
      sentAt: getPastTime(13, '07:55'),
      updates: [{ at: getPastTime(7, '19:03'), status: 'withdrawn' }],
    },
    {
      company: 'Tern Travel',
      jobTitle: 'Revenue Analyst',
      sentAt: getPastTime(1, '08:20'),
      updates: [{ at: getPastTime(1, '10:05'), status: 'viewed' }],
    },
    { company: 'Pixelforge', jobTitle: 'Product Analyst', sentAt: getPastTime(24, '21:17'), updates: [] },
    {
      company: 'Castlegate Council',
      jobTitle: 'Performance Analyst',
      sentAt: getPastTime(30, '19:45'),
      coverLetterId: publicLetterId,
      updates: [
        { at: getPastTime(22, '10:30'), status: 'in_review' },
        { at: getPastTime(10, '16:10'), status: 'rejected' },
        {
          at: getPastTime(10, '16:14'),
          message:
            'Thank you for applying. Your forecasting work impressed us, but we need someone who already uses Power BI every day. Please do apply again.',
        },
      ],
    },
  ];
}

async function saveProfile(seeker: Seeker): Promise<void> {
  const year = new Date().getFullYear();
  await seeker.api.patch('/me', { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await seeker.saveCv({
    ...SAMPLE_CV,
    educations: [
      { institution: 'University of Leeds', degree: 'BSc', field: 'Economics', start: year - 8, end: year - 5 },
    ],
    languages: [
      { name: 'English', level: 'native' },
      { name: 'Swedish', level: 'C1' },
    ],
  });
}

async function createSubscriptions(market: Market, seeker: Seeker): Promise<void> {
  await seeker.createSubscription({ name: 'Data roles', categories: ['Data and analytics'], frequency: 'daily' });
  await seeker.createSubscription({
    name: 'Remote finance',
    categories: ['Accounting and finance'],
    types: ['remote'],
    active: false,
  });
  await seeker.createSubscription({
    name: 'SQL at Northwave',
    companyIds: [market.getEmployer('Northwave').id],
    skills: ['SQL'],
    regions: ['Manchester'],
  });
}

function getLatestDigestTime(): Date {
  const today = getPastTime(0, '09:00');
  return isPast(today) ? today : getPastTime(1, '09:00');
}

/** Gives `seeker` a CV and letters, and returns the events of a month of searching. */
export async function prepareActiveSeeker(config: StackConfig, market: Market, seeker: Seeker): Promise<PastEvent[]> {
  await saveProfile(seeker);
  const publicLetter = await seeker.createCoverLetter('Public service', PUBLIC_SERVICE_LETTER);
  const dataLetter = await seeker.createCoverLetter('Data roles', DATA_ROLES_LETTER);
  const histories = listApplicationHistories(dataLetter.id, publicLetter.id);
  return [
    ...histories.flatMap((history) => listApplicationEvents(market, seeker, history)),
    ...SAVED_JOBS.map(({ title, at }) => ({ at, run: () => seeker.saveJob(market.getJob(title).id) })),
    { at: getPastTime(4, '19:00'), run: () => createSubscriptions(market, seeker) },
    { at: getLatestDigestTime(), run: () => runServerProgram(config, 'python', ['-c', DIGEST_SCRIPT]) },
    { at: subMinutes(new Date(), 130), run: () => seeker.api.post('/notifications/read', {}) },
  ];
}
