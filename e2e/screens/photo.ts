import { createSeeker, expect, holdRequests, SAMPLE_CV, scene } from '../harness';
import { chooseFromGallery, createPortrait, openPersonalInfo, uploadPortrait } from '../harness/documents';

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
  await openPersonalInfo(page, await createSeeker({ cv: SAMPLE_CV }));
  await page.evaluate(() => localStorage.setItem('jobfinch.preview.photoPermission', 'denied'));
  await page.getByRole('button', { name: 'Camera' }).tap();
  await expect(page.getByText(/allow Jobfinch to use your camera/)).toBeVisible();
});
