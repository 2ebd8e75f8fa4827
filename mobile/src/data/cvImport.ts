import { hasFieldErrors, importCv, type CvImportProposal } from '@jobfinch/core/api';

import { flushCvDraft } from './cv';
import { createUploadOptions } from './uploads';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import type { PickedFile } from '../services';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads a file and returns the server's proposal. A refused file has `fieldErrors.file`. */
export function useCvImportProposal(): WriteMutation<CvImportProposal, PickedFile> {
  return useWriteMutation({
    action: 'import your CV',
    mutationFn: async (file) => {
      // The server omits what the saved CV already holds, so it needs the latest edits first.
      await flushCvDraft();
      return (await importCv({ ...createUploadOptions(file), timeout: UPLOAD_TIMEOUT_MS })).data;
    },
    isErrorHandled: hasFieldErrors,
  });
}
