import type { CvSnapshot } from '@jobfinch/core/api';
import { getCvFileName, renderCvHtml, type CvTemplate } from '@jobfinch/core/cvDocument';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { usePhotoDataUri } from '../../data/photos';
import { useServices } from '../../services';

const MISSING_PHOTO_PROMPT = {
  title: 'Share without your photo?',
  message: 'Your photo couldn’t be loaded. Connect and open the preview again to include it.',
  confirmLabel: 'Share',
};

export function SharePdfButton({ cv, template }: { cv: CvSnapshot; template: CvTemplate }): ReactElement {
  const { confirmAction, sharePdf } = useServices();
  const photo = usePhotoDataUri(cv.photoUrl);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCv(): Promise<void> {
    if (cv.photoUrl && !photo.data && !(await confirmAction(MISSING_PHOTO_PROMPT))) return;
    setIsSharing(true);
    try {
      await sharePdf({ fileName: getCvFileName(cv.fullName), html: renderCvHtml(cv, template, photo.data) });
    } catch {
      showToast({ tone: 'error', title: 'Couldn’t create the PDF', message: 'Please try again.' });
    } finally {
      setIsSharing(false);
    }
  }

  return <Button icon="share-outline" label="Share as PDF" isBusy={isSharing || photo.isLoading} onPress={shareCv} />;
}
