import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getStackConfig, OUTPUT_DIRECTORY } from './stack';
import { Employer, type EmployerAccount, type PostedJob, type PostedTraining } from '../../dev/clients/employer';
import { Seeker } from '../../dev/clients/seeker';

export const SAMPLE_INDEX_PATH = path.join(OUTPUT_DIRECTORY, 'sample-data.json');

/** What the `sample-data` project loaded. Scenes can rely on it; cases cannot. */
export type SampleIndex = {
  seeker: Seeker['session'];
  employers: EmployerAccount[];
  jobs: PostedJob[];
  trainings: PostedTraining[];
};

function readSampleIndex(): SampleIndex {
  return JSON.parse(readFileSync(SAMPLE_INDEX_PATH, 'utf8'));
}

function getItem<Item>(items: Item[], key: keyof Item & string, value: string): Item {
  const item = items.find((candidate) => candidate[key] === value);
  if (!item) throw new Error(`The sample data has no item whose ${key} is "${value}".`);
  return item;
}

/** Returns the seeker in the middle of a search. Scenes share her, so one that writes creates its own seeker. */
export function getSampleSeeker(): Seeker {
  return new Seeker(getStackConfig(), readSampleIndex().seeker);
}

export function getSampleEmployer(name: string): Employer {
  return new Employer(getStackConfig(), getItem(readSampleIndex().employers, 'name', name));
}

export function getSampleJob(title: string): PostedJob {
  return getItem(readSampleIndex().jobs, 'title', title);
}

export function getSampleTraining(title: string): PostedTraining {
  return getItem(readSampleIndex().trainings, 'title', title);
}
