import { openCvPreview, openPersonalInfo } from '../fixtures/cv';
import { chooseFromGallery, createPortrait, uploadPortrait } from '../fixtures/photo';
import { createSeeker, expect, SAMPLE_CV, tapButton, test } from '../harness';

test('a landscape photo from the gallery appears square in the CV preview', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await openPersonalInfo(page, seeker);

  await chooseFromGallery(page, await createPortrait());
  await expect(page.getByText('Your photo', { exact: true })).toBeVisible();

  await openCvPreview(page, seeker);
  const photo = page.getByTitle('CV document').contentFrame().locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
  await expect(photo).toHaveJSProperty('naturalHeight', 512);
});

test('a damaged file is refused and the old photo stays', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await uploadPortrait(seeker);
  await openPersonalInfo(page, seeker);

  await chooseFromGallery(page, Buffer.from('not an image'));

  await expect(page.getByText('That photo can’t be opened.')).toBeVisible();
  await expect(page.getByText('Your photo', { exact: true })).toBeVisible();
});

test('a removed photo leaves the CV', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await uploadPortrait(seeker);
  await openPersonalInfo(page, seeker);

  await tapButton(page, 'Remove photo');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).tap();

  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeHidden();
  expect((await seeker.api.get('/cv')).data.photoUrl).toBeNull();
});
