import { randomUUID } from 'node:crypto';

import type { CvInput, EducationInput, ExperienceInput, SignInResult } from '@jobfinch/core/api';
import type { AxiosInstance } from 'axios';

import { getCatalogId, getCatalogIds } from './catalogs';
import type { JOB_TYPES } from './employer';
import { createApiClient } from './http';
import { waitForCode } from './inbox';
import type { StackConfig } from '../stack/config';

/** Skills and industries are given by name. */
export type CvFields = Omit<CvInput, 'version' | 'skillIds' | 'experiences' | 'educations'> & {
  skills?: string[];
  experiences?: (Omit<ExperienceInput, 'id' | 'industryId'> & { industry?: string })[];
  educations?: Omit<EducationInput, 'id'>[];
};

/** Catalog entries are given by name. */
export type SubscriptionFields = {
  name: string;
  frequency?: 'instant' | 'daily';
  active?: boolean;
  keywords?: string;
  companyIds?: number[];
  skills?: string[];
  categories?: string[];
  industries?: string[];
  regions?: string[];
  types?: (typeof JOB_TYPES)[number][];
};

function addEntryId<Entry>(entry: Entry): Entry & { id: string } {
  return { id: randomUUID(), ...entry };
}

/** A signed-in client of the job seeker API. */
export class Seeker {
  readonly email: string;
  readonly api: AxiosInstance;

  constructor(
    private readonly config: StackConfig,
    readonly session: SignInResult,
  ) {
    this.email = session.user.email;
    this.api = createApiClient(config, { Authorization: `Bearer ${session.token}` });
  }

  /** Replaces the whole CV. */
  async saveCv({ skills = [], experiences = [], educations = [], ...body }: CvFields): Promise<void> {
    const { version } = (await this.api.get('/cv')).data;
    const experiencesWithIndustryIds = await Promise.all(
      experiences.map(async ({ industry, ...experience }) => ({
        ...experience,
        industryId: industry ? await getCatalogId(this.config, 'industries', industry) : null,
      })),
    );
    await this.api.put('/cv', {
      ...body,
      version,
      skillIds: await getCatalogIds(this.config, 'skills', skills),
      experiences: experiencesWithIndustryIds.map(addEntryId),
      educations: educations.map(addEntryId),
    } satisfies CvInput);
  }

  async createCoverLetter(title: string, bodyHtml: string): Promise<{ id: number }> {
    return (await this.api.post('/cover-letters', { title, body: bodyHtml })).data;
  }

  async applyToJob(jobId: number, coverLetterId: number | null = null): Promise<{ id: number }> {
    return (await this.api.post('/applications', { jobId, coverLetterId })).data;
  }

  async saveJob(jobId: number): Promise<void> {
    await this.api.put(`/saved/${jobId}`);
  }

  async createSubscription(fields: SubscriptionFields): Promise<{ id: number }> {
    const { skills = [], categories = [], industries = [], regions = [], ...body } = fields;
    const { data } = await this.api.post('/subscriptions', {
      frequency: 'instant',
      active: true,
      ...body,
      skillIds: await getCatalogIds(this.config, 'skills', skills),
      categoryIds: await getCatalogIds(this.config, 'categories', categories),
      industryIds: await getCatalogIds(this.config, 'industries', industries),
      regionIds: await getCatalogIds(this.config, 'regions', regions),
    });
    return data;
  }
}

/** Signs in with the code that the worker mails to `email`, creating the account if it is new. */
export async function signInSeeker(config: StackConfig, email: string): Promise<Seeker> {
  const api = createApiClient(config);
  await api.post('/auth/register', { email });
  const { data } = await api.post('/auth/verify', { email, code: await waitForCode(config, email) });
  return new Seeker(config, data);
}
