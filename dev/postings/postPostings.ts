import { isAxiosError } from 'axios';
import pMap from 'p-map';

import { resolveCatalogNames } from './catalogNames';
import { chooseDeadline, createSkillTagger, extractTown, inferJobType } from './jobFields';
import type { Posting, Refusal } from './readPostings';
import { addCatalogEntries, type CatalogKind, fetchCatalog, findCatalogItem } from '../clients/catalogs';
import { type Employer, type JobFields, registerEmployer } from '../clients/employer';
import { readEmployers, storeEmployers } from '../clients/employerStore';
import type { StackConfig } from '../stack/config';

const CONCURRENT_REQUEST_COUNT = 4;
const MAX_LENGTHS = { company: 150, title: 200, description: 50_000, requirements: 20_000, salaryText: 300 };

export type FallbackNames = { company: string; industry: string; region: string };

type CompanyJob = { lineNumber: number; company: string; fields: JobFields & { industry: string } };

function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

async function ensureCatalogEntry(config: StackConfig, kind: CatalogKind, name: string): Promise<void> {
  if (!(await findCatalogItem(config, kind, name))) await addCatalogEntries(config, kind, [name]);
}

async function convertPostings(
  config: StackConfig,
  postings: Posting[],
  fallback: FallbackNames,
): Promise<CompanyJob[]> {
  const getIndustry = await resolveCatalogNames(
    config,
    'industries',
    postings.map((posting) => posting.industry),
  );
  const getCategory = await resolveCatalogNames(
    config,
    'categories',
    postings.map((posting) => posting.category),
  );
  const getRegion = await resolveCatalogNames(
    config,
    'regions',
    postings.map((posting) => extractTown(posting.location)),
  );
  await ensureCatalogEntry(config, 'industries', fallback.industry);
  await ensureCatalogEntry(config, 'regions', fallback.region);
  const findSkills = createSkillTagger((await fetchCatalog(config, 'skills')).map((skill) => skill.name));

  return postings.map((posting) => ({
    lineNumber: posting.lineNumber,
    company: truncateText(posting.company || fallback.company, MAX_LENGTHS.company),
    fields: {
      externalId: posting.externalId,
      title: truncateText(posting.title, MAX_LENGTHS.title),
      description: truncateText(posting.description, MAX_LENGTHS.description),
      requirements: truncateText(posting.requirements, MAX_LENGTHS.requirements),
      salaryText: truncateText(posting.salary_text, MAX_LENGTHS.salaryText) || null,
      industry: getIndustry(posting.industry) ?? fallback.industry,
      region: getRegion(extractTown(posting.location)) ?? fallback.region,
      category: getCategory(posting.category),
      type: inferJobType(posting.employment_type, posting.title),
      deadline: chooseDeadline(posting.deadline, posting.lineNumber),
      skills: findSkills([posting.title, posting.description, posting.requirements].join('\n')),
    },
  }));
}

/** Returns the employers by name, after creating those of `jobs` that dev/ holds no key for. */
async function ensureEmployers(config: StackConfig, jobs: CompanyJob[]): Promise<Map<string, Employer>> {
  const employers = new Map(readEmployers(config).map((employer) => [employer.name, employer]));
  for (const { company, fields } of jobs) {
    if (employers.has(company)) continue;
    const employer = await registerEmployer(config, company, fields.industry);
    storeEmployers(config, [employer]);
    employers.set(company, employer);
  }
  return employers;
}

/** Posts `postings` through the employer API, and returns those that it refused as invalid. */
export async function postPostings(
  config: StackConfig,
  postings: Posting[],
  fallback: FallbackNames,
): Promise<Refusal[]> {
  const jobs = await convertPostings(config, postings, fallback);
  const employers = await ensureEmployers(config, jobs);
  const refusals: Refusal[] = [];

  async function postJob({ lineNumber, company, fields }: CompanyJob): Promise<void> {
    try {
      await employers.get(company)!.postJob(fields);
    } catch (error) {
      if (!isAxiosError(error) || error.status !== 422) throw error;
      refusals.push({ lineNumber, reason: JSON.stringify(error.response?.data) });
    }
  }

  await pMap(jobs, postJob, { concurrency: CONCURRENT_REQUEST_COUNT });
  return refusals;
}
