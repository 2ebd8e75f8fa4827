import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import type { Logo } from './logos';
import type { CompanyProfile, JobFields, TrainingFields } from '../clients/employer';

const DATA_DIRECTORY = path.join(import.meta.dirname, 'data');

export type SampleJob = Pick<JobFields, 'title' | 'region' | 'category' | 'type' | 'salaryText' | 'skills'> & {
  ageDays: number;
  /** Days from today. A job with a negative value has closed. */
  deadlineDays: number;
  summary: string;
  duties: string[];
  requirements: string[];
};

export type SampleCompany = CompanyProfile & { name: string; industry: string; logo?: Logo; jobs: SampleJob[] };

/** `startDays` and `endDays` count from today. */
export type SampleTraining = TrainingFields & { company: string; startDays: number; endDays: number };

function readYaml<Content>(...segments: string[]): Content {
  return parse(readFileSync(path.join(DATA_DIRECTORY, ...segments), 'utf8'));
}

export function readSampleCompanies(): SampleCompany[] {
  return readdirSync(path.join(DATA_DIRECTORY, 'companies')).map((fileName) => readYaml('companies', fileName));
}

export function readSampleTrainings(): SampleTraining[] {
  return readYaml('trainings.yaml');
}
