import { format, subMonths } from 'date-fns';

import type { CvFields } from '../clients/seeker';

function getPastMonth(monthCount: number): string {
  return format(subMonths(new Date(), monthCount), 'yyyy-MM');
}

/** Has everything but an About text and a photo, so its completeness is 80. */
export const SAMPLE_CV = {
  fullName: 'Maya Lindqvist',
  headline: 'Reporting analyst',
  phone: '07700 900123',
  city: 'Manchester',
  skills: ['SQL', 'Python', 'Excel', 'Statistics', 'Forecasting'],
  experiences: [
    {
      title: 'Reporting Analyst',
      company: 'Brightmart',
      industry: 'Retail',
      start: getPastMonth(34),
      end: null,
      current: true,
      description:
        'Build the weekly trading report for 140 stores.\nMoved it from spreadsheets to SQL and Python, which cut two days of work to two hours.\nWrote the fresh food forecast that reduced waste by 11%.',
    },
    {
      title: 'Finance Assistant',
      company: 'Tern Travel',
      industry: 'Travel and leisure',
      start: getPastMonth(52),
      end: getPastMonth(35),
      current: false,
      description: 'Reconciled supplier accounts in six currencies and prepared the monthly margin report.',
    },
  ],
} satisfies CvFields;
