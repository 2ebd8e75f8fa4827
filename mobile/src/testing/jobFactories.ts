import type { JobDetail, JobSummary } from '@jobfinch/core/api';

export function buildJobSummary(overrides: Partial<JobSummary> = {}): JobSummary {
  return {
    id: 1,
    title: 'Data Analyst',
    companyId: 7,
    company: { id: 7, name: 'Northwave', logoUrl: null },
    industryId: 'technology',
    regionId: 'manchester',
    region: { id: 'manchester', name: 'Manchester' },
    categoryId: null,
    type: 'full_time',
    salaryText: '£38–45k',
    postedAt: '2027-01-07T09:00:00Z',
    deadline: '2099-08-13',
    status: 'open',
    isOpen: true,
    isSaved: false,
    applicationId: null,
    ...overrides,
  };
}

export function buildJobDetail(overrides: Partial<JobDetail> = {}): JobDetail {
  return {
    ...buildJobSummary(),
    description: 'You will turn sales data into reports.',
    requirements: '- Two years of work with SQL',
    industry: { id: 'technology', name: 'Technology' },
    category: null,
    skills: [],
    responseRate: null,
    medianResponseDays: null,
    shareUrl: 'https://jobs.example.com/share/jobs/1',
    isHidden: false,
    isCompanyHidden: false,
    ...overrides,
  };
}
