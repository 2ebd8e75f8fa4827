import { randomUUID } from 'node:crypto';

import type { ApplicationStatus, CvSnapshot, JobReference } from '@jobfinch/core/api';
import type { AxiosInstance } from 'axios';

import { getCatalogId, getCatalogIds } from './catalogs';
import { getRelativeDate } from './dates';
import { createApiClient, fetchAllItems } from './http';
import type { StackConfig } from '../stack/config';
import { runOperatorCommand } from '../stack/operatorSession';

export const JOB_TYPES = ['full_time', 'part_time', 'internship', 'remote', 'freelance'] as const;
export const HR_STATUSES = ['viewed', 'in_review', 'shortlisted', 'rejected', 'hired'] as const;

export type HrStatus = (typeof HR_STATUSES)[number];

/** Catalog entries are given by name. Posting a known `externalId` again replaces that job. */
export type JobFields = {
  title: string;
  externalId?: string;
  description?: string;
  requirements?: string;
  industry?: string;
  region?: string;
  category?: string;
  skills?: string[];
  type?: (typeof JOB_TYPES)[number];
  salaryText?: string | null;
  deadline?: string;
  status?: 'open' | 'closed';
};

export type TrainingFields = {
  title: string;
  externalId?: string;
  provider?: string;
  description?: string;
  /** A training with a region is in a classroom; one without is online. */
  region?: string;
  skills?: string[];
  startDate?: string;
  endDate?: string;
  priceText?: string;
  registerUrl?: string;
};

export type CompanyProfile = {
  about: string;
  benefits: string[];
  testimonials: { quote: string; authorRole: string }[];
};

export type EmployerApplication = {
  id: number;
  jobId: number;
  status: ApplicationStatus;
  isAnonymized: boolean;
  applicantEmail: string | null;
  cvSnapshot: CvSnapshot | null;
  coverLetterSnapshot: string | null;
};

export type PostedJob = JobFields & { id: number; externalId: string };
export type PostedTraining = TrainingFields & { id: number; externalId: string };
export type EmployerAccount = { id: number; name: string; industry: string; apiKey: string };

/** A company's recruitment system: a client of the employer API. */
export class Employer {
  readonly id: number;
  readonly name: string;
  readonly api: AxiosInstance;

  constructor(
    private readonly config: StackConfig,
    readonly account: EmployerAccount,
  ) {
    this.id = account.id;
    this.name = account.name;
    this.api = createApiClient(config, { 'X-API-Key': account.apiKey });
  }

  async updateProfile(profile: CompanyProfile): Promise<void> {
    await this.api.put('/hr/company', profile);
  }

  async uploadLogo(png: Buffer): Promise<void> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(png)], { type: 'image/png' }), 'logo.png');
    await this.api.put('/hr/company/logo', form);
  }

  async postJob(fields: JobFields): Promise<PostedJob> {
    const { externalId = randomUUID(), industry, region = 'Manchester', category, skills = [], ...body } = fields;
    const { data } = await this.api.put(`/hr/jobs/${encodeURIComponent(externalId)}`, {
      description: 'You will join a small, friendly team and take charge of your own work from the first week.',
      requirements: '',
      type: 'full_time',
      deadline: getRelativeDate(21),
      status: 'open',
      ...body,
      industryId: await getCatalogId(this.config, 'industries', industry ?? this.account.industry),
      regionId: await getCatalogId(this.config, 'regions', region),
      categoryId: category ? await getCatalogId(this.config, 'categories', category) : null,
      skillIds: await getCatalogIds(this.config, 'skills', skills),
    });
    return { ...fields, id: data.id, externalId };
  }

  updateJob({ id, ...fields }: PostedJob, changes: Partial<JobFields>): Promise<PostedJob> {
    return this.postJob({ ...fields, ...changes });
  }

  async postTraining(fields: TrainingFields): Promise<PostedTraining> {
    const { externalId = randomUUID(), region, skills = [], ...body } = fields;
    const { data } = await this.api.put(`/hr/trainings/${encodeURIComponent(externalId)}`, {
      provider: this.name,
      startDate: getRelativeDate(10),
      endDate: getRelativeDate(24),
      priceText: '£149',
      registerUrl: 'https://example.com/',
      ...body,
      format: region ? 'classroom' : 'online',
      regionId: region ? await getCatalogId(this.config, 'regions', region) : null,
      skillIds: await getCatalogIds(this.config, 'skills', skills),
    });
    return { ...fields, id: data.id, externalId };
  }

  listJobs(): Promise<JobReference[]> {
    return fetchAllItems(this.api, '/hr/jobs');
  }

  listApplications(): Promise<EmployerApplication[]> {
    return fetchAllItems(this.api, '/hr/applications');
  }

  async setStatus(applicationId: number, status: HrStatus): Promise<void> {
    await this.api.post(`/hr/applications/${applicationId}/status`, { status });
  }

  async sendMessage(applicationId: number, body: string, replyToEmail?: string): Promise<void> {
    await this.api.post(`/hr/applications/${applicationId}/messages`, { body, replyToEmail });
  }
}

/** Creates a company with `jobfinch create-company`. */
export async function registerEmployer(config: StackConfig, name: string, industry: string): Promise<Employer> {
  const industryId = await getCatalogId(config, 'industries', industry);
  const apiKey = await runOperatorCommand(config, ['create-company', '--industry', industryId, '--', name]);
  const { data } = await createApiClient(config, { 'X-API-Key': apiKey }).get('/hr/company');
  return new Employer(config, { id: data.id, name, industry, apiKey });
}
