import { openCvEditor } from '../fixtures/cv';
import { chooseImportFile, LINKEDIN_EXPORT } from '../fixtures/cvImport';
import { createEmployer, createSeeker, expect, openApp, SAMPLE_CV, signInWithEmail, tapButton, test } from '../harness';

test('a new user with a LinkedIn export applies without typing after the sign-in code', async ({ page }) => {
  const employer = await createEmployer();
  const job = await employer.postJob({ title: 'Pricing Analyst' });
  await openApp(page, { path: `/jobs/${job.id}` });
  await tapButton(page, 'Apply');
  await signInWithEmail(page);

  await tapButton(page, 'Import from LinkedIn');
  await chooseImportFile(page, LINKEDIN_EXPORT);
  await tapButton(page, 'Add to my CV');
  await tapButton(page, 'Send');

  await expect(page.getByRole('heading', { name: 'Application sent' })).toBeVisible();
  expect(await employer.listApplications()).toMatchObject([
    {
      cvSnapshot: {
        fullName: 'Zoë Adeyemi',
        experiences: [{ title: 'Commercial Analyst', current: true }, { start: '2019-01' }],
        skills: [{ name: 'Excel' }, { name: 'SQL' }, { name: 'Python' }],
      },
    },
  ]);
});

test('a JSON Resume that is imported twice adds nothing the second time', async ({ page }) => {
  const resume = Buffer.from(JSON.stringify({ work: [{ name: 'Kiln Coffee', position: 'Barista' }] }));
  await openCvEditor(page, await createSeeker({ cv: SAMPLE_CV }));
  await tapButton(page, 'Import from LinkedIn or a file');
  await chooseImportFile(page, resume);
  await tapButton(page, 'Add to my CV');

  await tapButton(page, 'Import from LinkedIn or a file');
  await chooseImportFile(page, resume);

  await expect(page.getByRole('heading', { name: 'Nothing new to add' })).toBeVisible();
  await expect(page.getByText('Barista at Kiln Coffee')).toBeVisible();
});
