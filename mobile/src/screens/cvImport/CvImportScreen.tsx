import { getFieldErrors, hasFieldErrors, type Cv } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';

import { ImportReview } from './ImportReview';
import { ImportSources, MAX_FILE_MEGABYTES } from './ImportSources';
import { useCvImportProposal } from '../../data/cvImport';
import { requireConnection } from '../../data/useWriteMutation';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { CvLoader } from '../cv/CvLoader';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function describeRefusal(error: unknown): string | undefined {
  if (!hasFieldErrors(error)) return undefined;
  return getFieldErrors(error).file ?? 'Your CV has changes that couldn’t be saved. Fix them in My CV, then try again.';
}

function ImportFlow({ cv, returnToJobId }: { cv: Cv; returnToJobId?: number }): ReactElement {
  const { pickDocument } = useServices();
  const { data: proposal, error, isPending, mutate, reset } = useCvImportProposal();
  const [isPicking, setIsPicking] = useState(false);
  const [pickerError, setPickerError] = useState<string>();

  async function chooseFile(): Promise<void> {
    if (!requireConnection('import your CV')) return;
    reset();
    setPickerError(undefined);
    setIsPicking(true);
    try {
      const file = await pickDocument();
      if (file && file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        setPickerError(`This file is over the ${MAX_FILE_MEGABYTES} MB limit.`);
      } else if (file) {
        mutate(file);
      }
    } catch {
      setPickerError('We couldn’t open that file. Save it to your phone and try again.');
    } finally {
      setIsPicking(false);
    }
  }

  if (proposal) {
    return <ImportReview cv={cv} proposal={proposal} returnToJobId={returnToJobId} onChooseFile={chooseFile} />;
  }
  return (
    <ImportSources
      error={pickerError ?? describeRefusal(error)}
      isBusy={isPicking || isPending}
      onChooseFile={chooseFile}
    />
  );
}

export function CvImportScreen({ route }: RootScreenProps<'CvImport'>): ReactElement {
  return <CvLoader>{(cv) => <ImportFlow cv={cv} returnToJobId={route.params?.returnToJobId} />}</CvLoader>;
}
