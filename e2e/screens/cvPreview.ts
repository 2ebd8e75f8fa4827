import { createSeeker, expect, SAMPLE_CV, scene } from '../harness';
import { openCvPreview, uploadPortrait } from '../harness/documents';

for (const template of ['Modern', 'Classic', 'Bold']) {
  scene(`${template} template`, async ({ page }) => {
    const seeker = await createSeeker({ cv: SAMPLE_CV });
    await uploadPortrait(seeker);
    await openCvPreview(page, seeker);
    await page.getByRole('radio', { name: template }).tap();
    await expect(page.getByTitle('CV document').contentFrame().locator('img')).toBeVisible();
  });
}
