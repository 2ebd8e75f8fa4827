import type { CompanyDetail } from '@jobfinch/core/api';

export function buildCompany(overrides: Partial<CompanyDetail> = {}): CompanyDetail {
  return {
    id: 7,
    name: 'Northwave',
    logoUrl: null,
    industryId: 'telecoms',
    industry: { id: 'telecoms', name: 'Telecommunications' },
    about: 'We run fibre networks.',
    benefits: ['28 days of holiday'],
    testimonials: [{ quote: 'People use my reports.', authorRole: 'Insight analyst' }],
    openJobsCount: 12,
    responseRate: 0.92,
    medianResponseDays: 3,
    isFollowed: false,
    isHidden: false,
    ...overrides,
  };
}
