import { Argument, Option, program } from 'commander';

import { runProgram } from './runProgram';
import { getRelativeDate } from '../clients/dates';
import { type Employer, HR_STATUSES, type HrStatus, JOB_TYPES, type JobFields } from '../clients/employer';
import { readEmployers } from '../clients/employerStore';
import { getDevConfig } from '../stack/config';
import { checkApiIsRunning } from '../stack/prerequisites';

const config = getDevConfig();
const employers = readEmployers(config);

function getEmployer(companyName: string): Employer {
  const employer = employers.find(({ name }) => name.toLowerCase() === companyName.toLowerCase());
  if (!employer) throw new Error(`No company is named "${companyName}". See \`npm run hr -- list-companies\`.`);
  return employer;
}

async function findReceivingEmployer(applicationId: string): Promise<Employer> {
  for (const employer of employers) {
    const { status } = await employer.api.get(`/hr/applications/${Number(applicationId)}`, { validateStatus: null });
    if (status === 200) return employer;
  }
  throw new Error(`No company has an application with id "${applicationId}". See \`npm run hr -- list\`.`);
}

async function printApplications({ company, email }: { company?: string; email?: string }): Promise<void> {
  const rows = [];
  for (const employer of company ? [getEmployer(company)] : employers) {
    for (const { id, jobId, applicantEmail, status } of await employer.listApplications()) {
      if (email && applicantEmail !== email.toLowerCase()) continue;
      const { data: job } = await employer.api.get(`/jobs/${jobId}`);
      rows.push({ id, company: employer.name, job: job.title, email: applicantEmail, status });
    }
  }
  printTable(rows);
}

async function printJobs(company: string): Promise<void> {
  const jobs = await getEmployer(company).listJobs();
  printTable(jobs.map(({ id, title, deadline, status }) => ({ id, title, deadline, status })));
}

/** Prints `rows` in aligned columns, ordered by id. */
function printTable(rows: { id: number }[]): void {
  if (!rows[0]) return console.log('None.');
  const sortedRows = rows.toSorted((first, second) => first.id - second.id);
  const header = Object.keys(rows[0]).map((key) => key.toUpperCase());
  const lines = [header, ...sortedRows.map((row) => Object.values(row).map(String))];
  const widths = header.map((_, index) => Math.max(...lines.map((cells) => cells[index]!.length)));
  for (const cells of lines) {
    const paddedCells = cells.map((cell, index) => cell.padEnd(widths[index]!));
    console.log(paddedCells.join('  ').trimEnd());
  }
}

program
  .name('npm run hr --')
  .description("Act as a company's recruitment system, through the employer API of `npm run dev`.")
  .hook('preAction', async () => {
    await checkApiIsRunning(config);
    if (employers.length === 0) {
      throw new Error('This checkout has no API keys for DATABASE_URL. Run `npm run dev -- --reset`.');
    }
  });

program
  .command('list')
  .description('list the applications that the companies have received, newest last')
  .option('--company <name>')
  .option('--email <address>', "the applicant's email address")
  .action(printApplications);

program
  .command('list-companies')
  .description('list the companies with their API keys')
  .action(() => printTable(employers.map((employer) => employer.account)));

program.command('list-jobs <company>').description("list a company's jobs").action(printJobs);

program
  .command('post-job <company> <title>')
  .description('post an open job')
  .option('--region <name>', 'a region of the catalog', 'Manchester')
  .option('--category <name>')
  .option('--skills <names...>')
  .addOption(new Option('--type <type>').choices(JOB_TYPES).default('full_time'))
  .option('--salary-text <text>')
  .option('--description <text>')
  .option('--requirements <text>')
  .option('--deadline <date>', 'YYYY-MM-DD', getRelativeDate(21))
  .action(async (company: string, title: string, options: Omit<JobFields, 'title'>) => {
    const job = await getEmployer(company).postJob({ title, ...options });
    console.log(`Posted job ${job.id}.`);
  });

program
  .command('set-status <application-id>')
  .description("change an application's status")
  .addArgument(new Argument('<status>').choices(HR_STATUSES))
  .action(async (applicationId: string, status: HrStatus) => {
    const employer = await findReceivingEmployer(applicationId);
    await employer.setStatus(Number(applicationId), status);
    console.log(`${employer.name} set application ${applicationId} to ${status}.`);
  });

program
  .command('send-message <application-id> <text>')
  .description('send a message to the applicant')
  .option('--reply-to <address>', 'an email address for the reply')
  .action(async (applicationId: string, text: string, { replyTo }: { replyTo?: string }) => {
    const employer = await findReceivingEmployer(applicationId);
    await employer.sendMessage(Number(applicationId), text, replyTo);
    console.log(`${employer.name} sent the message.`);
  });

await runProgram(program);
