import { openPersonalInfo } from '../fixtures/cv';
import { chooseFromGallery, createPortrait, uploadPortrait } from '../fixtures/photo';
import { createSeeker, expect, getSampleSeeker, holdRequests, SAMPLE_CV, scene, tapButton } from '../harness';

scene('stored photo', async ({ page }) => {
  const seeker = await createSeeker({ cv: SAMPLE_CV });
  await uploadPortrait(seeker);
  await openPersonalInfo(page, seeker);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
});

scene('uploading', async ({ page }) => {
  await holdRequests(page, '/cv/photo');
  await openPersonalInfo(page, await createSeeker({ cv: SAMPLE_CV }));
  await chooseFromGallery(page, await createPortrait());
  await expect(page.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();
});

scene('permission denied', async ({ page }) => {
  await openPersonalInfo(page, getSampleSeeker());
  await page.evaluate(() => localStorage.setItem('jobfinch.preview.photoPermission', 'denied'));
  await tapButton(page, 'Camera');
  await expect(page.getByText(/allow Jobfinch to use your camera/)).toBeVisible();
});

scene('refused photo', async ({ page }) => {
  await openPersonalInfo(page, getSampleSeeker());
  await chooseFromGallery(page, Buffer.from('not an image'));
  await expect(page.getByText('That photo can’t be opened.')).toBeVisible();
});
