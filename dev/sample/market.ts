import { sub } from 'date-fns';

import { readSampleCompanies, readSampleTrainings, type SampleCompany, type SampleJob } from './dataFiles';
import { renderLogo } from './logos';
import { getPastTime, type PastEvent } from './timeline';
import { getRelativeDate } from '../clients/dates';
import { type Employer, type PostedJob, type PostedTraining, registerEmployer } from '../clients/employer';
import type { StackConfig } from '../stack/config';

function formatBullets(lines: string[]): string {
  return lines.map((line) => `• ${line}`).join('\n');
}

/** The sample companies, with their trainings and the jobs that have been posted so far. */
export class Market {
  readonly employers: Employer[] = [];
  readonly jobs: PostedJob[] = [];
  readonly trainings: PostedTraining[] = [];
  private readonly companies = readSampleCompanies();

  getEmployer(name: string): Employer {
    const employer = this.employers.find((candidate) => candidate.name === name);
    if (!employer) throw new Error(`No sample company is named "${name}".`);
    return employer;
  }

  getJob(title: string): PostedJob {
    const job = this.jobs.find((candidate) => candidate.title === title);
    if (!job) throw new Error(`No sample job titled "${title}" has been posted.`);
    return job;
  }

  async createCompanies(config: StackConfig): Promise<void> {
    for (const { name, industry, about, benefits, testimonials, logo } of this.companies) {
      const employer = await registerEmployer(config, name, industry);
      await employer.updateProfile({ about, benefits, testimonials });
      if (logo) await employer.uploadLogo(await renderLogo(logo));
      this.employers.push(employer);
    }
  }

  async postTrainings(): Promise<void> {
    for (const { company, startDays, endDays, ...fields } of readSampleTrainings()) {
      const dates = { startDate: getRelativeDate(startDays), endDate: getRelativeDate(endDays) };
      this.trainings.push(await this.getEmployer(company).postTraining({ ...fields, ...dates }));
    }
  }

  listJobEvents(): PastEvent[] {
    return this.companies.flatMap((company) => company.jobs.flatMap((job) => this.listEventsOfJob(company, job)));
  }

  private listEventsOfJob(company: SampleCompany, job: SampleJob): PastEvent[] {
    const { ageDays, deadlineDays, summary, duties, requirements, ...shortFields } = job;
    const employer = this.getEmployer(company.name);
    const fields = {
      ...shortFields,
      description: [
        summary,
        `What you will do:\n${formatBullets(duties)}`,
        `About ${company.name}:\n${company.about}`,
      ].join('\n\n'),
      requirements: formatBullets(requirements),
      // A job that has since closed must accept its past applications first.
      deadline: getRelativeDate(Math.max(deadlineDays, 1)),
    };
    const posting = {
      // The title's length spreads the jobs of one day over a few hours, the same way on every load.
      at: sub(new Date(), { days: ageDays, minutes: (job.title.length % 30) * 9 + 15 }),
      run: async () => this.jobs.push(await employer.postJob(fields)),
    } satisfies PastEvent;
    const closing = {
      at: getPastTime(-deadlineDays, '23:59'),
      run: () =>
        employer.updateJob(this.getJob(job.title), { status: 'closed', deadline: getRelativeDate(deadlineDays) }),
    } satisfies PastEvent;
    return deadlineDays < 0 ? [posting, closing] : [posting];
  }
}
