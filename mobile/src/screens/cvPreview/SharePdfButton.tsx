import type { CvSnapshot } from '@jobfinch/core/api';
import { getCvFileName, renderCvHtml, type CvTemplate } from '@jobfinch/core/cvDocument';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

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
  const sharing = useMutation({
    mutationFn: async () => {
      if (cv.photoUrl && !photo.data && !(await confirmAction(MISSING_PHOTO_PROMPT))) return;
      await sharePdf({ fileName: getCvFileName(cv.fullName), html: renderCvHtml(cv, template, photo.data) });
    },
    onError: () => showToast({ tone: 'error', title: 'Couldn’t create the PDF', message: 'Please try again.' }),
  });

  return (
    <Button
      icon="share-outline"
      label="Share as PDF"
      isBusy={sharing.isPending || photo.isLoading}
      onPress={sharing.mutate}
    />
  );
}
