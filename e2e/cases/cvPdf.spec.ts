import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { openCvPreview } from '../fixtures/cv';
import { createSeeker, expect, SAMPLE_CV, tapButton, test, type CvFields } from '../harness';

const LONG_EXPERIENCES = Array.from({ length: 12 }, (_, index) => ({
  title: `Start${index}`,
  company: 'Brightmart',
  start: '2020-01',
  description: `${'- Built the weekly trading report\n'.repeat(6 + (index % 3))}End${index}`,
}));

/** Shares `cv` as a PDF, prints the document that the app produced, and returns the text of each page. */
async function printCv(page: Page, cv: CvFields, template: string): Promise<string[]> {
  await openCvPreview(page, await createSeeker({ cv }));
  await page.getByRole('radio', { name: template }).tap();
  await tapButton(page, 'Share as PDF');
  const html = await page.getByTitle(`${cv.fullName} CV.pdf`).getAttribute('srcdoc');

  const printPage = await page.context().newPage();
  await printPage.setContent(html!);
  return (await extractText(new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })))).text;
}

for (const template of ['Modern', 'Classic', 'Bold']) {
  test(`${template}: a short CV is one page of selectable text in reading order`, async ({ page }) => {
    const pages = await printCv(page, { ...SAMPLE_CV, fullName: 'Олена Коваль', headline: 'R&D <"lead">' }, template);

    expect(pages).toEqual([
      expect.stringMatching(/^Олена Коваль\s+R&D <"lead">.*Experience.*Brightmart.*Skills.*SQL/is),
    ]);
  });

  test(`${template}: no entry of a long CV is split across pages`, async ({ page }) => {
    const pages = await printCv(page, { ...SAMPLE_CV, experiences: LONG_EXPERIENCES }, template);

    expect(pages.length).toBeGreaterThanOrEqual(3);
    expect(pages.map((text) => text.match(/(?<=End)\d+/g))).toEqual(pages.map((text) => text.match(/(?<=Start)\d+/g)));
    expect(pages.join().match(/End\d+/g)).toHaveLength(LONG_EXPERIENCES.length);
  });
}
